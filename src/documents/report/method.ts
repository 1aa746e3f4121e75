import { cutToRange } from '../../domain/diary/coverage';
import { coveredMsOf, type DiaryFigures, NIGHT_HOURS } from '../../domain/diary/figures';
import { shortDuration } from '../../domain/diary/timeText';
import { monitoredPeriodsOf } from '../../domain/sessions/timeline';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
import type { Incident, ReportEvidence } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { endsOf } from '../language/quietHoursText';
import { disturbanceRule, quietHoursSentence } from '../measurement';
import { type Block, facts, heading, keptWithNext, unbrokenUpTo } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { inline, joinedBy, sentences } from '../paper/text';
import { settingsTable } from './settingsTable';

type Fact = [label: string, text: string];

/** A line for each kind of incident that there is, with how many are of that kind. */
function tally<Kind extends string>(
  incidents: Incident[],
  kindOf: (incident: Incident) => Kind,
  texts: Record<Kind, string>,
  { whole }: Locale,
) {
  const kinds = incidents.map(kindOf);
  return joinedBy(
    '\n',
    Object.entries<string>(texts).map(([kind, text]) => {
      const count = kinds.filter(each => each === kind).length;
      return count > 0 && fill(text, { n: whole(count), gap: String(DEFAULT_SETTINGS.endGapSec) });
    }),
  );
}

const namerOf = ({ noiseType, namedBy }: Incident) =>
  noiseType ? (namedBy ?? 'resident') : 'nobody';

function diaryFacts(evidence: ReportEvidence, figures: DiaryFigures, locale: Locale): Fact[] {
  const { incidents, incidentsInRange, setAsideCount } = evidence;
  const { labels, ...words } = locale.words.method;
  const [total, recorded] = [figures.totalMs, figures.recordedMs].map(shortDuration);
  const unchosenCount = incidentsInRange - incidents.length;
  return [
    [labels.found, tally(incidents, ({ origin }) => origin, words.origins, locale)],
    [labels.named, figures.loudest ? tally(incidents, namerOf, words.namers, locale) : ''],
    [
      labels.leftOut,
      sentences([
        setAsideCount > 0
          ? fill(words.setAside, { n: locale.whole(setAsideCount) })
          : words.noneSetAside,
        unchosenCount > 0 && fill(words.unchosen, { n: locale.whole(unchosenCount) }),
        words.deleted,
      ]),
    ],
    [
      labels.counting,
      joinedBy('\n', [
        figures.loudest && disturbanceRule(locale),
        sentences([
          words.totals,
          figures.loudest && recorded !== total && fill(words.withoutPauses, { time: recorded }),
        ]),
        figures.unit === 'night' && fill(words.night, endsOf(NIGHT_HOURS, locale)),
      ]),
    ],
    [labels.account, words.account],
    [labels.times, sentences([words.localTimes, quietHoursSentence(evidence, locale)])],
  ];
}

function measurementFacts(evidence: ReportEvidence, figures: DiaryFigures, locale: Locale): Fact[] {
  const { sessions, range, profile, weighting } = evidence;
  const { labels, ...words } = locale.words.method;
  const monitored = sessions
    .flatMap(monitoredPeriodsOf)
    .flatMap(each => cutToRange(each, range) ?? []);
  const time = shortDuration(coveredMsOf(monitored));
  return [
    [
      labels.levels,
      joinedBy('\n', [
        sentences([words.levels, weighting === 'flat' && words.unweighted]),
        figures.backgroundDb !== null && words.background,
      ]),
    ],
    [
      labels.monitored,
      sentences([locale.plural(words.monitored, sessions.length, { time }), words.unmonitored]),
    ],
    [labels.place, inline(profile.phonePlace)],
  ];
}

/** The device is the one that made the report: after a restore, another may have measured. */
function madeFact({ appVersion, deviceModel, madeAt }: ReportEvidence, locale: Locale): Fact {
  const { labels, made } = locale.words.method;
  const utcOffset = madeAt.slice(-'+00:00'.length);
  const moment = `${locale.date(madeAt)}, ${locale.time(madeAt)} (UTC${utcOffset})`;
  return [labels.made, fill(made, { moment, version: appVersion, device: deviceModel })];
}

/** How each figure came about, so that a reader can weigh it. */
export function method(evidence: ReportEvidence, figures: DiaryFigures, sheet: Sheet): Block[] {
  const { locale, width, height } = sheet;
  const { method: words, settings } = locale.words;
  const allFacts = [
    ...diaryFacts(evidence, figures, locale),
    ...(figures.loudest ? measurementFacts(evidence, figures, locale) : []),
    madeFact(evidence, locale),
  ];
  return [
    ...unbrokenUpTo(height, [heading(words.heading), ...facts(allFacts, width)]),
    ...(figures.loudest
      ? [heading(settings.heading), keptWithNext(settingsTable(evidence.sessions, sheet))]
      : []),
  ];
}
