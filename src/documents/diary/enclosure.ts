import { DISTURBANCE_GAP_MS } from '../../domain/diary/disturbances';
import { figuresOf } from '../../domain/diary/figures';
import { buildingDaysOf } from '../../domain/hours/buildingDays';
import { MINUTE_MS } from '../../domain/time/timestamps';
import type { Disturbance, Evidence } from '../../types';
import { fill } from '../language/fill';
import { disclaimerOf, quietHoursSentence, selectionRemark, sessionsUsed } from '../measurement';
import { type Block, introduction, keptWithNext, paragraph, space } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { joinedBy, sentences } from '../paper/text';
import { buildingDays } from './buildingDays';
import { diaryTable } from './diaryTable';
import { diaryEntriesOf } from './entries';

/** About five pages. */
const MAX_ENTRIES = 100;

/** The diary that goes with a letter. It always holds the longest, the loudest and those `quoted`. */
export function enclosureOf(evidence: Evidence, sheet: Sheet, quoted: Disturbance[] = []): Block[] {
  const { disturbances, range } = evidence;
  const { locale, width } = sheet;
  const { words, whole } = locale;
  const { count, longest, loudest } = figuresOf(evidence);
  const entries = diaryEntriesOf(disturbances, MAX_ENTRIES, [
    longest,
    disturbances.find(each => each.loudest === loudest),
    ...quoted,
  ]);
  const scope = joinedBy(' · ', [
    locale.period(range),
    locale.plural(words.disturbances, count),
    selectionRemark(evidence, locale),
  ]);
  const cutNotice =
    entries.length < count &&
    fill(words.diary.cut, { n: whole(entries.length), total: whole(count) });
  const smallPrint = sentences([
    loudest && fill(words.method.disturbance, { gap: String(DISTURBANCE_GAP_MS / MINUTE_MS) }),
    words.method.localTimes,
    quietHoursSentence(evidence, locale),
    disclaimerOf(sessionsUsed(evidence), locale),
  ]);
  const tables = [
    diaryTable(entries, evidence, sheet),
    ...buildingDays(buildingDaysOf(evidence), evidence, sheet),
  ];
  return [
    ...introduction(words.enclosureTitle, joinedBy('\n', [scope, cutNotice]), width),
    ...tables.map((block, index) => (index === tables.length - 1 ? keptWithNext(block) : block)),
    space(9),
    paragraph(smallPrint, FONTS.aside, width),
  ];
}
