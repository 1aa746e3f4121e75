import type { Font } from './styles';

/** Widths in em: the wider of Helvetica and Roboto, rounded up. */
const WIDTH_CLASSES: [string, number][] = [
  ['\u2068\u2069', 0],
  [" \u00a0ijlIîï.,:;!'’|", 0.28],
  ['ftrł()[]-·„“”', 0.35],
  ['cksvxyzçćśźż/"*', 0.52],
  ['abdeghnopquäöüéèêëàâôùû«»ąęńó0123456789J?$_', 0.57],
  ['FLTZŁŹŻß§#+=<>', 0.62],
  ['ABEKPSVXYÄÀÂÉÈÊĄĘŚ&–', 0.67],
  ['wCDGHNOQRUÖÜÇĆŃÓ', 0.78],
  ['mM%', 0.89],
  ['W@—œ…', 1.02],
  ['⸺⸻', 3],
  ['﷽', 11],
];
/** Wide enough for an emoji, and so for nearly any script. */
const UNKNOWN_EM = 1.35;
const BOLD_FACTOR = 1.07;
/** With the rounding above, about 10% in hand for a phone whose font runs wider. */
const SLACK = 1.06;

const EM_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, em]) => Array.from(characters, one => [one, em] as const)),
);

/** A generous estimate in points: no script may measure the page while it prints. */
export function widthOf(text: string, { size, bold }: Font) {
  let em = 0;
  for (const character of text) {
    em += EM_BY_CHARACTER.get(character) ?? UNKNOWN_EM;
  }
  return em * size * SLACK * (bold ? BOLD_FACTOR : 1);
}

/** Cuts text into at least as many lines as it will print on. Joined, they give the text back. */
export function wrap(text: string, font: Font, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;

  function endLine() {
    lines.push(line);
    line = '';
    used = 0;
  }

  function place(piece: string) {
    const needed = widthOf(piece, font);
    if (line && used + needed > width) {
      endLine();
    }
    if (needed > width && Array.from(piece).length > 1) {
      Array.from(piece).forEach(place);
    } else {
      line += piece;
      used += needed;
    }
  }

  for (const token of text.match(/[ \n]|[^ \n]+/g) ?? []) {
    if (token === '\n') {
      line += token;
      endLine();
    } else if (token === ' ') {
      // A space hangs past the edge instead of starting a line.
      line += token;
      used += widthOf(token, font);
    } else {
      place(token);
    }
  }
  return line ? [...lines, line] : lines;
}

export const heightOf = (text: string, font: Font, width: number) =>
  text && !text.includes('\n') && widthOf(text, font) <= width
    ? font.line
    : wrap(text, font, width).length * font.line;
