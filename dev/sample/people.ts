import { emptyProfile } from '../../src/domain/profile/emptyProfile';
import type { Country, LetterChoice, Profile } from '../../src/types';
import type { Source } from './levels';

/** The people, firms and street addresses are invented. */
export const PROFILES: Record<Country, Profile> = {
  US: {
    ...emptyProfile('US'),
    fullName: 'Dana Whitlock',
    address: '4180 Larkmoor Bend\nAustin, TX 78745',
    unit: 'Unit 204',
    sourceDescription: 'Unit 304, directly above mine',
    recipientName: 'Larkmoor Commons Homeowners Association',
    recipientAddress: '4100 Larkmoor Bend, Suite 1\nAustin, TX 78745',
    usState: 'TX',
    usAddressee: 'HOA',
  },
  GB: {
    ...emptyProfile('GB'),
    fullName: 'Priya Ashdown',
    address: '27 Tanners Wharf Road\nLeeds\nLS6 9ZT',
    unit: 'Flat 4',
    sourceDescription: 'Flat 6, directly above mine',
    recipientName: 'Harrowgill Lettings Ltd',
    recipientAddress: '3 Corn Loft Yard\nLeeds\nLS1 9ZQ',
  },
  AU: {
    ...emptyProfile('AU'),
    fullName: 'Callum Verrell',
    address: '18 Wattlebird Parade\nMarrickville NSW 2204',
    unit: 'Unit 7',
    sourceDescription: 'Unit 11, directly above mine',
    recipientName: 'Saltbush Row Strata Management',
    recipientAddress: '52 Ferrymans Lane\nSydney NSW 2000',
  },
  CA: {
    ...emptyProfile('CA'),
    fullName: 'Noor Lachapelle',
    address: '615 Birchhollow Crescent\nOttawa ON  K1S 0Z9',
    unit: 'Apt 302',
    sourceDescription: 'Apartment 402, directly above mine',
    recipientName: 'Northlatch Property Management',
    recipientAddress: '90 Lockkeeper Street\nOttawa ON  K1P 0Z4',
  },
  DE: {
    ...emptyProfile('DE'),
    fullName: 'Jördis Weißgerber',
    address: 'Färberhofstraße 14\n04229 Leipzig',
    unit: '2. OG links',
    sourceDescription: 'Wohnung im 3. OG links',
    recipientName: 'Hausverwaltung Mühlbrück GmbH',
    recipientAddress: 'Am Tuchspeicher 8\n04109 Leipzig',
  },
  PL: {
    ...emptyProfile('PL'),
    fullName: 'Małgorzata Żurawińska',
    address: 'ul. Przędzalników Łódzkich 12\n90-350 Łódź',
    unit: 'm. 8',
    sourceDescription: 'lokal nr 12, piętro wyżej',
    recipientName: 'Zarząd Nieruchomości „Pod Jesionem” sp. z o.o.',
    recipientAddress: 'ul. Farbiarzy Miejskich 5\n90-001 Łódź',
  },
};

type Recipient = [name: string, address: string];

const AUTHORITIES: Record<Country, Recipient> = {
  US: ['City Code Enforcement Department', '200 Old Courthouse Square\nAustin, TX 78701'],
  GB: ['Environmental Health, City Council', '1 Aldermans Court\nLeeds\nLS1 9ZX'],
  AU: ['Environmental Health, City Council', '1 Old Chambers Place\nSydney NSW 2000'],
  CA: ['City Bylaw Services', '1 Old Assembly Square\nOttawa ON  K1P 0Z1'],
  DE: ['Ordnungsamt der Stadt Leipzig', 'Am Alten Amtshof 1\n04109 Leipzig'],
  PL: ['Straż Miejska w Łodzi', 'ul. Starego Ratusza 1\n90-002 Łódź'],
};

/** Where a council is not the body that enforces. */
const REGIONAL_AUTHORITIES: Partial<Record<string, Recipient>> = {
  'AU-ACT': ['Environment Protection Authority', '1 Old Survey Circuit\nCanberra ACT 2601'],
  'AU-NT': ['Northern Territory Police', '1 Old Telegraph Lane\nDarwin NT 0800'],
};

/** The country's resident, with a recipient who suits the letter. */
export function profileFor({ country, region, addressee }: LetterChoice): Profile {
  const [recipientName, recipientAddress] =
    REGIONAL_AUTHORITIES[`${country}-${region}`] ?? AUTHORITIES[country];
  return addressee === 'authority' || addressee === 'municipal'
    ? { ...PROFILES[country], recipientName, recipientAddress }
    : PROFILES[country];
}

export const HOME = { lat: 30.2071, lon: -97.7956 };

export const HAND_MARK_NOTE = 'Only the bass, but I could feel it through the bed frame.';

export const NOTES: Record<Source, string[]> = {
  music: [
    'Bass through the bedroom ceiling. Could not get back to sleep.',
    'Knocked on their door, no answer. Luis next door heard it too.',
    'Loud enough to make out the words, even with earplugs in.',
    'Texted "please turn it down", no reply.',
  ],
  voices: [
    'Shouting on the balcony, at least three people.',
    'An argument upstairs. It woke my daughter.',
    'Guests laughing and calling out on the stairs.',
  ],
  footsteps: [
    'Heavy steps over the bedroom. Woke us both.',
    'Boots on a bare floor, back and forth.',
    'Running and jumping. The ceiling light rattled.',
  ],
  banging: ['Sounded like weights being dropped.', 'Doors slammed again and again.'],
  dog: ['Dog left alone on the balcony. Had to leave a work call.', 'Barking at every passer-by.'],
};
