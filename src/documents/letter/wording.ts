import type { Caution, Language } from '../../types';
import type { LocaleChoice } from '../language/conventions';
import type { Values } from '../language/fill';
import { type Locale, localeOf } from '../language/locale';
import de from '../templates/words/de.json';
import en from '../templates/words/en.json';
import fr from '../templates/words/fr.json';
import pl from '../templates/words/pl.json';

/** A language holds only the advice that its own letters call for. */
type Advice = 'cautions' | 'fit' | 'bodies';
type Words = Omit<typeof en, Advice> & Record<Advice, Values>;

const WORDS: Record<Language, Words> = { de, en, fr, pl };

/** The sentences that a language's letters share, and the formats to fill them with. */
export interface Wording {
  words: Words;
  locale: Locale;
}

export function wordingOf(resident: LocaleChoice): Wording {
  const locale = localeOf(resident);
  return { words: WORDS[locale.language], locale };
}

/** The app speaks English to the resident, whatever the letter's language. */
export const APP_WORDING = wordingOf({ country: 'GB' });

export const cautionOf = (letter: Wording, say: (wording: Wording) => string): Caution => ({
  english: say(APP_WORDING),
  translated: letter.words === APP_WORDING.words ? null : say(letter),
});

/** Cautions about how well the letter fits the case, by their keys. */
export const remarksOf = (letter: Wording, ...keys: (string | false)[]) =>
  keys.flatMap(key => (key ? cautionOf(letter, ({ words }) => words.fit[key]) : []));

/** The resident's own words, with the full stop that they may have left off. */
export const asSentence = (typed: string) =>
  !typed || /[.!?…]["”’»)]?$/.test(typed) ? typed : `${typed}.`;
