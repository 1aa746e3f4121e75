import type { Contact, ContactRole, Place, Profile } from '../../src/types';
import { CONTACTS } from './people';

type Named = [name: string, address: string];

/** Where a council is not the body that enforces. */
const TERRITORY_CONTACTS: Partial<Record<string, Named>> = {
  'AU-ACT-authority': [
    'Environment Protection Authority',
    '1 Old Survey Circuit\nCanberra ACT 2601',
  ],
  'AU-ACT-animals': ['Domestic Animal Services', '2 Old Survey Circuit\nCanberra ACT 2601'],
  'AU-NT-authority': ['Northern Territory Police', '1 Old Telegraph Lane\nDarwin NT 0800'],
};

const OTTAWA_CONTACTS: Partial<Record<ContactRole, Named>> = {
  neighbour: ['The residents', '615 Birchhollow Crescent, Unit 402\nOttawa ON  K1S 0Z9'],
  landlord: ['Northlatch Property Management', '90 Lockkeeper Street\nOttawa ON  K1P 0Z4'],
  authority: ['City Bylaw Services', '1 Old Assembly Square\nOttawa ON  K1P 0Z1'],
  animals: ['City Animal Services', '1 Old Assembly Square\nOttawa ON  K1P 0Z1'],
};

const OTTAWA_HOME: Partial<Profile> = {
  address: '615 Birchhollow Crescent\nOttawa ON  K1S 0Z9',
  sourceDescription: 'Unit 402, directly above mine',
  householdEffect: 'My son goes to school tired.',
};

/** The sample resident and a contact, as they suit a region. Canada's leaves Montréal to write in English. */
export function peopleIn({ country, region }: Place, role: ContactRole, resident: Profile) {
  const isInOttawa = country === 'CA' && region !== 'QC';
  const [usual] = CONTACTS[country].filter(each => each.role === role);
  const other = isInOttawa
    ? OTTAWA_CONTACTS[role]
    : TERRITORY_CONTACTS[`${country}-${region}-${role}`];
  const recipient: Contact = other ? { ...usual, name: other[0], address: other[1] } : usual;
  const profile: Profile = {
    ...resident,
    ...(isInOttawa && OTTAWA_HOME),
    ...(role === 'landlord' && { tenure: 'tenant' }),
  };
  return { profile, recipient };
}
