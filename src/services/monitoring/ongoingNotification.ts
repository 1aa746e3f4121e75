import { countOf, formatLevel, formatMinutes } from '../../domain/text/format';
import { epochMsOf } from '../../domain/time/timestamps';
import type { Session } from '../../types';
import type { Core } from '../core';
import { createQueue } from '../queue';

export function createOngoingNotification(
  { device: { notifier }, stores }: Core,
  session: Session,
) {
  const inTurn = createQueue();
  const withLocation = stores.shell.getState().granted.location;
  let cleared = false;

  const show = () =>
    inTurn(async () => {
      // An update after the end would start the foreground service again.
      if (cleared) {
        return;
      }
      const { elapsedMs, incidentCount } = stores.monitoring.getState();
      const { read } = stores.live.getState();
      const level = read ? formatLevel(read.db, session.weighting) : 'Listening';
      await notifier.showOngoing({
        title: 'Monitoring noise',
        body: `${formatMinutes(elapsedMs)} · ${level} · ${countOf(incidentCount, 'incident')}`,
        startedAtMs: epochMsOf(session.startedAt),
        withLocation,
      });
    });

  return {
    show,
    /** A failed update never ends a session. */
    update: () => show().catch(() => {}),
    clear() {
      cleared = true;
      return inTurn(() => notifier.clearOngoing()).catch(() => {});
    },
  };
}
