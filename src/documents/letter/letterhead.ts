import type { Country, Evidence } from '../../types';
import { fill } from '../language/fill';
import { type Block, paragraph, solid } from '../paper/blocks';
import { heightOf } from '../paper/measure';
import type { Sheet } from '../paper/sheet';
import { FONTS, mm, pt } from '../paper/styles';
import { limitLines } from '../paper/text';
import { partiesOf } from '../parties';
import { LETTERS } from './catalogue';

type Layout = (head: { sender: string; recipient: string; date: string }, sheet: Sheet) => Block[];

const { letter: FONT } = FONTS;
/** As many as a window envelope shows. */
const MAX_ADDRESS_LINES = 6;
const TOWN_AFTER_POLISH_POSTCODE = /\b\d{2}-\d{3} +([^,\n]+)/;

/** DIN 5008 form B, measured from the top of the paper. */
const DIN = {
  returnLineTop: mm(55),
  recipientTop: mm(62.7),
  windowBottom: mm(90),
  textWidth: mm(80),
  folds: [mm(105), mm(210)],
};

const windowEnvelope: Layout = ({ sender, recipient, date }, { width, margins }) => {
  const returnLine = limitLines(sender, 1, ' · ');
  const returnRoom = DIN.recipientTop - DIN.returnLineTop;
  const returnFits = heightOf(returnLine, FONTS.aside, DIN.textWidth) <= returnRoom;
  const folds = DIN.folds.map(top => `<div class="ruled fold" style="top:${pt(top)}"></div>`);
  return [
    solid({ html: folds.join(''), height: 0 }),
    paragraph(sender, FONT, width, {
      minHeight: DIN.returnLineTop - margins.top,
      alignRight: true,
    }),
    paragraph(returnFits ? returnLine : '', FONTS.aside, DIN.textWidth, { minHeight: returnRoom }),
    paragraph(recipient, FONT, DIN.textWidth, { minHeight: DIN.windowBottom - DIN.recipientTop }),
    paragraph(date, FONT, width, { gap: FONT.line, alignRight: true }),
  ];
};

const polish: Layout = ({ sender, recipient, date }, { width }) => [
  paragraph(date, FONT, width, { alignRight: true }),
  paragraph(sender, FONT, width, { gap: FONT.line }),
  paragraph(recipient, FONT, width, { gap: 2 * FONT.line, indent: 0.5 * width }),
];

const stacked =
  (senderSide: 'left' | 'right'): Layout =>
  ({ sender, recipient, date }, { width }) => [
    paragraph(sender, FONT, width, { gap: FONT.line, alignRight: senderSide === 'right' }),
    paragraph(date, FONT, width, { gap: FONT.line, alignRight: senderSide === 'right' }),
    paragraph(recipient, FONT, width, { gap: 1.5 * FONT.line }),
  ];

const LAYOUTS: Record<Country, Layout> = {
  AU: stacked('left'),
  CA: stacked('left'),
  DE: windowEnvelope,
  GB: stacked('right'),
  PL: polish,
  US: stacked('left'),
};

/** Sender, date and recipient, where the country expects them. */
export function letterheadOf({ profile, madeAt }: Evidence, country: Country, sheet: Sheet) {
  const { sender, recipient, date } = LETTERS[country].letterhead;
  const values = {
    ...partiesOf(profile, country, '\n'),
    today: sheet.locale.date(madeAt),
    town: TOWN_AFTER_POLISH_POSTCODE.exec(profile.address)?.[1].trim() ?? '',
  };
  const filled = (template: string) => limitLines(fill(template, values), MAX_ADDRESS_LINES, ', ');
  const head = { sender: filled(sender), recipient: filled(recipient), date: filled(date) };
  return LAYOUTS[country](head, sheet);
}
