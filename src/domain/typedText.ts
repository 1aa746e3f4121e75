export const MAX_NOTE_LENGTH = 500;

/** Trims the text and each of its lines, and joins accents to their letters. */
export const tidyText = (typed: string) =>
  typed
    .normalize('NFC')
    .split(/\r\n?|\n/)
    .map(line => line.trim())
    .join('\n')
    .trim();

/** In code points, so that an emoji counts once and is never cut in half. */
export const noteLength = (note: string) => [...note].length;

export const limitNote = (note: string) => [...note].slice(0, MAX_NOTE_LENGTH).join('');

/** Reads `62.5`, `62,5`, ` 62,5 dB(A) ` and full-width digits alike. NaN for anything else. */
export function parseLevel(typed: string) {
  const digits = /^(\d+(?:[.,]\d*)?)\s*(?:dB\s*(?:A|\(A\))?)?$/i.exec(
    typed.normalize('NFKC').trim(),
  );
  return digits ? Number(digits[1].replace(',', '.')) : NaN;
}
