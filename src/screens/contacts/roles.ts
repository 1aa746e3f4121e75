import type { IconName, Option } from '../../components/ui';
import { addresseesFor } from '../../services/case/contacts';
import type { ContactRole, Profile } from '../../types';

/** `noun` stands in a sentence for a contact that has no name yet. */
export const ROLES: Record<ContactRole, { icon: IconName; noun: string; nameHint: string }> = {
  neighbour: {
    icon: 'door-closed',
    noun: 'the neighbour',
    nameHint: 'If you do not know their name, “Flat 6” will do.',
  },
  landlord: {
    icon: 'key',
    noun: 'the landlord',
    nameHint: 'Your landlord, or whoever manages the building.',
  },
  association: {
    icon: 'people-roof',
    noun: 'the association',
    nameHint: 'Your homeowners’ or condominium association.',
  },
  authority: {
    icon: 'building-columns',
    noun: 'the authority',
    nameHint: 'The office that deals with noise where you live.',
  },
  animals: {
    icon: 'dog',
    noun: 'the animal service',
    nameHint: 'The office that deals with barking where you live.',
  },
};

export const roleOptionsOf = (profile: Profile): Required<Option<ContactRole>>[] =>
  addresseesFor(profile).map(({ role, label }) => ({ value: role, label, icon: ROLES[role].icon }));

/** What this contact is called where the resident lives: Council, Ordnungsamt. */
export const roleLabelOf = (role: ContactRole, profile: Profile) =>
  roleOptionsOf(profile).find(({ value }) => value === role)?.label ?? 'Contact';
