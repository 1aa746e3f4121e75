import { type Claim, claimsOf } from '../../domain/diary/account';
import { patternOf } from '../../domain/diary/pattern';
import { clockSpanText, shortDuration } from '../../domain/diary/timeText';
import { formatClock } from '../../domain/text/format';
import { durationOf } from '../../domain/time/periods';
import { dayOf, HOUR_MS, offsetMsOf } from '../../domain/time/timestamps';
import type { Disturbance, Period } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { capitalised, inline, joinedBy, limitLines } from '../paper/text';

/** A row never splits, so its notes must not outgrow a page. */
const MAX_NOTE_LINES = 8;
const MAX_NOTES = 3;

type WithRemark = [text: string, remark: string];

/** What was heard, and for how much of the time. */
export function whatText(disturbance: Disturbance, { words, plural, whole }: Locale): WithRemark {
  const { diary, noiseTypes } = words;
  const pattern = patternOf(disturbance);
  const values = {
    kind: noiseTypes[disturbance.noiseType ?? 'unnamed'],
    time: shortDuration(durationOf(disturbance)),
  };
  switch (pattern.kind) {
    case 'written':
      return [fill(diary.forAbout, values), ''];
    case 'continuous':
      // A mark shows that there was noise, but not when it began or how long it lasted.
      return disturbance.loudest?.origin === 'markedByHand'
        ? [values.kind, fill(diary.byHand, values)]
        : [fill(diary.continuous, values), ''];
    case 'bursts':
      return [
        fill(diary.inBursts, values),
        plural(diary.bursts, pattern.bursts, { ...values, loud: shortDuration(pattern.loudMs) }),
      ];
    default:
      return [
        pattern.kind === 'times'
          ? fill(diary.times, { ...values, n: whole(pattern.times) })
          : fill(diary.onAndOff, values),
        plural(diary.heardIn, pattern.minutes, { ...values, heard: whole(pattern.heardMinutes) }),
      ];
  }
}

const phraseAsSentence = (text: string) => text && `${capitalised(text)}.`;

/** What was said of only a part of a disturbance is not claimed for the whole. */
function claimText<Value>({ onlyFor }: Claim<Value>, name: string, { words }: Locale) {
  if (!onlyFor) {
    return name;
  }
  const [part] = onlyFor;
  return `${inline(name)} (${onlyFor.length > 1 ? words.diary.inPart : clockSpanText(part, '–')})`;
}

/** "Bedroom. Woke me; could not sleep.", and who else heard it. */
export function accountTexts({ incidents }: Disturbance, locale: Locale) {
  const { words, list } = locale;
  const { rooms, effects, witnesses } = claimsOf(incidents);
  return {
    roomAndEffect: joinedBy(' ', [
      phraseAsSentence(list(rooms.map(each => claimText(each, words.rooms[each.value], locale)))),
      phraseAsSentence(
        effects.map(each => claimText(each, words.effects[each.value], locale)).join('; '),
      ),
    ]),
    witnesses: witnesses.map(each => claimText(each, each.value, locale)).join('\n'),
  };
}

/** The notes that a diary entry prints, and how many others it has. */
export function notesOf({ incidents }: Disturbance) {
  const notes = [...new Set(incidents.map(({ note }) => note.trim()))].filter(Boolean);
  return { printed: notes.slice(0, MAX_NOTES), otherCount: notes.slice(MAX_NOTES).length };
}

export const quotedNote = (note: string, { words }: Locale) =>
  fill(words.quoted, { text: limitLines(note, MAX_NOTE_LINES, ' / ') });

/** When a written entry was made, and last changed. */
export function writtenText({ incidents }: Disturbance, locale: Locale): WithRemark {
  const [{ startedAt, createdAt, updatedAt }] = incidents;
  const { diary: words } = locale.words;
  const dateOf = (at: string) =>
    at.slice(0, 4) === startedAt.slice(0, 4) ? locale.dayAndMonth(at) : locale.tableDate(at);
  return [
    words.written,
    joinedBy('\n', [
      `${dateOf(createdAt)}, ${formatClock(createdAt)}`,
      dayOf(updatedAt) > dayOf(createdAt) && fill(words.changed, { date: dateOf(updatedAt) }),
    ]),
  ];
}

/** Explains a row that seems to end before it starts, or to start before the one above it. */
export function clockChangeRemark(row: Period, above: Period | undefined, { words }: Locale) {
  const duringMs = offsetMsOf(row.endedAt) - offsetMsOf(row.startedAt);
  const shiftMs = duringMs || (above ? offsetMsOf(row.startedAt) - offsetMsOf(above.endedAt) : 0);
  if (shiftMs === 0) {
    return '';
  }
  const ms = Math.abs(shiftMs);
  return fill(words.clockChange[duringMs ? 'during' : 'before'][shiftMs > 0 ? 'forward' : 'back'], {
    time: ms % HOUR_MS === 0 ? `${ms / HOUR_MS} h` : shortDuration(ms),
  });
}
