import type { Contact, Country, Profile } from '../types';
import { fill } from './language/fill';
import { editionOf } from './letter/catalogue';
import { linesOf } from './paper/text';

/** `4`, `4B`, `4-B`, `2/1` or `B12`: it needs a word in front to read as part of an address. */
const UNIT_NUMBER = String.raw`\d+(?:[-/.]\d+|[ -]?[a-z](?![a-zà-ž]))?|[a-z](?:-?\d+)?(?![a-zà-ž])`;
const UNIT_WORD = String.raw`(?:\b(?:flat|unit|apartment|appartement|apt|app|suite|wohnung|whg|mieszkanie|lokal|lok|m)(?![a-zà-ž])\.? ?#?|#) ?`;
const BARE_UNIT = new RegExp(`^(?:${UNIT_NUMBER})$`, 'i');
const TYPED_UNIT = new RegExp(`^(?:${UNIT_WORD})?(${UNIT_NUMBER})$`);
/** `Flat 4`, or the numbers of `7/18 Wattle Parade`, `ul. Długa 12/8` and `302-615 Elm Street`. */
const UNIT_IN_ADDRESS = new RegExp(
  String.raw`${UNIT_WORD}(${UNIT_NUMBER})|(\w+) ?\/ ?(\w+)|^(\w+)-\d+,? .+ `,
  'gm',
);

/** A line that holds a street and its house number, and nothing else. */
const STREET_LINES: Partial<Record<string, RegExp>> = {
  numberFirst: /^\d+[a-z]?,? [^,\d]+$/i,
  numberLast: /^[^,\d]+ \d+ ?[a-z]?$/i,
};

/** Many people end each line of an address with a comma, which would double when lines are joined. */
export const addressLinesOf = (text: string) => linesOf(text.replace(/,[ \t]*$/gm, ''));

export const inOneLine = (text: string) => addressLinesOf(text).join(', ');

/** A unit with a name, such as "Garden", counts only as a whole part of the address. */
function namesUnit(address: string, unit: string) {
  const number = TYPED_UNIT.exec(unit)?.[1];
  return (
    address.split(/[,\n]/).some(part => part.trim() === unit && !BARE_UNIT.test(unit)) ||
    Array.from(address.matchAll(UNIT_IN_ADDRESS)).some(
      ([, ...numbers]) => number && numbers.includes(number),
    )
  );
}

/**
 * The address's lines as they were typed. The unit joins the street where the country writes it so
 * and there is no doubt which line that is. Otherwise it stands apart, unless the address has it.
 */
function homePartsOf(profile: Profile) {
  const { bareUnit, streetLine = '' } = editionOf(profile).letterhead;
  const lines = addressLinesOf(profile.address);
  const typed = inOneLine(profile.unit);
  if (!typed || namesUnit(lines.join('\n').toLowerCase(), typed.toLowerCase())) {
    return { unit: '', lines };
  }
  const unit = BARE_UNIT.test(typed) ? fill(bareUnit, { unit: typed }) : typed;
  const streets = lines.filter(line => STREET_LINES[streetLine]?.test(line));
  return streets.length === 1
    ? { unit: '', lines: lines.map(line => (line === streets[0] ? `${line}, ${unit}` : line)) }
    : { unit, lines };
}

function homeLinesOf(profile: Profile) {
  const { unit, lines } = homePartsOf(profile);
  return unit ? [unit, ...lines] : lines;
}

/** The resident's name and address, line by line, as a letter prints them. */
export const envelopeOf = (profile: Profile) =>
  [inOneLine(profile.fullName), ...homeLinesOf(profile)].filter(Boolean);

/** The resident's address on one line. */
export const homeOf = (profile: Profile) => homeLinesOf(profile).join(', ');

export const datelineNeedsTown = (profile: Profile) =>
  editionOf(profile).letterhead.dateline.includes('{town}');

/** Who writes to whom, as placeholder values. */
export function partyValuesOf(profile: Profile, recipient: Contact) {
  const { unit, lines } = homePartsOf(profile);
  return {
    fullName: inOneLine(profile.fullName),
    unit,
    address: lines.join(', '),
    sourceDescription: inOneLine(profile.sourceDescription),
    recipientName: inOneLine(recipient.name),
    recipientAddress: inOneLine(recipient.address),
    reference: inOneLine(recipient.reference),
  };
}

export const partiesOf = (profile: Profile, _country: Country, _separator: string) => ({
  fullName: inOneLine(profile.fullName),
  sourceDescription: inOneLine(profile.sourceDescription),
  recipientName: inOneLine(profile.recipientName),
});
