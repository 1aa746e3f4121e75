import type { Database } from '../../database';
import type { IncidentFilter } from '../../database/incidentFilter';
import { disturbancesOf, isWithinGap, rowsOf } from '../../domain/diary/disturbances';
import { dayOf, epochMsOf } from '../../domain/time/timestamps';
import type { Day, Disturbance, Incident, Period } from '../../types';

/** A page is whole days, until they hold this many incidents. */
const PAGE_INCIDENTS = 100;

interface DiaryDay {
  day: Day;
  /** Those that began on it, whole. */
  disturbances: Disturbance[];
  rows: Disturbance[];
}

/** Newest first. */
type Days = ReturnType<Database['incidents']['days']>;

const mayJoin = (earlier: Period, [next]: Incident[]) =>
  isWithinGap(epochMsOf(earlier.endedAt), epochMsOf(next.startedAt));

/**
 * Reads disturbances day by day, cut neither by midnight nor by a page. It remembers each day, so
 * after a change it reads again only the days that changed.
 */
export function createDiaryReader(database: Database, filter: IncidentFilter) {
  const readDays = new Map<Day, { version: string; incidents: Incident[] }>();
  const joinedDays = new Map<Day, { reach: number; versions: string; diaryDay: DiaryDay }>();

  function incidentsOn({ day, version }: Days[number]) {
    if (readDays.get(day)?.version !== version) {
      readDays.set(day, { version, incidents: database.incidents.all({ ...filter, day }) });
    }
    return readDays.get(day)!.incidents;
  }

  function diaryDayAt(days: Days, index: number): DiaryDay {
    const { day } = days[index];
    // A day depends on the one before it, and on as many later ones as its noise may reach.
    const versionsFor = (reach: number) =>
      JSON.stringify(days.slice(Math.max(0, index - reach), index + 2));
    const known = joinedDays.get(day);
    if (known && known.versions === versionsFor(known.reach)) {
      return known.diaryDay;
    }

    const own = incidentsOn(days[index]);
    const before = days[index + 1] ? incidentsOn(days[index + 1]) : [];
    let incidents = before.filter(incident => mayJoin(incident, own)).concat(own);
    for (let reach = 1; ; reach++) {
      const disturbances = disturbancesOf(incidents).filter(each => dayOf(each.startedAt) === day);
      const after = days[index - reach] && incidentsOn(days[index - reach]);
      if (!after || !disturbances.some(each => mayJoin(each, after))) {
        const diaryDay = { day, disturbances, rows: rowsOf(disturbances) };
        joinedDays.set(day, { reach, versions: versionsFor(reach), diaryDay });
        return diaryDay;
      }
      incidents = incidents.concat(after);
    }
  }

  return {
    /** Newest first. */
    pages(pageCount: number) {
      const days = database.incidents.days(filter);
      const diaryDays: DiaryDay[] = [];
      let [pagesLeft, room] = [pageCount, PAGE_INCIDENTS];
      while (pagesLeft > 0 && diaryDays.length < days.length) {
        const diaryDay = diaryDayAt(days, diaryDays.length);
        diaryDays.push(diaryDay);
        room -= diaryDay.disturbances.reduce((sum, each) => sum + each.incidents.length, 0);
        if (room <= 0) {
          [pagesLeft, room] = [pagesLeft - 1, PAGE_INCIDENTS];
        }
      }
      return { days: diaryDays, hasMore: diaryDays.length < days.length };
    },

    holding({ id, startedAt }: Incident) {
      const days = database.incidents.days(filter);
      const ownIndex = days.findIndex(({ day }) => day === dayOf(startedAt));
      // After a change of time zone, its disturbance may have begun on the day after its own.
      for (let index = ownIndex > 0 ? ownIndex - 1 : ownIndex; days[index]; index++) {
        const found = diaryDayAt(days, index).disturbances.find(({ incidents }) =>
          incidents.some(incident => incident.id === id),
        );
        if (found) {
          return found;
        }
      }
    },
  };
}
