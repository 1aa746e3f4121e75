const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const escapeHtml = (text: string) => text.replace(/[&<>"]/g, found => ENTITIES[found]);

/** Pasted text can break its lines in several ways. */
export const withPlainBreaks = (text: string) => text.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');

/** The lines that hold something, trimmed. */
export const linesOf = (text: string) =>
  withPlainBreaks(text)
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

/** Keeps every word, but runs the lines past `maxLines` together. */
export function limitLines(text: string, maxLines: number, separator: string) {
  const lines = linesOf(text);
  const rest = lines.splice(maxLines - 1).join(separator);
  return [...lines, rest].join('\n').trim();
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Typed text for use inside a sentence: on one line, and reordering none of the words around it. */
export function inline(text: string) {
  const line = linesOf(text).join(' ');
  return RIGHT_TO_LEFT.test(line) ? `\u2068${line}\u2069` : line;
}

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

type Part = string | false | null | undefined;

/** Joins the parts that there are. */
export const joinedBy = (separator: string, parts: Part[]) => parts.filter(Boolean).join(separator);

/** A sentence that ends in "p.m." or "2027 r." takes no second full stop. */
export const sentences = (parts: Part[]) =>
  joinedBy(
    ' ',
    parts.map(part => part && part.replace(/([^.])\.\.$/, '$1.')),
  );

const NUMBERED_PART = /(?:§|\b(?:art|ust|Abs|lok)\.|\bsections?) \d{1,4}/;
const HOURS_AND_MINUTES = /\b\d+ h \d\d min\b/;
const FIGURE_WITH_UNIT = /[+−]?\b\d[\d.,:]{0,5} (?:(?:dB|Uhr|min|[ap]\.?m)\b|[hs](?=[ .])|r\.)/;
const POLISH_SHORT_WORD = /(?<=[ (])(?:[iouwzWZ]|ul\.) [A-Za-ząćęłńóśźż]{1,15}/;
const TIED = new RegExp(
  [NUMBERED_PART, HOURS_AND_MINUTES, FIGURE_WITH_UNIT, POLISH_SHORT_WORD]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Keeps on one line what a typesetter would, and leaves the spaces as they were typed. */
export const withTiedWords = (html: string) => html.replace(TIED, '<span class="tied">$&</span>');
