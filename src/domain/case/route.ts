import type { ContactRole, NoiseType, Profile } from '../../types';

interface Situation {
  /** Who can be written to where the resident lives. */
  roles: ContactRole[];
  /** Those of them whom the resident has named. */
  named: ContactRole[];
  tenure: Profile['tenure'];
  noiseType: NoiseType | null;
}

/** Whoever runs the building. An owner may have nobody, outside the US. */
function managerOf({ roles, named, tenure }: Situation): ContactRole | undefined {
  const managers: ContactRole[] =
    tenure === 'tenant' ? ['landlord', 'association'] : ['association', 'landlord'];
  const possible = managers.filter(role => roles.includes(role));
  return (
    possible.find(role => named.includes(role)) ??
    possible.find(role => role !== 'landlord' || tenure !== 'owner')
  );
}

/** Whom to turn to, in order. */
export function routeOf(situation: Situation): ContactRole[] {
  const { roles, noiseType } = situation;
  if (noiseType === 'construction' || noiseType === 'traffic') {
    return ['authority'];
  }
  const animals = noiseType === 'dog' && roles.includes('animals') ? 'animals' : undefined;
  const route = ['neighbour', managerOf(situation), animals, 'authority'] as const;
  return route.filter(role => role !== undefined);
}
