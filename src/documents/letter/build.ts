import { endsInName, hasOwnLabel } from '../../domain/case/drafts';
import type { Evidence, LetterChoice, LetterText } from '../../types';
import { enclosureOf } from '../diary/enclosure';
import { documentNameOf } from '../fileName';
import { fill } from '../language/fill';
import { type Block, heightOfBlocks, keptWithNext, paragraph, space } from '../paper/blocks';
import { printJobOf, type Sheet, sheetOf } from '../paper/sheet';
import { type Font, FONTS, mm } from '../paper/styles';
import { linesOf, withPlainBreaks } from '../paper/text';
import { inOneLine } from '../parties';
import { buildingWorkOf } from './buildingWork';
import { editionOf, isFriendlyNote, placedAt } from './catalogue';
import { letterNameOf } from './ladder';
import { letterheadOf } from './letterhead';
import { pageOf, type PagePart } from './page';
import { type Wording, wordingOf } from './wording';

interface Setting {
  font: Font;
  paragraphGap: number;
}

const MARGINS = { top: mm(18), left: mm(25), right: mm(20) };
const SIGNATURE_ROOM = 24;
const USUAL: Setting = { font: FONTS.letter, paragraphGap: 9 };
const CLOSE: Setting = { font: FONTS.closeLetter, paragraphGap: 6 };

function tidied(text: LetterText, fullName: string, { words }: Wording): LetterText {
  const postscript = text.postscript.trim();
  const signOff = linesOf(text.signOff).join('\n');
  const name = inOneLine(fullName);
  return {
    ...text,
    signOff: endsInName(signOff, name) ? signOff.slice(0, -name.length) : signOff,
    postscript:
      postscript && !hasOwnLabel(postscript)
        ? fill(words.postscript, { text: postscript })
        : postscript,
  };
}

function blocksOf(part: PagePart, text: LetterText, setting: Setting, { width }: Sheet): Block[] {
  const paragraphsIn = (font: Font, gap = setting.paragraphGap) =>
    withPlainBreaks('text' in part ? part.text : text[part.kind])
      .trim()
      .split(/\n\s*\n/)
      .filter(Boolean)
      .map(each => paragraph(each, font, width, { gap }));

  // The signature never stands alone on a page: the sign-off and the lines before it go along.
  switch (part.kind) {
    case 'subject':
      return paragraphsIn(FONTS.subject);
    case 'closing':
      return paragraphsIn(setting.font).map((block, index, all) =>
        index === all.length - 1 ? keptWithNext(block) : block,
      );
    case 'signOff':
    case 'enclosure':
      return paragraphsIn(setting.font).map(keptWithNext);
    case 'name':
      return [space(SIGNATURE_ROOM), ...paragraphsIn(setting.font).map(keptWithNext)];
    case 'smallPrint':
      return paragraphsIn(FONTS.aside, 0);
    default:
      return paragraphsIn(setting.font);
  }
}

function layOut(evidence: Evidence, choice: LetterChoice, text: LetterText, sheet: Sheet) {
  const page = pageOf(evidence, choice);
  const bodyAt = page.findIndex(part => !('text' in part));
  const head = page.slice(0, bodyAt).filter(part => 'text' in part);
  const { layout } = editionOf(evidence.profile).letterhead;
  const setIn = (setting: Setting) => [
    ...letterheadOf(layout, head, setting.font, sheet),
    ...page.slice(bodyAt).flatMap(part => blocksOf(part, text, setting, sheet)),
  ];
  const fitsOnePage = (blocks: Block[]) => heightOfBlocks(blocks) <= sheet.height;

  // A letter is set closer only where that lets it be signed on its first page.
  const usual = setIn(USUAL);
  return [usual, setIn(CLOSE)].find(fitsOnePage) ?? usual;
}

export function buildLetter(gathered: Evidence, choice: LetterChoice, typed: LetterText) {
  const evidence = placedAt(choice, gathered);
  const wording = wordingOf(evidence.profile);
  const sheet = sheetOf(wording.locale, MARGINS);
  const letter = layOut(evidence, choice, tidied(typed, evidence.profile.fullName, wording), sheet);
  const date = wording.locale.date(evidence.madeAt);
  return {
    fileName: documentNameOf(letterNameOf({ ...choice, region: null }), evidence.range, 'pdf'),
    job: isFriendlyNote(choice)
      ? printJobOf(sheet, date, [letter])
      : printJobOf(sheet, `${wording.words.name} · ${date}`, [
          letter,
          enclosureOf(evidence, sheet, buildingWorkOf(evidence, wording)?.quoted),
        ]),
  };
}
