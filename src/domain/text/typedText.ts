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

/** Cuts an overlong note at the end of what was just typed or pasted, so that no older text goes. */
export function fitNote(typed: string, previous: string) {
  const [now, before] = [[...typed], [...previous]];
  const excess = Math.max(0, now.length - MAX_NOTE_LENGTH);
  let tail = 0;
  while (tail < before.length && now[now.length - 1 - tail] === before[before.length - 1 - tail]) {
    tail += 1;
  }
  now.splice(now.length - tail - excess, excess);
  return now.join('');
}

/** Reads `62.5`, `62,5`, ` 62,5 dB(A) ` and full-width digits alike. NaN for anything else. */
export function parseLevel(typed: string) {
  const digits = /^(\d+(?:[.,]\d*)?)\s*(?:dB\s*(?:A|\(A\))?)?$/i.exec(
    typed.normalize('NFKC').trim(),
  );
  return digits ? Number(digits[1].replace(',', '.')) : NaN;
}
