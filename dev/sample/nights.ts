import { shiftDay, wallDateOf } from '../../src/domain/time/timestamps';
import type { Day, EndReason } from '../../src/types';
import { incidentLevels, PATTERNS, readsIn, type Source } from './levels';
import type { Random } from './random';
import type { Timbre } from './sounds';

export const LATEST_OFFSET_DB = 1.5;

/** The days that differ from the rest, counted back from the last morning. */
const DAYS_AGO = { away: [12, 13, 14], quiet: 6, interrupted: 9, calibrated: 36, dog: 3 };
const WEEKNIGHT: Source[] = ['footsteps', 'footsteps', 'banging', 'banging', 'voices', 'music'];
const WEEKEND: Source[] = ['music', 'music', 'music', 'voices', 'banging'];
const USUAL_BOUT = 9;

export interface Noise {
  timbre: Timbre;
  firstRead: number;
  /** 0 in its pauses. */
  levels: number[];
}

export interface SessionPlan {
  day: Day;
  startHour: number;
  reads: number;
  /** In order. */
  noises: Noise[];
  calibrationOffsetDb: number;
  endReason: EndReason;
}

/** Incidents that follow one another within minutes. */
export function boutOf(
  source: Source,
  startSecond: number,
  times: number,
  random: Random,
): Noise[] {
  const { seconds, peakDb } = PATTERNS[source];
  let second = startSecond;
  return Array.from({ length: times }, () => {
    const firstRead = readsIn(second);
    second += source === 'dog' ? random.between(30, 80) : random.between(45, 330);
    const levels = incidentLevels(
      source,
      random.between(...seconds),
      random.between(...peakDb),
      random,
    );
    return { timbre: source, firstRead, levels };
  });
}

/** The sessions before the last night, oldest first. */
export function* planSessions(
  { nights, incidentsPerNight, endDay }: { nights: number; incidentsPerNight: number; endDay: Day },
  random: Random,
): Generator<SessionPlan> {
  for (let daysAgo = nights; daysAgo > 1; daysAgo--) {
    const day = shiftDay(endDay, -daysAgo);
    const weekday = wallDateOf(day).getDay();
    const session = (startHour: number, hours: number, noises: Noise[]): SessionPlan => {
      const reads = readsIn(Math.round(hours * 3600));
      return {
        day,
        startHour,
        reads,
        noises: noises
          .filter(({ firstRead }) => firstRead < reads - readsIn(60))
          .sort((a, b) => a.firstRead - b.firstRead),
        calibrationOffsetDb: daysAgo > DAYS_AGO.calibrated ? 0 : LATEST_OFFSET_DB,
        endReason: daysAgo === DAYS_AGO.interrupted ? 'killed' : 'stopped',
      };
    };

    if (daysAgo === DAYS_AGO.dog) {
      yield session(14.2, 2.6, boutOf('dog', 1500, 28, random));
    }
    if (DAYS_AGO.away.includes(daysAgo) || (weekday === 1 && daysAgo > 7)) {
      continue;
    }
    const isWeekend = weekday >= 5;
    // It has grown worse since the resident complained.
    const wanted =
      incidentsPerNight * (isWeekend ? 1.5 : 0.8) * random.between(0.4, 1.6) +
      (daysAgo <= 7 ? USUAL_BOUT : 0);
    const count = daysAgo === DAYS_AGO.quiet ? 0 : Math.round(wanted / USUAL_BOUT);
    const bouts = Array.from({ length: count }, (_, index) =>
      boutOf(
        random.pick(isWeekend ? WEEKEND : WEEKNIGHT),
        (1.2 * index + random.between(0.5, 2)) * 3600,
        random.whole(1, 2 * USUAL_BOUT - 1),
        random,
      ),
    );
    const hours = daysAgo === DAYS_AGO.interrupted ? 3.4 : random.between(7.2, 8.6);
    yield session(random.between(22, 23), hours, bouts.flat());
  }
}
