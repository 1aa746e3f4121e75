export const MAX_NOTE_LENGTH = 500;

/** What a paste brings along unseen. Joiners and direction marks stay, since scripts need them. */
const STRAY = /[\u00ad\u200b\u2060\ufeff]|(?![\t\n\r])\p{Cc}/gu;
const BLANK = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** A character as it is seen: a flag, or one with its accents, skin tone and joined parts. */
const CHARACTER =
  /\p{Regional_Indicator}{2}|[^](?:\u200d[^]|[\p{M}\p{Emoji_Modifier}\u{e0020}-\u{e007f}])*/gu;

const normalised = (typed: string) =>
  typed.replace(STRAY, '').replace(/\r\n?/g, '\n').normalize('NFC');

/** Text as it is checked and stored: accents joined, each line trimmed, and empty if nothing shows. */
export const tidyText = (typed: string) =>
  normalised(typed)
    .split('\n')
    .map(line => (BLANK.test(line) ? '' : line.trim()))
    .join('\n')
    .trim();

/** In code points, as SQLite counts. */
export const textLength = (text: string) => [...text].length;

/**
 * Normalises what a field now holds, and only then counts it. Too long a text is cut at the end of
 * what was just typed or pasted, so that no older text goes, and never inside a character.
 */
export function fitText(typed: string, previous: string, maxLength: number) {
  const text = normalised(typed);
  let excess = textLength(text) - maxLength;
  if (excess <= 0) {
    return { text, wasCut: false };
  }
  const [now, before] = [text, previous].map((each): string[] => each.match(CHARACTER) ?? []);
  const tail: string[] = [];
  while (before.length > 0 && now[now.length - 1] === before.pop()) {
    tail.unshift(now.pop()!);
  }
  while (excess > 0) {
    excess -= textLength((now.pop() ?? tail.pop())!);
  }
  return { text: [...now, ...tail].join(''), wasCut: true };
}
