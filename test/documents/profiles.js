import { emptyProfile } from '../../src/domain/profile/emptyProfile';
const TYPED_FIELDS = [
  'fullName',
  'address',
  'unit',
  'sourceDescription',
  'recipientName',
  'recipientAddress',
];

const PEOPLE = {
  AU: [
    'Mia Example',
    '8 Sample Parade\nNorwood SA 5067',
    '3',
    'the unit next door',
    'Example Strata Management',
    'PO Box 100\nAdelaide SA 5001',
  ],
  CA: [
    'Noah Example',
    '250 Sample Avenue\nToronto ON  M4C 1B5',
    '1204',
    'Unit 1304, directly above',
    'Example Property Management',
    '10 Model Street\nToronto ON  M5H 2N2',
  ],
  DE: [
    'Jördis Größe',
    'Musterstraße 12\n10115 Berlin',
    '2. OG links',
    'die Wohnung direkt über mir',
    'Hausverwaltung Beispiel GmbH',
    'Beispielallee 3\n10117 Berlin',
  ],
  GB: [
    'Alex Example',
    '12 Sample Road\nLeeds\nLS1 4AB',
    'Flat 3B',
    'Flat 4B, directly above',
    'Example Housing Association',
    '1 Model Square\nLeeds\nLS2 7EW',
  ],
  PL: [
    'Żaneta Przykładowa',
    'ul. Przykładowa 5\n90-001 Łódź',
    '14',
    'mieszkanie nr 18, piętro wyżej',
    'Wspólnota Mieszkaniowa „Wzór”',
    'ul. Wzorcowa 1\n90-002 Łódź',
  ],
  US: [
    'Sam Example',
    '14 Elm Lane\nAustin, TX 78701',
    'Apt #4',
    'the dog at 16 Elm Lane',
    'Elm Lane Homeowners Association',
    'PO Box 100\nAustin, TX 78767',
  ],
};

export const fullProfile = country => ({
  ...emptyProfile(country),
  ...Object.fromEntries(TYPED_FIELDS.map((field, index) => [field, PEOPLE[country][index]])),
});

/** Only the three fields that a letter requires. */
export function bareProfile(country) {
  const { fullName, address, recipientName } = fullProfile(country);
  return { ...emptyProfile(country), fullName, address: address.split('\n')[0], recipientName };
}
