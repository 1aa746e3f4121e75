import { uniformHours } from '../../domain/hours/quietHours';
import type { Evidence, Incident } from '../../types';
import { durationText } from '../language/durationText';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { hoursText } from '../language/quietHoursText';
import { type Summary, summaryOf } from '../summary';

export const sentences = (parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' ');

/** The kinds of noise that the resident named, the commonest first. "Other" says nothing. */
export function kindsOf(incidents: Incident[], { words, list }: Locale) {
  const counts = new Map<string, number>();
  for (const { noiseType } of incidents) {
    if (noiseType && noiseType !== 'other') {
      const name = words.letter.kindNames[noiseType];
      counts.set(name, (counts.get(name) ?? 0) + 1);
    }
  }
  const ranked = Array.from(counts).sort(([, a], [, b]) => b - a);
  return list(ranked.map(([name]) => name));
}

/** An entry marked by hand shows that there was noise, but not when it began or how long it lasted. */
function extentSentence(summary: Summary, hours: string, locale: Locale) {
  const { letter: words } = locale.words;
  const { byHand, count, days, loudest, totalMs } = summary;
  const total = durationText(totalMs, locale);
  if (count === 1) {
    return fill(byHand > 0 ? words.singleByHand : words.single, {
      time: locale.time(loudest.startedAt),
      total,
      hours: loudest.inQuietHours ? hours : '',
    });
  }
  return byHand === count
    ? locale.plural(words.extentByHand, days, { total })
    : sentences([
        locale.plural(words.extent, days, { total }),
        byHand > 0 && locale.plural(words.someByHand, byHand),
      ]);
}

/** Leaves the loud time out where it rounds to the total. */
function pausesSentence({ loudMs, totalMs }: Summary, locale: Locale) {
  const loud = durationText(loudMs, locale);
  return fill(locale.words.letter.pauses, {
    loud: loud === durationText(totalMs, locale) ? '' : loud,
  });
}

function quietSentence(summary: Summary, hours: string, locale: Locale) {
  const { words, plural } = locale;
  const { count, beganInQuietHours, quietMs } = summary;
  if (beganInQuietHours === 0) {
    const time = durationText(quietMs, locale);
    return quietMs > 0 && fill(words.letter.ranIntoQuiet, { hours, time });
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
  const uniform = uniformHours(evidence.quietHours);
  const hours = uniform ? hoursText(uniform, locale) : words.seeEnclosure;
  const kinds = kindsOf(evidence.incidents, locale);

  return sentences([
    extentSentence(summary, hours, locale),
    summary.isIntermittent && pausesSentence(summary, locale),
    quietSentence(summary, hours, locale),
    kinds && fill(words.kinds, { kinds }),
    fill(words.loudest, {
      peak: locale.level(loudest.peakDb, evidence.weighting),
      date: summary.count === 1 ? '' : locale.date(loudest.startedAt),
      time: locale.time(loudest.startedAt),
      background: backgroundDb === null ? '' : locale.level(backgroundDb, evidence.weighting),
    }),
  ]);
}
