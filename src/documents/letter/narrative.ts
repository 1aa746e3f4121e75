import { formatDuration } from '../../domain/format';
import { uniformHours } from '../../domain/quietHours';
import type { Evidence, Incident, QuietWindow } from '../../types';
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

function quietSentence(summary: Summary, windows: QuietWindow[], locale: Locale) {
  const { count, beganInQuietHours, quietMs } = summary;
  const { letter: words } = locale.words;
  const uniform = uniformHours(windows);
  const hours = uniform ? hoursText(uniform, locale) : words.seeEnclosure;
  if (beganInQuietHours === 0) {
    return quietMs > 0 && fill(words.ranIntoQuiet, { hours, time: formatDuration(quietMs) });
  }
  if (beganInQuietHours === count) {
    return fill(count === 1 ? words.single.quiet : words.allQuiet, { hours });
  }
  return locale.plural(words.quiet, beganInQuietHours, { hours });
}

/** The chosen incidents in a few sentences. */
export function narrativeOf(evidence: Evidence, locale: Locale) {
  const { letter: words } = locale.words;
  const summary = summaryOf(evidence);
  const { loudest, backgroundDb } = summary;
  const total = formatDuration(summary.totalMs);
  const kinds = kindsOf(evidence.incidents, locale);

  return sentences([
    summary.count === 1
      ? fill(words.single.extent, { total })
      : locale.plural(words.extent, summary.days, { total }),
    summary.isIntermittent && fill(words.pauses, { loud: formatDuration(summary.loudMs) }),
    quietSentence(summary, evidence.quietHours, locale),
    kinds && fill(words.kinds, { kinds }),
    fill(words.loudest, {
      peak: locale.level(loudest.peakDb, evidence.weighting),
      date: locale.date(loudest.startedAt),
      time: locale.time(loudest.startedAt),
      background: backgroundDb === null ? '' : locale.level(backgroundDb, evidence.weighting),
    }),
  ]);
}
