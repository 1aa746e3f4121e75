import { heightOf, wrap } from './measure';
import { type Font, FONTS, pt, RULE } from './styles';
import { escapeHtml, withTiedWords } from './text';

/** HTML that is never split across pages. */
export interface Piece {
  html: string;
  height: number;
}

/** Something that may break between its pieces: a paragraph's lines, or a table's rows. */
export interface Block {
  pieces: Piece[];
  /** Goes around the pieces on each page that the block reaches. */
  frame(html: string): string;
  frameHeight: number;
  keepWithNext?: boolean;
}

interface Placement {
  /** The space below. */
  gap?: number;
  indent?: number;
  minHeight?: number;
  alignRight?: boolean;
  /** A few of its words, to be set in bold. */
  emphasis?: string;
}

export type StyledText = [text: string, font: Font];

const FACT_LABEL_WIDTH = 90;
const RULED_ROW = { gutter: 18, above: 3.75, below: 6 };

const totalHeight = (pieces: Piece[]) => pieces.reduce((sum, { height }) => sum + height, 0);

export const joined = (pieces: Piece[]) => pieces.map(({ html }) => html).join('');

const htmlOf = (block: Block) => block.frame(joined(block.pieces));

export const heightOfBlocks = (blocks: Block[]) =>
  blocks.reduce((sum, block) => sum + block.frameHeight + totalHeight(block.pieces), 0);

export const keptWithNext = (block: Block): Block => ({ ...block, keepWithNext: true });

export const solid = (piece: Piece): Block => ({
  pieces: [piece],
  frame: html => html,
  frameHeight: 0,
});

/** Keeps blocks on one page, unless together they are taller than `maxHeight`. */
export function unbrokenUpTo(maxHeight: number, blocks: Block[]): Block[] {
  const height = heightOfBlocks(blocks);
  if (height === 0 || height > maxHeight) {
    return blocks;
  }
  return [solid({ html: blocks.map(htmlOf).join('\n'), height })];
}

export const space = (height: number) =>
  keptWithNext(solid({ html: `<div style="height:${pt(height)}"></div>`, height }));

/** Short texts, one under the other. Empty ones take no room. */
export function stack(texts: StyledText[], width: number): Piece {
  const piece = { html: '', height: 0 };
  for (const [text, font] of texts) {
    if (text) {
      piece.html += `<p class="${font.name}">${escapeHtml(text)}</p>`;
      piece.height += heightOf(text, font, width);
    }
  }
  return piece;
}

export function paragraph(
  text: string,
  font: Font,
  width: number,
  placement: Placement = {},
): Block {
  const { gap = 0, indent = 0, minHeight = 0, alignRight, emphasis } = placement;
  const emphasised = (html: string) =>
    emphasis ? html.replace(escapeHtml(emphasis), '<b>$&</b>') : html;
  const lines = wrap(text || ' ', font, width - indent);
  const classes = alignRight ? `${font.name} right` : font.name;
  const style = `width:${pt(width - indent)};min-height:${pt(minHeight)};margin:0 0 ${pt(gap)} ${pt(indent)}`;
  return {
    pieces: lines.map(line => ({ html: escapeHtml(line), height: font.line })),
    frame: html => `<p class="${classes}" style="${style}">${withTiedWords(emphasised(html))}</p>`,
    frameHeight: gap + Math.max(0, minHeight - lines.length * font.line),
  };
}

function headline(tag: 'h1' | 'h2', font: Font, html: string, above: number, below: number) {
  const style = `padding:${pt(above)} 0 ${pt(below)}`;
  return keptWithNext(
    solid({
      html: `<${tag} class="${font.name}" style="${style}">${html}</${tag}>`,
      height: above + font.line + below,
    }),
  );
}

export const title = (text: string) => headline('h1', FONTS.title, escapeHtml(text), 0, 1.5);

/** One line, with a short remark in small type after it. */
export function heading(text: string, remark = '') {
  const remarkHtml = remark && ` <small class="${FONTS.aside.name}">${escapeHtml(remark)}</small>`;
  return headline('h2', FONTS.heading, escapeHtml(text) + remarkHtml, 12, 3);
}

/** A heading with the lines that explain what follows. */
export const introduction = (name: string, text: string, width: number) => [
  heading(name),
  ...(text ? [keptWithNext(paragraph(text, FONTS.entry, width, { gap: 3 }))] : []),
];

/** Labels with their values beside them. A fact with no value is left out. */
export const facts = (entries: [label: string, value: string][], width: number): Block[] =>
  entries
    .filter(([, value]) => value)
    .map(([label, value]) => {
      const block = paragraph(value, FONTS.entry, width, { gap: 3, indent: FACT_LABEL_WIDTH });
      const labelHtml = `<p class="entry label">${escapeHtml(label)}</p>`;
      return solid({ html: labelHtml + htmlOf(block), height: heightOfBlocks([block]) });
    });

/** Stacks of short texts side by side, each under a rule: figures, or lines to sign on. */
export function ruledRow(columns: StyledText[][], width: number): Block {
  const { gutter, above, below } = RULED_ROW;
  const columnWidth = (width + gutter) / columns.length - gutter;
  const stacks = columns.map(texts => stack(texts, columnWidth));
  const style = `width:${pt(columnWidth)};padding:${pt(above)} 0 ${pt(below)}`;
  const cells = stacks.map(({ html }) => `<div class="ruled" style="${style}">${html}</div>`);
  return solid({
    html: `<div class="row">${cells.join('')}</div>`,
    height: RULE + above + Math.max(...stacks.map(({ height }) => height)) + below,
  });
}
