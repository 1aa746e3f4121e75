import { replyTo } from '../../domain/case/history';
import { isNote } from '../../domain/case/nextStep';
import { dayOf } from '../../domain/time/timestamps';
import type { CaseEvent, Evidence, SentLetter } from '../../types';
import { quotedNote } from '../diary/entryText';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { type Block, heading } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { type Column, table, withRemark } from '../paper/table';
import { inline, joinedBy } from '../paper/text';

function stepOf(event: CaseEvent, { words: { history: words } }: Locale) {
  if (event.kind !== 'letter') {
    return words.steps[event.kind];
  }
  return words.steps[isNote(event) ? 'note' : event.stage];
}

/** How a letter went, and whether its date for a reply has passed with none noted. */
function fateOf(letter: SentLetter, evidence: Evidence, { words, tableDate }: Locale) {
  const { day, datedOn, delivery, replyBy } = letter;
  const today = dayOf(evidence.madeAt);
  return joinedBy('; ', [
    words.history.deliveries[delivery],
    datedOn !== day && fill(words.history.dated, { date: tableDate(datedOn) }),
    replyBy && fill(words.history.replyBy, { date: tableDate(replyBy) }),
    replyBy && replyBy < today && !replyTo(letter, evidence.history) && words.history.noReply,
  ]);
}

/** What the resident has done so far, which is what an ombudsman judges by. */
export function history(evidence: Evidence, { locale, width }: Sheet): Block[] {
  const { history: words, roles } = locale.words;
  const columns: Column<CaseEvent>[] = [
    {
      heading: words.date,
      relativeWidth: 68,
      cell: ({ day }) => [[locale.tableDate(day), FONTS.entry]],
    },
    {
      heading: words.step,
      relativeWidth: 92,
      cell: event => [[stepOf(event, locale), FONTS.entry]],
    },
    {
      heading: words.contact,
      relativeWidth: 135,
      cell: ({ contact }) =>
        withRemark(
          inline(contact.name) || roles[contact.role],
          fill(words.reference, { reference: inline(contact.reference) }),
          FONTS.entry,
        ),
    },
    {
      heading: words.details,
      relativeWidth: 216,
      cell: event => [
        [event.kind === 'letter' ? fateOf(event, evidence, locale) : '', FONTS.entry],
        [event.note.trim() && quotedNote(event.note, locale), FONTS.entry],
      ],
    },
  ];
  return evidence.history.length > 0
    ? [heading(words.heading), table(columns, evidence.history, width)]
    : [];
}
