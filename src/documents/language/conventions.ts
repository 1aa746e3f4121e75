import type { Locale as DateLocale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { pl } from 'date-fns/locale/pl';
import type { Country } from '../../types';
import german from './de.json';
import english from './en.json';
import polish from './pl.json';

interface Conventions {
  language: string;
  words: typeof english;
  paper: { widthPt: number; heightPt: number };
  decimalMark: string;
  thousandsMark: string;
  /** Gives the names of months and weekdays. */
  dateLocale: DateLocale;
  patterns: { date: string; tableDate: string; dayAndMonth: string; time: string };
  enclosureLabel: string;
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

export const CONVENTIONS: Record<Country, Conventions> = {
  GB: BRITISH,
  AU: { ...BRITISH, patterns: { ...BRITISH.patterns, time: 'h:mm aaa' } },
  US: AMERICAN,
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
