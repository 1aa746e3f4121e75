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
