/** Sizes are in points, like every length on paper. */
export interface Font {
  name: string;
  size: number;
  line: number;
  bold?: boolean;
  color?: string;
}

export const INK = {
  text: '#000',
  muted: '#505050',
  rule: '#c4c4c4',
  grid: '#dcdcdc',
  monitored: '#dde2e6',
  paper: '#fff',
  accent: '#17456b',
  /** Tints of the accent, from the palest. */
  tints: ['#cfdfee', '#93b4d1', '#4f7fa9'],
};

export const FONTS = {
  title: { name: 'title', size: 20, line: 24, bold: true, color: INK.accent },
  figure: { name: 'figure', size: 15, line: 18, bold: true },
  heading: { name: 'heading', size: 10.5, line: 15, bold: true, color: INK.accent },
  subject: { name: 'subject', size: 11, line: 14.25, bold: true },
  letter: { name: 'letter', size: 10.5, line: 13.5 },
  closeLetter: { name: 'close-letter', size: 9.75, line: 12.25 },
  lead: { name: 'lead', size: 10, line: 13.5 },
  body: { name: 'body', size: 9, line: 12 },
  entry: { name: 'entry', size: 8, line: 10.5 },
  entryDay: { name: 'entry-day', size: 8, line: 10.5, bold: true },
  column: { name: 'column', size: 7, line: 9, bold: true },
  cell: { name: 'cell', size: 7.5, line: 9.75 },
  aside: { name: 'aside', size: 7, line: 9, color: INK.muted },
} satisfies Record<string, Font>;

export const CELL_PADDING = { x: 3, y: 2.25 };
export const RULE = 0.75;

export const mm = (millimetres: number) => (millimetres * 72) / 25.4;

export const pt = (points: number) => `${Number(points.toFixed(2))}pt`;

const fontRule = ({ name, size, line, bold, color = INK.text }: Font) =>
  `.${name}{font-size:${size}pt;line-height:${line}pt;font-weight:${bold ? 700 : 400};color:${color}}`;

export const STYLE_SHEET = `
*{box-sizing:border-box;margin:0;padding:0}
html{font-family:Helvetica,Arial,Roboto,"Liberation Sans",sans-serif;background:${INK.paper};
text-align:left;font-variant-ligatures:none;-webkit-text-size-adjust:none;
-webkit-print-color-adjust:exact;print-color-adjust:exact}
p,h1,h2{white-space:pre-wrap;overflow-wrap:break-word;tab-size:4;unicode-bidi:plaintext}
${Object.values(FONTS).map(fontRule).join('\n')}
.page{position:relative;page-break-inside:avoid}
.page+.page{page-break-before:always}
footer{position:absolute;display:flex;justify-content:space-between}
h2 small{margin-left:4pt}
.tied{white-space:nowrap}
.label{float:left;color:${INK.muted}}
.row{display:flex;justify-content:space-between}
.ruled{border-top:${RULE}pt solid ${INK.muted}}
.fold{position:absolute;left:14pt;width:10pt}
svg{display:block}
table{width:100%;table-layout:fixed;border-spacing:0}
th,td{padding:${CELL_PADDING.y}pt ${CELL_PADDING.x}pt;text-align:left;vertical-align:top}
th:first-child,td:first-child{padding-left:0}
th{vertical-align:bottom;border-bottom:${RULE}pt solid ${INK.accent}}
tr:last-child td{border-bottom:${RULE}pt solid ${INK.rule}}
tr+tr td{padding-top:0}
.right{text-align:right}
`;
