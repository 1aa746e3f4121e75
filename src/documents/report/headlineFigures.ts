import { formatDuration } from '../../domain/text/format';
import { secondsOf } from '../../domain/time/timestamps';
import type { Evidence } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { type Block, ruledRow } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { countRemarks, summaryOf } from '../summary';
import { dayCountOf, monitoredMsOf, overrunMsOf } from './coverage';

const lines = (parts: (string | false)[]) => parts.filter(Boolean).join('\n');

function figuresOf(evidence: Evidence, locale: Locale) {
  const { quietHours, range, sessions, weighting } = evidence;
  const { difference, level, plural, whole } = locale;
  const { report: words } = locale.words;
  const { loudest, backgroundDb, ...summary } = summaryOf(evidence);
  const overrunMs = overrunMsOf(evidence);
  return [
    [
      {
        name: words.incidents,
        value: whole(summary.count),
        remark: lines(Object.values(countRemarks(evidence, locale))),
      },
      {
        name: words.days,
        value: whole(summary.days),
        remark: plural(words.ofDays, dayCountOf(range)),
      },
      {
        name: words.loudest,
        value: level(loudest.peakDb, weighting),
        remark:
          backgroundDb === null
            ? ''
            : fill(words.background, {
                background: level(backgroundDb, weighting),
                difference: difference(loudest.peakDb - backgroundDb),
              }),
      },
    ],
    [
      {
        name: words.total,
        value: formatDuration(summary.totalMs),
        remark: lines([
          summary.loudMs > 0 &&
            summary.loudMs < summary.totalMs &&
            fill(words.loudFor, { loud: formatDuration(summary.loudMs) }),
          secondsOf(overrunMs) > 0 && fill(words.overrun, { time: formatDuration(overrunMs) }),
        ]),
      },
      {
        name: words.quiet,
        value: formatDuration(summary.quietMs),
        remark:
          quietHours.length > 0
            ? plural(words.beganInQuiet, summary.beganInQuietHours)
            : words.noQuietHours,
      },
      {
        name: words.monitored,
        value: formatDuration(monitoredMsOf(evidence)),
        remark: plural(words.sessions, sessions.length),
      },
    ],
  ];
}

export const headlineFigures = (evidence: Evidence, { locale, width }: Sheet): Block[] =>
  figuresOf(evidence, locale).map(figures =>
    ruledRow(
      figures.map(({ name, value, remark }) => [
        [name, FONTS.cell],
        [value, FONTS.figure],
        [remark, FONTS.aside],
      ]),
      width,
    ),
  );
