import { type Block, joined, type Piece, stack } from './blocks';
import { CELL_PADDING, type Font, FONTS, RULE } from './styles';

/** A value, or a value with a smaller remark under it. */
type Cell = string | [value: string, remark: string];

export const NOTHING = '–';

export interface Column<Item> {
  heading: string;
  /** Its width in proportion to the other columns. */
  relativeWidth: number;
  alignRight?: boolean;
  cell(item: Item): Cell;
}

/** A table whose headings repeat on every page. An item's note runs under its row, and stays with it. */
export function table<Item>(
  columns: Column<Item>[],
  items: Item[],
  width: number,
  noteOf?: (item: Item) => string,
): Block {
  const totalWidth = columns.reduce((sum, { relativeWidth }) => sum + relativeWidth, 0);
  const roomIn = (relativeWidth: number) =>
    (width * relativeWidth) / totalWidth - 2 * CELL_PADDING.x;

  function row(tag: 'th' | 'td', font: Font, cellOf: (column: Column<Item>) => Cell): Piece {
    const cells = columns.map(column => {
      const [value, remark = ''] = [cellOf(column)].flat();
      const { html, height } = stack(
        [
          [value, font],
          [remark, FONTS.aside],
        ],
        roomIn(column.relativeWidth),
      );
      return {
        html: `<${tag}${column.alignRight ? ' class="right"' : ''}>${html}</${tag}>`,
        height,
      };
    });
    return {
      html: `<tr>${joined(cells)}</tr>`,
      height: Math.max(...cells.map(cell => cell.height)) + 2 * CELL_PADDING.y + RULE,
    };
  }

  function entry(item: Item): Piece {
    const values = row('td', FONTS.cell, column => column.cell(item));
    const note = stack(
      [[noteOf?.(item) ?? '', FONTS.cell]],
      roomIn(totalWidth - columns[0].relativeWidth),
    );
    const noteRow =
      note.html && `<tr><td></td><td colspan="${columns.length - 1}">${note.html}</td></tr>`;
    return {
      html: `<tbody>${values.html}${noteRow}</tbody>\n`,
      height: values.height + (noteRow ? note.height + CELL_PADDING.y : 0),
    };
  }

  const head = row('th', FONTS.column, column => column.heading);
  const widths = columns.map(
    ({ relativeWidth }) =>
      `<col style="width:${((100 * relativeWidth) / totalWidth).toFixed(2)}%">`,
  );
  return {
    pieces: items.map(entry),
    frame: html =>
      `<table><colgroup>${widths.join('')}</colgroup><thead>${head.html}</thead>${html}</table>`,
    frameHeight: head.height,
  };
}
