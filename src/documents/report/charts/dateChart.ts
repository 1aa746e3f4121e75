import type { DiaryFigures } from '../../../domain/diary/figures';
import type { Evidence } from '../../../types';
import { type Block, heading } from '../../paper/blocks';
import type { Sheet } from '../../paper/sheet';
import { joinedBy } from '../../paper/text';
import { calendar } from './calendar';
import type { DateRow } from './dateRows';
import { drawing } from './svg';
import { timelines } from './timelines';

/** Ten weeks. More would make lines too thin to read. */
const MAX_TIMELINES = 71;

/** Night by night, or day by day. It keeps within `room` where it can do so legibly. */
export function dateChart(
  evidence: Evidence,
  figures: DiaryFigures,
  rows: DateRow[],
  sheet: Sheet,
  room: number,
): Block[] {
  const { chart: words } = sheet.locale.words;
  const name = words.headings[figures.unit];
  const remark = joinedBy('; ', [
    figures.unit === 'night' && words.byEvening,
    figures.loudest && words.withPauses,
  ]);
  const { height, shapes } =
    rows.length > MAX_TIMELINES
      ? calendar(rows, sheet, room)
      : timelines(rows, figures.unit, evidence.quietHours, sheet, room);
  return [heading(name, remark), drawing(name, sheet.width, height, shapes)];
}
