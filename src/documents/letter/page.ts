import type { Evidence, LetterChoice, LetterText } from '../../types';
import { fill } from '../language/fill';
import { disclaimerOf, sessionsUsed } from '../measurement';
import { limitLines } from '../paper/text';
import { addressLinesOf, envelopeOf, inOneLine } from '../parties';
import { isFriendlyNote, lookUp } from './catalogue';
import { type Wording, wordingOf } from './wording';

export type HeadKind = 'sender' | 'dateline' | 'marking' | 'recipient';

export interface FixedPart {
  kind: HeadKind | 'reference' | 'name' | 'enclosure' | 'smallPrint';
  text: string;
  alignRight?: boolean;
}

/** A part of the page: one that the resident may edit, or a fixed one with its text. */
export type PagePart = { kind: keyof LetterText } | FixedPart;

/** As many as a window envelope shows. */
const MAX_ADDRESS_LINES = 6;

const BLOCK_ORDER: HeadKind[] = ['sender', 'dateline', 'marking', 'recipient'];

const LAYOUTS: Record<string, { order: HeadKind[]; onTheRight: HeadKind[] }> = {
  block: { order: BLOCK_ORDER, onTheRight: [] },
  senderRight: { order: BLOCK_ORDER, onTheRight: ['sender', 'dateline'] },
  datelineRight: { order: BLOCK_ORDER, onTheRight: ['dateline'] },
  recipientRight: {
    order: ['dateline', 'sender', 'recipient'],
    onTheRight: ['dateline', 'recipient'],
  },
  windowEnvelope: {
    order: ['sender', 'recipient', 'dateline'],
    onTheRight: ['sender', 'dateline'],
  },
};

/** The disclaimer and the calibration offsets, in words short enough for one line. */
const smallPrintOf = (evidence: Evidence, { words, locale }: Wording) =>
  disclaimerOf(sessionsUsed(evidence), {
    ...locale,
    words: { ...locale.words, disclaimer: words.smallPrint },
  });

/** The letter's parts in the order in which they print, for the screen and for paper alike. */
export function pageOf(evidence: Evidence, choice: LetterChoice): PagePart[] {
  const { profile, recipient, madeAt } = evidence;
  const { edition, template } = lookUp(choice, profile);
  const { layout, dateline, subjectAfterSalutation } = edition.letterhead;
  const { order, onTheRight } = LAYOUTS[layout];
  const wording = wordingOf(profile);
  const { words, locale } = wording;
  const block = (lines: string[]) => limitLines(lines.join('\n'), MAX_ADDRESS_LINES, ', ');
  const head = {
    sender: block(envelopeOf(profile)),
    dateline: fill(dateline, {
      town: inOneLine(profile.town),
      today: locale.date(madeAt),
      reference: inOneLine(recipient.reference),
    }),
    marking: template.marking ?? '',
    recipient: block([inOneLine(recipient.name), ...addressLinesOf(recipient.address)]),
  };
  const heading: PagePart[] = [{ kind: 'subject' }, { kind: 'salutation' }];
  const parts: PagePart[] = [
    ...order
      .filter(kind => head[kind])
      .map(kind => ({ kind, text: head[kind], alignRight: onTheRight.includes(kind) })),
    ...(subjectAfterSalutation ? heading.reverse() : heading),
    { kind: 'opening' },
    { kind: 'reference', text: words.reference },
    { kind: 'closing' },
    { kind: 'signOff' },
    { kind: 'name', text: inOneLine(profile.fullName) },
    { kind: 'postscript' },
    { kind: 'enclosure', text: `${locale.enclosureLabel} ${locale.words.enclosureTitle}` },
    { kind: 'smallPrint', text: smallPrintOf(evidence, wording) },
  ];
  const unwanted = isFriendlyNote(choice) ? ['subject', 'reference', 'closing', 'enclosure'] : [];
  return parts.filter(({ kind }) => !unwanted.includes(kind));
}
