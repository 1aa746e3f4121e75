import { type Block, paragraph, solid } from '../paper/blocks';
import { heightOf } from '../paper/measure';
import type { Sheet } from '../paper/sheet';
import { type Font, FONTS, mm, pt } from '../paper/styles';
import { limitLines } from '../paper/text';
import type { FixedPart, HeadKind } from './page';

/** DIN 5008 form B, measured from the top of the paper. */
const DIN = {
  returnLineTop: mm(55),
  recipientTop: mm(62.7),
  windowBottom: mm(90),
  textWidth: mm(80),
  folds: [mm(105), mm(210)],
};

function windowEnvelope(head: FixedPart[], font: Font, { width, margins }: Sheet): Block[] {
  const textOf = (kind: HeadKind) => head.find(part => part.kind === kind)?.text ?? '';
  const returnLine = limitLines(textOf('sender'), 1, ' · ');
  const returnRoom = DIN.recipientTop - DIN.returnLineTop;
  const returnFits = heightOf(returnLine, FONTS.aside, DIN.textWidth) <= returnRoom;
  const folds = DIN.folds.map(top => `<div class="ruled fold" style="top:${pt(top)}"></div>`);
  return [
    solid({ html: folds.join(''), height: 0 }),
    paragraph(textOf('sender'), font, width, {
      minHeight: DIN.returnLineTop - margins.top,
      alignRight: true,
    }),
    paragraph(returnFits ? returnLine : '', FONTS.aside, DIN.textWidth, { minHeight: returnRoom }),
    paragraph(textOf('recipient'), font, DIN.textWidth, {
      minHeight: DIN.windowBottom - DIN.recipientTop,
    }),
    paragraph(textOf('dateline'), font, width, { gap: font.line / 2, alignRight: true }),
  ];
}

/** A recipient on the right keeps a straight left edge, as on an envelope. */
const stacked = (head: FixedPart[], font: Font, { width }: Sheet) =>
  head.map(({ kind, text, alignRight }) =>
    kind === 'recipient'
      ? paragraph(text, font, width, { gap: 1.5 * font.line, indent: alignRight ? width / 2 : 0 })
      : paragraph(text, font, width, { gap: font.line, alignRight }),
  );

/** Sender, date and recipient, where the country expects them. */
export const letterheadOf = (layout: string, head: FixedPart[], font: Font, sheet: Sheet) =>
  (layout === 'windowEnvelope' ? windowEnvelope : stacked)(head, font, sheet);
