import { runsOf } from '../../domain/lists/grouping';
import { type Block, joined, type Piece } from './blocks';

interface Placed extends Piece {
  block: Block;
}

/** Pieces that turn the page together: no heading, first line or last line is left alone. */
function bundlesOf(blocks: Block[]): Placed[][] {
  const bundles: Placed[][] = [];
  let isHeld = false;
  for (const block of blocks) {
    const last = block.pieces.length - 1;
    for (const [index, piece] of block.pieces.entries()) {
      if (!isHeld) {
        bundles.push([]);
      }
      bundles[bundles.length - 1].push({ ...piece, block });
      isHeld = index === last ? Boolean(block.keepWithNext) : index === 0 || index === last - 1;
    }
  }
  return bundles;
}

/** For a bundle taller than a page: only a heading and what follows it still stay together. */
function loosened(bundle: Placed[]): Placed[][] {
  const parts: Placed[][] = [];
  for (const [index, piece] of bundle.entries()) {
    if (index === 0 || bundle[index - 1].block === piece.block) {
      parts.push([]);
    }
    parts[parts.length - 1].push(piece);
  }
  return parts;
}

function heightAfter(previous: Placed | undefined, bundle: Placed[]) {
  return bundle.reduce((sum, { block, height }, index) => {
    const isFramed = (bundle[index - 1] ?? previous)?.block === block;
    return sum + height + (isFramed ? 0 : block.frameHeight);
  }, 0);
}

/** The HTML of each page. iOS repeats no table headings, and neither platform numbers pages. */
export function paginate(blocks: Block[], pageHeight: number): string[] {
  let page: Placed[] = [];
  let used = 0;
  const pages = [page];
  const bundles = bundlesOf(blocks).flatMap(bundle =>
    heightAfter(undefined, bundle) > pageHeight ? loosened(bundle) : [bundle],
  );
  for (const bundle of bundles) {
    if (used > 0 && used + heightAfter(page[page.length - 1], bundle) > pageHeight) {
      page = [];
      used = 0;
      pages.push(page);
    }
    used += heightAfter(page[page.length - 1], bundle);
    page.push(...bundle);
  }
  return pages.map(pieces =>
    runsOf(pieces, piece => piece.block)
      .map(({ first, items }) => first.block.frame(joined(items)))
      .join('\n'),
  );
}
