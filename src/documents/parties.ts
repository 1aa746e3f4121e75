import type { Country, Profile } from '../types';
import { fill } from './language/fill';
import { LETTERS } from './letter/catalogue';
import { linesOf } from './paper/text';

/** `4`, `4B`, `4-B`, `2/1` or `B12`: it needs a word in front to read as part of an address. */
const BARE_UNIT = /^(?:\d+(?:[ -]?[a-z]|[-/.]\d+)?|[a-z](?:-?\d+)?)$/i;

/** Many people end each line of an address with a comma, which would double when lines are joined. */
const partsOf = (text: string) => linesOf(text.replace(/,[ \t]*$/gm, ''));

const inOneLine = (text: string) => partsOf(text).join(', ');

/**
 * The profile as placeholder values. `address` is the street line and `locality` the lines after
 * it, so that a template can put the unit between them. `separator` joins an address's lines.
 */
export function partiesOf(profile: Profile, country: Country, separator: ', ' | '\n') {
  const [address = '', ...locality] = partsOf(profile.address);
  const unit = inOneLine(profile.unit);
  return {
    fullName: inOneLine(profile.fullName),
    address,
    locality: locality.join(separator),
    unit: BARE_UNIT.test(unit) ? fill(LETTERS[country].letterhead.bareUnit, { unit }) : unit,
    sourceDescription: inOneLine(profile.sourceDescription),
    recipientName: inOneLine(profile.recipientName),
    recipientAddress: partsOf(profile.recipientAddress).join(separator),
  };
}

/** The resident's address on one line, with the unit where their country puts it. */
export const homeOf = (profile: Profile) =>
  inOneLine(
    fill(LETTERS[profile.country].letterhead.sender, {
      ...partiesOf(profile, profile.country, '\n'),
      fullName: '',
    }).replace(/^\s*,/, ''),
  );
