import type { Contact, Country, Profile } from '../types';
import { fill } from './language/fill';
import { editionOf } from './letter/catalogue';
import { linesOf } from './paper/text';

/** `4`, `4B`, `4-B`, `2/1` or `B12`: it needs a word in front to read as part of an address. */
const BARE_UNIT = /^(?:\d+(?:[ -]?[a-z]|[-/.]\d+)?|[a-z](?:-?\d+)?)$/i;
/** What may stand before such a number, in the letters' languages. */
const UNIT_WORD =
  /(?:^|[ ,])(?:flat|unit|apartment|appartement|apt|app|suite|wohnung|whg|mieszkanie|lokal|lok|m)[. ]+#?|# ?/;

/** A line that holds a street and its house number, and nothing else. */
const STREET_LINES: Partial<Record<string, RegExp>> = {
  numberFirst: /^\d+[a-z]?,? [^,\d]+$/i,
  numberLast: /^[^,\d]+ \d+ ?[a-z]?$/i,
};

/** Many people end each line of an address with a comma, which would double when lines are joined. */
export const addressLinesOf = (text: string) => linesOf(text.replace(/,[ \t]*$/gm, ''));

export const inOneLine = (text: string) => addressLinesOf(text).join(', ');

/** Takes both in lower case. A unit with a name, such as "Garden", must be a whole part of the line. */
function namesUnit(line: string, unit: string, country: Country) {
  const number = unit.replace(UNIT_WORD, '');
  if (!BARE_UNIT.test(number)) {
    return line.split(/, */).includes(unit);
  }
  const afterWords = line
    .split(UNIT_WORD)
    .slice(1)
    .map(rest => rest.split(/[ ,]/)[0]);
  // `7/18 Wattle Parade` and `ul. Długa 12/8`. Outside Canada, `4-6 High Street` is one building.
  const pair = (country === 'CA' ? /^(\w+) ?- ?\d/ : /(\d\w*) ?\/ ?(\d\w*)/).exec(line) ?? [];
  return [...afterWords, ...pair].includes(number);
}

/**
 * The address's lines as they were typed. The unit joins the street where the country writes it so
 * and there is no doubt which line that is. Otherwise it stands apart, unless the address has it.
 */
function homePartsOf(profile: Profile) {
  const { bareUnit, streetLine = '' } = editionOf(profile).letterhead;
  const lines = addressLinesOf(profile.address);
  const typed = inOneLine(profile.unit);
  const hasUnit = (line: string) =>
    namesUnit(line.toLowerCase(), typed.toLowerCase(), profile.country);
  if (!typed || lines.some(hasUnit)) {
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
    // It follows "Dear", which takes no article.
    recipientName: inOneLine(recipient.name).replace(/^the /i, ''),
    recipientAddress: inOneLine(recipient.address),
    reference: inOneLine(recipient.reference),
  };
}
