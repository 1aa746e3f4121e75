import { type Block, type Piece, stack, type StyledText } from './blocks';
import { CELL_PADDING, FONTS, RULE } from './styles';

export const NOTHING = '–';

export interface Column<Item> {
  heading: string;
  /** Its width in proportion to the other columns. */
  relativeWidth: number;
  cell(item: Item, above: Item | undefined): string | StyledText[];
}

export const withRemark = (value: string, remark: string, font = FONTS.cell): StyledText[] => [
  [value, font],
  [remark, FONTS.aside],
];

const saysSomething = (cell: StyledText[]) => cell.some(([text]) => text && text !== NOTHING);

/** Each column with its cells. One in which nothing stands is left out. */
const filledColumns = <Item>(columns: Column<Item>[], items: Item[]) =>
  columns
    .map(column => ({
      ...column,
      cells: items.map((item, index): StyledText[] => {
        const cell = column.cell(item, items[index - 1]);
        return typeof cell === 'string' ? [[cell, FONTS.cell]] : cell;
      }),
    }))
    .filter(({ cells }) => cells.some(saysSomething));

/** A table whose headings repeat on every page. An item's note runs under its row, and stays with it. */
export function table<Item>(
  allColumns: Column<Item>[],
  items: Item[],
  width: number,
  noteOf?: (item: Item) => StyledText[],
): Block {
  const columns = filledColumns(allColumns, items);
  const totalWidth = columns.reduce((sum, { relativeWidth }) => sum + relativeWidth, 0);
  const roomIn = (relativeWidth: number) =>
    (width * relativeWidth) / totalWidth - 2 * CELL_PADDING.x;

  function row(tag: 'th' | 'td', cellOf: (column: (typeof columns)[number]) => StyledText[]) {
    let [html, height] = ['', 0];
    for (const column of columns) {
      const cell = stack(cellOf(column), roomIn(column.relativeWidth));
      html += `<${tag}>${cell.html}</${tag}>`;
      height = Math.max(height, cell.height);
    }
    return { html: `<tr>${html}</tr>`, height: height + 2 * CELL_PADDING.y + RULE };
  }

  function entry(item: Item, index: number): Piece {
    const values = row('td', column => column.cells[index]);
    const note = stack(noteOf?.(item) ?? [], roomIn(totalWidth - columns[0].relativeWidth));
    const noteRow =
      note.html && `<tr><td></td><td colspan="${columns.length - 1}">${note.html}</td></tr>`;
    return {
      html: `<tbody>${values.html}${noteRow}</tbody>\n`,
      height: values.height + (noteRow ? note.height + CELL_PADDING.y : 0),
    };
  }

  const head = row('th', column => [[column.heading, FONTS.column]]);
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
