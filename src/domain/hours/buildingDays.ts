import type { Day, Evidence, Period, Timestamp } from '../../types';
import { groupedBy } from '../lists/grouping';
import { clockPartsOf, timeWithin } from '../time/periods';
import { mergeSpans, shiftSpans, totalLength } from '../time/spans';
import { DAY_MS, dayOf, epochMsOf, shiftTime, wallMsOf } from '../time/timestamps';
import { buildingHoursOf, windowsOutside } from './buildingHours';
import { quietSpansOf } from './quietHours';

export interface BuildingDay {
  day: Day;
  firstAt: Timestamp;
  lastAt: Timestamp;
  /** The incidents' own time outside the hours, without the pauses between them. */
  outsideMs: number;
}

const cutAtMidnights = (period: Period): Period[] =>
  clockPartsOf(period).flatMap(({ startMs, endMs }) => {
    const pieces: Period[] = [];
    for (let ms = startMs; ms < endMs;) {
      const startedAt = timeWithin(period, ms);
      const lengthMs = Math.min(endMs - ms, DAY_MS - (wallMsOf(startedAt) % DAY_MS));
      pieces.push({ startedAt, endedAt: shiftTime(startedAt, lengthMs) });
      ms += lengthMs;
    }
    return pieces;
  });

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
  const outsideSpansOf = (piece: Period) =>
    shiftSpans(quietSpansOf(piece, outside), epochMsOf(piece.startedAt));
  const pieces = incidents
    .filter(({ noiseType }) => noiseType === 'construction')
    .flatMap(cutAtMidnights);

  return Array.from(groupedBy(pieces, piece => dayOf(piece.startedAt)))
    .filter(([day]) => day >= range.from && day <= range.to)
    .map(([day, own]) => ({
      day,
      firstAt: own[0].startedAt,
      lastAt: own.reduce((a, b) => (epochMsOf(b.endedAt) > epochMsOf(a.endedAt) ? b : a)).endedAt,
      outsideMs: totalLength(mergeSpans(own.flatMap(outsideSpansOf))),
    }));
}
