import { isMeasured } from '../../domain/diary/incidents';
import { groupedBy } from '../../domain/lists/grouping';
import { monitoredPeriodsOf } from '../../domain/sessions/timeline';
import { formatDuration } from '../../domain/text/format';
import { DAY_MS, dayOf, shiftDay } from '../../domain/time/timestamps';
import type { Evidence } from '../../types';
import { type Block, heading, keptWithNext, paragraph } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { NOTHING, table } from '../paper/table';
import { totalsOf } from '../summary';
import { timeBySlot } from './coverage';

function monitoredDays({ incidents, quietHours, range, sessions }: Evidence) {
  const byDay = groupedBy(incidents.filter(isMeasured), incident => dayOf(incident.startedAt));
  const monitored = new Map(
    Array.from(timeBySlot(sessions.flatMap(monitoredPeriodsOf), range, DAY_MS), ([index, ms]) => [
      shiftDay(range.from, index),
      ms,
    ]),
  );
  // The stored length of a session that still records can lag behind its newest incident.
  return Array.from(new Set([...monitored.keys(), ...byDay.keys()]))
    .sort()
    .map(day => {
      const own = byDay.get(day);
      return {
        day,
        monitoredMs: monitored.get(day) ?? 0,
        count: own?.length ?? 0,
        totals: own && totalsOf(own, quietHours),
      };
    });
}

type MonitoredDay = ReturnType<typeof monitoredDays>[number];

const figure = (name: string, valueOf: (day: MonitoredDay) => string | undefined) => ({
  heading: name,
  relativeWidth: 1,
  alignRight: true,
  cell: (day: MonitoredDay) => valueOf(day) ?? NOTHING,
});

export function dailyTotals(evidence: Evidence, { locale, width }: Sheet): Block[] {
  const { report: words, table: tableWords } = locale.words;
  const columns = [
    {
      heading: tableWords.date,
      relativeWidth: 1,
      cell: ({ day }: MonitoredDay) => `${locale.weekday(day)} ${locale.tableDate(day)}`,
    },
    figure(words.monitored, ({ monitoredMs }) => formatDuration(monitoredMs)),
    figure(words.incidents, ({ count }) => locale.whole(count)),
    figure(words.total, ({ totals }) => totals && formatDuration(totals.totalMs)),
    figure(words.loudTime, ({ totals }) => totals && formatDuration(totals.loudMs)),
    figure(tableWords.quiet, ({ totals }) => totals && formatDuration(totals.quietMs)),
    figure(
      words.loudest,
      ({ totals }) => totals && locale.level(totals.loudest.peakDb, evidence.weighting),
    ),
  ];
  return [
    heading(words.daily),
    keptWithNext(paragraph(words.dailyHelp, FONTS.body, width, { gap: 3 })),
    table(columns, monitoredDays(evidence), width),
  ];
}
