import { emptyProfile } from '../../src/domain/profile/emptyProfile';
import type { Contact, ContactRole, Country, Profile } from '../../src/types';

// The people, firms, street addresses and phone numbers are invented.

const contact = (role: ContactRole, name: string, address: string, reference = ''): Contact => ({
  role,
  name,
  address,
  reference,
});

/** The neighbour, then the landlord or association that the resident writes to, then the others. */
export const CONTACTS: Record<Country, Contact[]> = {
  US: [
    contact(
      'neighbour',
      'The residents of Unit 304',
      '4180 Larkmoor Bend, Unit 304\nAustin, TX 78745',
    ),
    contact(
      'association',
      'Larkmoor Commons Homeowners Association',
      '4100 Larkmoor Bend, Suite 1\nAustin, TX 78745',
      'LC-0417',
    ),
    contact('landlord', 'Cedar Latch Rentals', '77 Old Mill Run\nAustin, TX 78704'),
    contact(
      'authority',
      'City Code Enforcement Department',
      '200 Old Courthouse Square\nAustin, TX 78701',
    ),
    contact('animals', 'City Animal Protection', '15 Old Kennel Road\nAustin, TX 78702'),
  ],
  GB: [
    contact('neighbour', 'The occupier', 'Flat 6\n27 Tanners Wharf Road\nLeeds\nLS6 9ZT'),
    contact(
      'landlord',
      'Harrowgill Housing Association',
      '3 Corn Loft Yard\nLeeds\nLS1 9ZQ',
      'HH-2291',
    ),
    contact('authority', 'City Council Environmental Health', '1 Aldermans Court\nLeeds\nLS1 9ZX'),
  ],
  AU: [
    contact(
      'neighbour',
      'The residents of Unit 11',
      '11/18 Wattlebird Parade\nMarrickville NSW 2204',
    ),
    contact(
      'landlord',
      'Saltbush Row Property Management',
      '52 Ferrymans Lane\nSydney NSW 2000',
      'SP-7730',
    ),
    contact(
      'authority',
      'City Council Environmental Health',
      '1 Old Chambers Place\nSydney NSW 2000',
    ),
    contact('animals', 'City Council Rangers', '1 Old Chambers Place\nSydney NSW 2000'),
  ],
  CA: [
    contact(
      'neighbour',
      'Aux occupants',
      '4615, rue des Tisserandes, app. 402\nMontréal (Québec)  H2J 0Z9',
    ),
    contact(
      'landlord',
      'Gestion Belle-Écluse',
      '90, avenue des Éclusiers\nMontréal (Québec)  H2T 0Z4',
      'BE-5106',
    ),
    contact(
      'authority',
      'Service des inspections de l’arrondissement',
      '1, place du Vieux-Conseil\nMontréal (Québec)  H2T 0Z1',
    ),
    contact(
      'animals',
      'Service animalier de l’arrondissement',
      '1, place du Vieux-Conseil\nMontréal (Québec)  H2T 0Z1',
    ),
  ],
  DE: [
    contact('neighbour', 'An die Bewohner im 3. OG links', 'Färberhofstraße 14\n12047 Berlin'),
    contact(
      'landlord',
      'Hausverwaltung Mühlbrück GmbH',
      'Am Tuchspeicher 8\n10179 Berlin',
      'MB-14/0832',
    ),
    contact('authority', 'Ordnungsamt des Bezirks', 'Am Alten Amtshof 1\n12043 Berlin'),
  ],
  PL: [
    contact(
      'neighbour',
      'Mieszkańcy lokalu nr 12',
      'ul. Przędzalników Łódzkich 12, m. 12\n90-350 Łódź',
    ),
    contact(
      'landlord',
      'Zarząd Nieruchomości „Pod Jesionem” sp. z o.o.',
      'ul. Farbiarzy Miejskich 5\n90-001 Łódź',
      'ZN/318',
    ),
    contact('authority', 'Straż Miejska w Łodzi', 'ul. Starego Ratusza 1\n90-002 Łódź'),
  ],
};

function resident(country: Country, fields: Partial<Profile>): Profile {
  const [, { name: recipientName, address: recipientAddress }] = CONTACTS[country];
  return { ...emptyProfile(country), recipientName, recipientAddress, ...fields };
}

export const PROFILES: Record<Country, Profile> = {
  US: resident('US', {
    fullName: 'Dana Whitlock',
    address: '4180 Larkmoor Bend\nAustin, TX 78745',
    unit: 'Unit 204',
    usState: 'TX',
    usAddressee: 'HOA',
    phone: '(512) 555-0142',
    email: 'dana.whitlock@example.com',
    tenure: 'owner',
    sourceDescription: 'Unit 304, directly above mine',
    householdEffect: 'My daughter goes to school tired.',
    phonePlace: 'On the nightstand',
  }),
  GB: resident('GB', {
    fullName: 'Priya Ashdown',
    address: '27 Tanners Wharf Road\nLeeds\nLS6 9ZT',
    unit: 'Flat 4',
    region: 'ENG',
    phone: '07700 900418',
    email: 'priya.ashdown@example.com',
    tenure: 'tenant',
    sourceDescription: 'Flat 6, directly above mine',
    householdEffect: 'I work early shifts, and arrive exhausted.',
    phonePlace: 'On the bedside table',
  }),
  AU: resident('AU', {
    fullName: 'Callum Verrell',
    address: '18 Wattlebird Parade\nMarrickville NSW 2204',
    unit: 'Unit 7',
    region: 'NSW',
    phone: '0491 570 156',
    email: 'callum.verrell@example.com',
    tenure: 'tenant',
    sourceDescription: 'Unit 11, directly above mine',
    householdEffect: 'My partner and I now sleep in the living room.',
    phonePlace: 'On the bedside table',
  }),
  CA: resident('CA', {
    fullName: 'Noor Lachapelle',
    address: '4615, rue des Tisserandes\nMontréal (Québec)  H2J 0Z9',
    unit: '302',
    region: 'QC',
    town: 'Montréal',
    phone: '514 555-0187',
    email: 'noor.lachapelle@example.com',
    tenure: 'tenant',
    sourceDescription: 'l’appartement 402, au-dessus du mien',
    householdEffect: 'Mon fils arrive fatigué à l’école.',
    phonePlace: 'Sur la table de chevet',
  }),
  DE: resident('DE', {
    fullName: 'Jördis Weißgerber',
    address: 'Färberhofstraße 14\n12047 Berlin',
    unit: '2. OG links',
    phone: '030 23125 418',
    email: 'j.weissgerber@example.com',
    tenure: 'tenant',
    sourceDescription: 'Wohnung im 3. OG links',
    householdEffect: 'Ich komme übermüdet zur Frühschicht.',
    phonePlace: 'Auf dem Nachttisch',
  }),
  PL: resident('PL', {
    fullName: 'Małgorzata Żurawińska',
    address: 'ul. Przędzalników Łódzkich 12\n90-350 Łódź',
    unit: 'm. 8',
    town: 'Łódź',
    phone: '42 000 04 18',
    email: 'm.zurawinska@example.com',
    tenure: 'owner',
    sourceDescription: 'lokal nr 12, piętro wyżej',
    householdEffect: 'Córka chodzi do szkoły niewyspana.',
    phonePlace: 'Na szafce nocnej',
  }),
};
