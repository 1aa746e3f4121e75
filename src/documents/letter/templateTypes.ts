import type { Hours } from '../../domain/hours/quietHours';
import type { NoiseType } from '../../types';

type ByKey<Value> = Partial<Record<string, Value>>;

/** `title` and the caveats are for the resident. The other texts go into the letter. */
export interface Law {
  title: string;
  caveat?: string;
  translatedCaveat?: string;
  citation?: string;
  topic?: string;
  duty?: string;
  remedy?: string;
  /** Where a formal letter says that the resident may apply next. */
  forum?: string;
  /** Replaces the template's `legalBasisText`. */
  text?: string;
  /** Set when it protects only a `tenant` or only an `owner`. */
  tenure?: string;
  /** The noise types that it is not meant for, or the only ones that it is. */
  excludes?: string[];
  only?: string[];
  /** For a law about the night alone: the widest hours that it can cover. */
  night?: Hours;
}

interface LetterTemplate {
  id: string;
  country: string;
  /** Null: one body serves every state. */
  usState: null;
  /** Null: it serves each addressee that has no template of its own for this stage. */
  addressee: string | null;
  stage: string;
  /** For the resident, where the stage's usual words do not fit. */
  label?: string;
  purpose?: string;
  waitDays: number;
  /** Keys of the cautions that always hold, and of those for a type of noise in the diary. */
  risks: string[];
  tips?: Partial<Record<NoiseType, string>>;
  /** A legal reservation, printed above the recipient. */
  marking?: string;
  subject: string;
  salutation?: string;
  body: string[];
  signOff?: string;
  /** Keys of the laws that it can cite. The first that the resident has is taken. */
  laws: string[];
  legalBasisText: string;
}

/** What follows the formal step. It is in English, for the resident. */
export interface LastResort {
  name: string;
  detail: string;
  timeLimit?: string;
}

/** What a country lays down, and a region may lay down differently. */
interface Rules {
  /** Placeholders for words that differ from place to place. */
  terms?: ByKey<string>;
  laws: ByKey<Law>;
  /** By party. The animal service takes the authority's. */
  lastResorts?: ByKey<LastResort>;
}

interface Region extends Rules {
  code: string;
  name: string;
  /** Where the body that enforces is not the country's usual one. */
  authorityLabel?: string;
  /** By template id. Risks are added to the template's, and other fields replace its own. */
  changes?: ByKey<Partial<LetterTemplate>>;
}

/** A country's letters in one language. */
export interface Edition extends Rules {
  letterhead: {
    layout: string;
    dateline: string;
    subjectAfterSalutation?: boolean;
    bareUnit: string;
    /** Where a unit follows the street: whether the house number comes first or last. */
    streetLine?: string;
  };
  salutation: string;
  signOff: string;
  /** Keys of the bodies that deal with the noise that its laws exclude. */
  writeInstead: Partial<Record<NoiseType, string>>;
  /** In the order in which a dispute reaches them. */
  addressees: {
    value: string;
    label: string;
    /** What choosing this addressee says of a resident who has not said whether they rent or own. */
    impliedTenure?: string;
    salutation?: string;
    /** The wording that cites nothing. */
    general: { title: string; text: string };
  }[];
  templates: LetterTemplate[];
  regions: Region[];
}
