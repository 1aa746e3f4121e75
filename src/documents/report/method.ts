import { cutToRange } from '../../domain/diary/coverage';
import { DISTURBANCE_GAP_MS } from '../../domain/diary/disturbances';
import { coveredMsOf, type DiaryFigures, NIGHT_HOURS } from '../../domain/diary/figures';
import { shortDuration } from '../../domain/diary/timeText';
import { monitoredPeriodsOf } from '../../domain/sessions/timeline';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
import { MINUTE_MS } from '../../domain/time/timestamps';
import type { Incident, ReportEvidence } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { endsOf } from '../language/quietHoursText';
import { quietHoursSentence, sessionsUsed } from '../measurement';
import { type Block, facts, heading, keptWithNext } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { inline, joinedBy, sentences } from '../paper/text';
import { MAX_GRAPHED_SESSIONS } from './graphedSessions';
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
  const [total, withoutPauses] = [figures.totalMs, figures.incidentsMs].map(shortDuration);
  const unchosenCount = incidentsInRange - incidents.length;
  return [
    [labels.found, tally(incidents, ({ origin }) => origin, words.origins, locale)],
    [labels.named, figures.loudest ? tally(incidents, namerOf, words.namers, locale) : ''],
    [
      labels.leftOut,
      sentences([
        setAsideCount > 0 && fill(words.setAside, { n: locale.whole(setAsideCount) }),
        unchosenCount > 0 && fill(words.unchosen, { n: locale.whole(unchosenCount) }),
      ]) || words.noneSetAside,
    ],
    [
      labels.counting,
      sentences([
        figures.loudest && fill(words.disturbance, { gap: String(DISTURBANCE_GAP_MS / MINUTE_MS) }),
        words.totals,
        withoutPauses !== total && fill(words.withoutPauses, { time: withoutPauses }),
        figures.unit === 'night' && fill(words.night, endsOf(NIGHT_HOURS, locale)),
      ]),
    ],
    [labels.account, words.account],
    [labels.times, sentences([words.localTimes, quietHoursSentence(evidence, locale)])],
  ];
}

function measurementFacts(evidence: ReportEvidence, figures: DiaryFigures, locale: Locale): Fact[] {
  const { sessions, range, profile, deviceModel } = evidence;
  const { labels, ...words } = locale.words.method;
  const monitored = sessions
    .flatMap(monitoredPeriodsOf)
    .flatMap(each => cutToRange(each, range) ?? []);
  const time = shortDuration(coveredMsOf(monitored));
  return [
    [
      labels.levels,
      sentences([
        words.levels,
        figures.backgroundDb !== null && words.background,
        sessionsUsed(evidence).length > MAX_GRAPHED_SESSIONS && words.worstGraphed,
      ]),
    ],
    [
      labels.monitored,
      sentences([locale.plural(words.monitored, sessions.length, { time }), words.unmonitored]),
    ],
    [labels.place, inline(profile.phonePlace)],
    [labels.device, deviceModel],
  ];
}

/** How each figure came about, so that a reader can weigh it. */
export function method(evidence: ReportEvidence, figures: DiaryFigures, sheet: Sheet): Block[] {
  const { appVersion, madeAt, sessions } = evidence;
  const { locale, width } = sheet;
  const { method: words, settings } = locale.words;
  const utcOffset = madeAt.slice(-'+00:00'.length);
  const wasMeasured = sessions.length > 0;
  return [
    heading(words.heading),
    ...facts(
      [
        ...diaryFacts(evidence, figures, locale),
        ...(wasMeasured ? measurementFacts(evidence, figures, locale) : []),
        [words.labels.software, `Earwitness ${appVersion}`],
        [words.labels.made, `${locale.date(madeAt)}, ${locale.time(madeAt)} (UTC${utcOffset})`],
      ],
      width,
    ),
    ...(wasMeasured
      ? [heading(settings.heading), keptWithNext(settingsTable(sessions, sheet))]
      : []),
  ];
}
