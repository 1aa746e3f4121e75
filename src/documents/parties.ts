import type { Country, Profile } from '../types';
import { fill } from './language/fill';
import { LETTERS } from './letter/catalogue';
import { linesOf } from './paper/text';

/** `4`, `4B`, `4-B`, `2/1` or `B12`: it needs a word in front to read as part of an address. */
const BARE_UNIT = /^(?:\d+(?:[ -]?[a-z]|[-/.]\d+)?|[a-z](?:-?\d+)?)$/i;

/** Many people end each line of an address with a comma, which would double when lines are joined. */
const partsOf = (text: string) => linesOf(text.replace(/,[ \t]*$/gm, ''));

const inOneLine = (text: string) => partsOf(text).join(', ');

/** An address typed on one line parts at the first comma after its street. */
const addressLinesOf = (address: string) =>
  partsOf(partsOf(address).length > 1 ? address : address.replace(/^(.*?[^,\s] .*?), /, '$1\n'));

const wordsOf = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/[\s,.]+/g, ' ')
    .trim()} `;

/** Empty when the address names the unit already. */
function unitOf(profile: Profile, country: Country) {
  const typed = inOneLine(profile.unit);
  const unit = BARE_UNIT.test(typed)
    ? fill(LETTERS[country].letterhead.bareUnit, { unit: typed })
    : typed;
  return wordsOf(profile.address).includes(wordsOf(unit)) ? '' : unit;
}

/**
 * The profile as placeholder values. `address` is the street line and `locality` the lines after
 * it, so that a template can put the unit between them. `separator` joins an address's lines.
 */
export function partiesOf(profile: Profile, country: Country, separator: ', ' | '\n') {
  const [address = '', ...locality] = addressLinesOf(profile.address);
  return {
    fullName: inOneLine(profile.fullName),
    address,
    locality: locality.join(separator),
    unit: unitOf(profile, country),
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
