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

const NUMBERED_PART = /(?:§|\b(?:art|ust|Abs|lok)\.|\bsections?) \d{1,4}/;
const FIGURE_WITH_UNIT = /[+−]?\b\d[\d.,:]{0,5} (?:(?:dB|Uhr|min|[ap]\.?m)\b|[hs](?=[ .])|r\.)/;
const POLISH_SHORT_WORD = /(?<=[ (])(?:[iouwzWZ]|ul\.) [A-Za-ząćęłńóśźż]{1,15}/;
const TIED = new RegExp(
  [NUMBERED_PART, FIGURE_WITH_UNIT, POLISH_SHORT_WORD].map(({ source }) => source).join('|'),
  'g',
);

/** Keeps on one line what a typesetter would, and leaves the spaces as they were typed. */
export const withTiedWords = (html: string) => html.replace(TIED, '<span class="tied">$&</span>');
