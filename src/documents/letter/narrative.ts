import { formatDuration } from '../../domain/format';
import { uniformHours } from '../../domain/quietHours';
import type { Evidence, Incident } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { hoursText } from '../language/quietHoursText';
import { type Summary, summaryOf } from '../summary';

export const sentences = (parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' ');

/** The kinds of noise that the resident named, the commonest first. "Other" says nothing. */
export function kindsOf(incidents: Incident[], { words, list }: Locale) {
  const counts = new Map<string, number>();
  for (const { noiseType } of incidents) {
    if (noiseType !== 'other') {
      const name = words.letter.kindNames[noiseType];
      counts.set(name, (counts.get(name) ?? 0) + 1);
    }
  }
  const ranked = Array.from(counts).sort(([, a], [, b]) => b - a);
  return list(ranked.map(([name]) => name));
}

function quietSentence(summary: Summary, hours: string, { words, plural }: Locale) {
  const { count, beganInQuietHours, quietMs } = summary;
  if (beganInQuietHours === 0) {
    return quietMs > 0 && fill(words.letter.ranIntoQuiet, { hours, time: formatDuration(quietMs) });
  }
  return beganInQuietHours < count
    ? plural(words.letter.quiet, beganInQuietHours, { hours })
    : count > 1 && fill(words.letter.allQuiet, { hours });
}

/** The chosen incidents in a few sentences. A single one has its time and quiet hours in the first. */
export function narrativeOf(evidence: Evidence, locale: Locale) {
  const { letter: words } = locale.words;
  const summary = summaryOf(evidence);
  const { loudest, backgroundDb } = summary;
  const isSingle = summary.count === 1;
  const uniform = uniformHours(evidence.quietHours);
  const hours = uniform ? hoursText(uniform, locale) : words.seeEnclosure;
  const time = locale.time(loudest.startedAt);
  const total = formatDuration(summary.totalMs);
  const kinds = kindsOf(evidence.incidents, locale);

  return sentences([
    isSingle
      ? fill(words.single, { time, total, hours: loudest.inQuietHours ? hours : '' })
      : locale.plural(words.extent, summary.days, { total }),
    summary.isIntermittent && fill(words.pauses, { loud: formatDuration(summary.loudMs) }),
    quietSentence(summary, hours, locale),
    kinds && fill(words.kinds, { kinds }),
    fill(words.loudest, {
      peak: locale.level(loudest.peakDb, evidence.weighting),
      date: isSingle ? '' : locale.date(loudest.startedAt),
      time,
      background: backgroundDb === null ? '' : locale.level(backgroundDb, evidence.weighting),
    }),
  ]);
}
