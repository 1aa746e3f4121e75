import type { Day, Evidence, Period, Timestamp } from '../../types';
import { groupedBy } from '../lists/grouping';
import { clockPartsOf, timeWithin } from '../time/periods';
import { mergeSpans, subtractSpans, totalLength } from '../time/spans';
import { DAY_MS, dayOf } from '../time/timestamps';
import { buildingHoursOf, windowsOutside } from './buildingHours';
import { quietSpansOnWeekday } from './quietHours';

export interface BuildingDay {
  day: Day;
  firstAt: Timestamp;
  lastAt: Timestamp;
  /** The incidents' own time outside the hours, without the pauses between them. */
  outsideMs: number;
}

/** A period's part of each day, counted from that day's midnight. */
function cutAtMidnights(period: Period) {
  const pieces = [];
  for (const { startMs, endMs, wallOriginMs } of clockPartsOf(period)) {
    const fromMs = wallOriginMs + startMs;
    const toMs = wallOriginMs + endMs;
    for (let midnight = fromMs - (fromMs % DAY_MS); midnight < toMs; midnight += DAY_MS) {
      pieces.push({
        midnight,
        startMs: Math.max(0, fromMs - midnight),
        endMs: Math.min(DAY_MS, toMs - midnight),
        period,
        wallOriginMs,
      });
    }
  }
  return pieces;
}

type DayPart = ReturnType<typeof cutAtMidnights>[number];

const timeIn = ({ period, midnight, wallOriginMs }: DayPart, ms: number) =>
  timeWithin(period, midnight + ms - wallOriginMs);

/**
 * Each day of the range with construction noise, oldest first. Where the region has no building
 * hours, the resident's quiet hours stand for the time outside them.
 */
export function buildingDaysOf({
  incidents,
  range,
  profile,
  quietHours,
}: Pick<Evidence, 'incidents' | 'range' | 'profile' | 'quietHours'>): BuildingDay[] {
  const hours = buildingHoursOf(profile);
  const outside = hours ? windowsOutside(hours) : quietHours;
  const pieces = incidents
    .filter(({ noiseType }) => noiseType === 'construction')
    .flatMap(cutAtMidnights);

  const days = groupedBy(pieces, piece => String(piece.midnight)).values();

  return Array.from(days, own => {
    const [first] = own;
    const last = own.reduce((a, b) => (b.endMs > a.endMs ? b : a));
    const firstAt = timeIn(first, first.startMs);
    const closed = quietSpansOnWeekday(new Date(first.midnight).getUTCDay(), outside);
    return {
      day: dayOf(firstAt),
      firstAt,
      lastAt: timeIn(last, last.endMs),
      outsideMs: totalLength(mergeSpans(own)) - totalLength(subtractSpans(own, closed)),
    };
  }).filter(({ day }) => day >= range.from && day <= range.to);
}
