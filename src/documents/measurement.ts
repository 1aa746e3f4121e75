import { clipPartOf } from '../domain/audio/clips';
import { WAV_HEADER_BYTES } from '../domain/audio/wav';
import { DISTURBANCE_GAP_MS } from '../domain/diary/disturbances';
import { isMeasured } from '../domain/diary/incidents';
import { buildingHoursOf, followsBuildingHours } from '../domain/hours/buildingHours';
import { MINUTE_MS } from '../domain/time/timestamps';
import type { Evidence, Incident, Session } from '../types';
import { fill } from './language/fill';
import type { Locale } from './language/locale';
import { quietHoursText } from './language/quietHoursText';

/** The sessions in which the chosen incidents were measured. */
export function sessionsUsed({ incidents, sessions }: Evidence) {
  const ids = new Set(incidents.map(incident => incident.sessionId));
  return sessions.filter(session => ids.has(session.id));
}

/** The disturbances of which a recording could be made. A full disk can cut a clip before its noise. */
export function disturbancesWithAudio({ disturbances, sessions }: Evidence) {
  const withFile = new Set(
    sessions.filter(({ audioBytes }) => audioBytes > WAV_HEADER_BYTES).map(({ id }) => id),
  );
  const hasClip = (incident: Incident) =>
    isMeasured(incident) &&
    withFile.has(incident.sessionId) &&
    clipPartOf(incident).endMs > incident.startMs;
  return disturbances.filter(({ incidents }) => incidents.some(hasClip));
}

/** The reference-only disclaimer, with every calibration offset used. */
export function disclaimerOf(sessions: Session[], { words, difference, list, plural }: Locale) {
  const { measured, offsets: used, unmeasured } = words.disclaimer;
  const offsets = Array.from(
    new Set(sessions.map(session => session.calibrationOffsetDb)),
    difference,
  );
  return offsets.length > 0
    ? `${measured} ${plural(used, offsets.length, { offsets: list(offsets) })}`
    : unmeasured;
}

/** What one disturbance is, and what the diary's "heard in" means. */
export const disturbanceRule = ({ words: { method } }: Locale) =>
  `${fill(method.disturbance, { gap: String(DISTURBANCE_GAP_MS / MINUTE_MS) })} ${method.heardIn}`;

/** Names the quiet hours that a document's figures go by. */
export function quietHoursSentence({ quietHours, profile }: Evidence, locale: Locale) {
  const { hours: words } = locale.words;
  const building = buildingHoursOf(profile);
  const hours =
    building && followsBuildingHours(quietHours, profile)
      ? fill(words.outsideBuilding, { hours: quietHoursText(building.permitted, locale) })
      : quietHoursText(quietHours, locale);
  return fill(words.asSet, { hours });
}

/** Empty unless the resident left some of the period's incidents out. */
export const selectionRemark = ({ incidents, incidentsInRange }: Evidence, locale: Locale) =>
  incidents.length < incidentsInRange
    ? fill(locale.words.selection, {
        n: locale.whole(incidents.length),
        total: locale.whole(incidentsInRange),
      })
    : '';
