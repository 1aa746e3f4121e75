import { buildingHoursOf, windowsOutside } from '../domain/hours/buildingHours';
import type { Evidence, QuietWindow, Session } from '../types';
import { fill } from './language/fill';
import type { Locale } from './language/locale';
import { quietHoursText } from './language/quietHoursText';

/** The sessions in which the chosen incidents were measured. */
export function sessionsUsed({ incidents, sessions }: Evidence) {
  const ids = new Set(incidents.map(incident => incident.sessionId));
  return sessions.filter(session => ids.has(session.id));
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

const keyOf = (windows: QuietWindow[]) =>
  windows
    .map(({ weekday, start, end }) => weekday + start + end)
    .sort()
    .join();

/** Names the quiet hours that a document's figures go by. */
export function quietHoursSentence({ quietHours, profile }: Evidence, locale: Locale) {
  const { hours: words } = locale.words;
  const building = buildingHoursOf(profile);
  const hours =
    building && keyOf(windowsOutside(building)) === keyOf(quietHours)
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
