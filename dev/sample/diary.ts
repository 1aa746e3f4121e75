import { shiftDay, wallDateOf } from '../../src/domain/time/timestamps';
import type { Day, EndReason } from '../../src/types';
import { disturbanceLevels, PATTERNS, readsIn, type Source } from './levels';
import type { Random } from './random';

export const LATEST_OFFSET_DB = 1.5;

/** The days that differ from the rest, counted back from the last morning. */
const DAYS_AGO = { away: [11, 12], quiet: 6, interrupted: 9, calibrated: 15, dog: 3, marked: 2 };
const WEEKNIGHT: Source[] = ['footsteps', 'footsteps', 'footsteps', 'voices', 'banging', 'music'];
const WEEKEND: Source[] = ['music', 'music', 'voices', 'voices', 'footsteps', 'banging'];

export interface Disturbance {
  source: Source;
  firstRead: number;
  levels: number[];
  markedByHand: boolean;
}

export interface SessionPlan {
  day: Day;
  startHour: number;
  reads: number;
  disturbances: Disturbance[];
  calibrationOffsetDb: number;
  endReason: EndReason;
  clipsOnly: boolean;
  /** Whether the resident has gone through its incidents yet. */
  reviewed: boolean;
}

/** Gives each source its own share of the time, so that no two run together. */
function scatter(sources: Source[], hours: number, random: Random): Disturbance[] {
  const shareSeconds = (hours * 3600) / sources.length;
  return sources.map((source, index) => {
    const pattern = PATTERNS[source];
    const seconds = Math.min(random.between(...pattern.seconds), shareSeconds / 2);
    return {
      source,
      firstRead: readsIn((index + random.between(0.05, 0.45)) * shareSeconds),
      levels: disturbanceLevels(source, seconds, random.between(...pattern.peakDb), random),
      markedByHand: false,
    };
  });
}

/** The sessions of the nights up to `endDay`'s morning, oldest first. All end before 08:00. */
export function* planSessions(
  { nights, incidentsPerNight, endDay }: { nights: number; incidentsPerNight: number; endDay: Day },
  random: Random,
): Generator<SessionPlan> {
  for (let daysAgo = nights; daysAgo >= 1; daysAgo--) {
    const day = shiftDay(endDay, -daysAgo);
    const session = (startHour: number, hours: number, disturbances: Disturbance[]) => ({
      day,
      startHour,
      reads: readsIn(Math.round(hours * 3600)),
      disturbances,
      calibrationOffsetDb: daysAgo > DAYS_AGO.calibrated ? 0 : LATEST_OFFSET_DB,
      endReason: 'stopped' as const,
      clipsOnly: true,
      reviewed: true,
    });

    if (daysAgo === DAYS_AGO.dog) {
      yield session(14.2, 2.6, scatter(Array(4).fill('dog'), 2.6, random));
    }
    if (daysAgo === 1) {
      yield {
        ...session(19.6, 0.1, scatter(['banging', 'voices'], 0.1, random)),
        clipsOnly: false,
      };
    }
    if (DAYS_AGO.away.includes(daysAgo)) {
      continue;
    }

    const isWeekend = wallDateOf(day).getDay() >= 5;
    const isInterrupted = daysAgo === DAYS_AGO.interrupted;
    const hours = isInterrupted ? 3.4 : random.between(7.2, 8.9);
    const count = incidentsPerNight * (isWeekend ? 1.5 : 0.8) * random.between(0.6, 1.4);
    const sources = Array.from({ length: daysAgo === DAYS_AGO.quiet ? 0 : Math.round(count) }, () =>
      random.pick(isWeekend ? WEEKEND : WEEKNIGHT),
    );
    if (daysAgo === 1) {
      sources.unshift('music', 'voices');
    }
    const disturbances = scatter(sources, hours * random.between(0.45, 0.7), random);
    if (daysAgo === DAYS_AGO.marked) {
      disturbances.push({
        source: 'music',
        firstRead: readsIn(hours * 0.72 * 3600),
        levels: disturbanceLevels('music', 90, 51, random),
        markedByHand: true,
      });
    }
    yield {
      ...session(random.between(21.2, 22.6), hours, disturbances),
      endReason: isInterrupted ? 'call' : 'stopped',
      reviewed: daysAgo > 1,
    };
  }
}
