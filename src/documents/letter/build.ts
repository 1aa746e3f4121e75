import type { Country, Evidence, LetterChoice } from '../../types';
import { enclosureOf } from '../diary/enclosure';
import { fileNameOf } from '../fileName';
import { localeOf } from '../language/locale';
import { type Block, keptWithNext, paragraph, space } from '../paper/blocks';
import { printJobOf, type Sheet, sheetOf } from '../paper/sheet';
import { type Font, FONTS, mm } from '../paper/styles';
import { withPlainBreaks } from '../paper/text';
import { lookUp } from './catalogue';
import type { LetterText } from './draft';
import { letterheadOf } from './letterhead';

const MARGINS = { top: mm(18), left: mm(25), right: mm(20) };
const PARAGRAPH_GAP = 9;
const SIGNATURE_ROOM = 27;
const SUBJECT_AFTER_SALUTATION: Country[] = ['GB', 'AU'];
const SALUTATION = /^\s*(?:Dear .*|.{1,60},) *\r?\n/;

const paragraphsOf = (text: string, { width }: Sheet, font: Font = FONTS.letter) =>
  withPlainBreaks(text)
    .trim()
    .split(/\n\s*\n/)
    .filter(Boolean)
    .map(part => paragraph(part, font, width, { gap: PARAGRAPH_GAP }));

function openingOf({ subject, opening }: LetterText, country: Country, sheet: Sheet): Block[] {
  const salutation =
    (SUBJECT_AFTER_SALUTATION.includes(country) && SALUTATION.exec(opening)?.[0]) || '';
  return [
    ...paragraphsOf(salutation, sheet),
    ...paragraphsOf(subject, sheet, FONTS.subject),
    ...paragraphsOf(opening.slice(salutation.length), sheet),
  ];
}

/** The signature never stands alone on a page: the sign-off and the lines before it go along. */
function closingOf(closing: string, fullName: string, sheet: Sheet): Block[] {
  return [
    ...paragraphsOf(closing, sheet).map((block, index, all) =>
      index >= all.length - 2 ? keptWithNext(block) : block,
    ),
    space(SIGNATURE_ROOM),
    keptWithNext(paragraph(fullName.trim(), FONTS.letter, sheet.width, { gap: PARAGRAPH_GAP })),
  ];
}

export function buildLetter(evidence: Evidence, choice: LetterChoice, text: LetterText) {
  const locale = localeOf(choice.country);
  const sheet = sheetOf(locale, MARGINS);
  const { letter: words } = locale.words;
  const letter = [
    ...letterheadOf(evidence, choice.country, sheet),
    ...openingOf(text, choice.country, sheet),
    ...paragraphsOf(words.reference, sheet),
    ...closingOf(text.closing, evidence.profile.fullName, sheet),
    paragraph(`${locale.enclosureLabel} ${words.enclosureTitle}`, FONTS.letter, sheet.width),
  ];
  return {
    fileName: fileNameOf(`letter-${lookUp(choice).template.id}`, evidence.range, 'pdf'),
    job: printJobOf(sheet, `${words.name} · ${locale.date(evidence.madeAt)}`, [
      letter,
      enclosureOf(evidence, sheet),
    ]),
  };
}
