import type { Locale as DateLocale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { frCA } from 'date-fns/locale/fr-CA';
import { pl } from 'date-fns/locale/pl';
import type { Country, Language, Profile } from '../../types';
import german from './de.json';
import english from './en.json';
import french from './fr.json';
import polish from './pl.json';

interface Conventions {
  language: Language;
  words: typeof english;
  paper: { widthPt: number; heightPt: number };
  decimalMark: string;
  thousandsMark: string;
  /** Gives the names of months and weekdays. */
  dateLocale: DateLocale;
  patterns: Record<'date' | 'tableDate' | 'dayAndMonth' | 'time', string>;
  enclosureLabel: string;
  /** Mends what a date pattern cannot say, such as "1er mars" and "23 h". */
  tidyDate?(formatted: string): string;
}

// Whole points, because Android's printer drops fractions.
const A4 = { widthPt: 595, heightPt: 842 };
const US_LETTER = { widthPt: 612, heightPt: 792 };

const BRITISH: Conventions = {
  language: 'en',
  words: english,
  paper: A4,
  decimalMark: '.',
  thousandsMark: ',',
  dateLocale: enUS,
  patterns: { date: 'd MMMM yyyy', tableDate: 'd MMM yyyy', dayAndMonth: 'd MMM', time: 'HH:mm' },
  enclosureLabel: 'Enc.',
};

const AMERICAN: Conventions = {
  ...BRITISH,
  paper: US_LETTER,
  patterns: {
    date: 'MMMM d, yyyy',
    tableDate: 'MMM d, yyyy',
    dayAndMonth: 'MMM d',
    time: 'h:mm aaaa',
  },
  enclosureLabel: 'Enclosure:',
};

const US_WORDS = {
  ...english,
  roles: { ...english.roles, neighbour: 'Neighbor' },
  history: {
    ...english.history,
    deliveries: {
      ...english.history.deliveries,
      post: 'Sent by mail',
      recordedPost: 'Sent by certified mail',
    },
  },
};

const QUEBEC: Conventions = {
  language: 'fr',
  words: french,
  paper: US_LETTER,
  decimalMark: ',',
  thousandsMark: '\u00a0',
  dateLocale: frCA,
  patterns: {
    date: 'd MMMM yyyy',
    tableDate: 'd MMM yyyy',
    dayAndMonth: 'd MMM',
    time: "H 'h' mm",
  },
  enclosureLabel: 'p. j.',
  tidyDate: text => text.replace(/(^|\D )1 (?!h)/, '$11er ').replace(/ h 00$/, ' h'),
};

const CONVENTIONS: Record<Country, Conventions> = {
  GB: BRITISH,
  AU: { ...BRITISH, patterns: { ...BRITISH.patterns, time: 'h:mm aaa' } },
  US: { ...AMERICAN, words: US_WORDS },
  CA: { ...AMERICAN, enclosureLabel: 'Encl.' },
  DE: {
    language: 'de',
    words: german,
    paper: A4,
    decimalMark: ',',
    thousandsMark: '.',
    dateLocale: de,
    patterns: { date: 'dd.MM.yyyy', tableDate: 'dd.MM.yyyy', dayAndMonth: 'dd.MM.', time: 'HH:mm' },
    enclosureLabel: 'Anlage:',
  },
  PL: {
    language: 'pl',
    words: polish,
    paper: A4,
    decimalMark: ',',
    thousandsMark: '\u00a0',
    dateLocale: pl,
    patterns: {
      date: "d MMMM yyyy 'r.'",
      tableDate: 'dd.MM.yyyy',
      dayAndMonth: 'dd.MM',
      time: 'HH:mm',
    },
    enclosureLabel: 'Załącznik:',
  },
};

export type LocaleChoice = Pick<Profile, 'country'> &
  Partial<Pick<Profile, 'region' | 'prefersEnglish'>>;

export const conventionsOf = ({ country, region, prefersEnglish }: LocaleChoice) =>
  country === 'CA' && region === 'QC' && !prefersEnglish ? QUEBEC : CONVENTIONS[country];
