import { figuresOf } from '../../domain/diary/figures';
import { buildingDaysOf } from '../../domain/hours/buildingDays';
import type { Disturbance, Evidence } from '../../types';
import {
  disclaimerOf,
  disturbanceRule,
  quietHoursSentence,
  selectionRemark,
  sessionsUsed,
} from '../measurement';
import { type Block, introduction, keptWithNext, paragraph, space } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { joinedBy, sentences } from '../paper/text';
import { buildingDays } from './buildingDays';
import { diaryTable } from './diaryTable';
import { cutNoticeOf, diaryEntriesOf } from './entries';

/** About five pages. */
const MAX_ENTRIES = 100;

/** The diary that goes with a letter. It always holds the longest, the loudest and those `quoted`. */
export function enclosureOf(evidence: Evidence, sheet: Sheet, quoted: Disturbance[] = []): Block[] {
  const { disturbances, range } = evidence;
  const { locale, width } = sheet;
  const { words } = locale;
  const figures = figuresOf(evidence);
  const entries = diaryEntriesOf(disturbances, figures, MAX_ENTRIES, quoted);
  const scope = joinedBy(' · ', [
    locale.period(range),
    locale.plural(words.disturbances, figures.count),
    selectionRemark(evidence, locale),
  ]);
  const cutNotice = cutNoticeOf(entries, figures, locale);
  const smallPrint = sentences([
    figures.loudest && disturbanceRule(locale),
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
