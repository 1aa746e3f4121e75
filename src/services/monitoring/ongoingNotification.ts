import { pauseMessage } from '../../domain/sessions/notices';
import { countOf, formatLevel, formatMinutes } from '../../domain/text/format';
import { MINUTE_MS } from '../../domain/time/timestamps';
import type { Core } from '../core';
import { createQueue } from '../work/queue';
import { dismissNotice, warn } from './notices';

const LEVEL_CHANGE_DB = 6;
/** A resident who has just started looks to see that it works. */
const WATCHED_MS = 10 * MINUTE_MS;
const STEADY_UPDATE_MS = 5 * MINUTE_MS;

/** Holds the foreground service. Each post costs Android three PendingIntents, so posts are few. */
export function createOngoingNotification(core: Core) {
  const { notifier, clock } = core.device;
  const { monitoring, live, shell, settings } = core.stores;
  const inTurn = createQueue();
  const withLocation = shell.getState().granted.location && settings.getState().locationEnabled;
  let posted = present();
  let cleared = false;
  let stopRetrying = () => {};

  function present() {
    return { ...monitoring.getState(), db: live.getState().read?.db ?? null };
  }

  function messageOf({ session, pause, elapsedMs, incidentCount, db }: typeof posted) {
    if (pause) {
      return { ...pauseMessage(pause), startedAtMs: null };
    }
    const level = session && db !== null ? formatLevel(db, session.weighting) : 'Listening';
    return {
      title: 'Monitoring noise',
      body: `${formatMinutes(elapsedMs)} · ${level} · ${countOf(incidentCount, 'incident')}`,
      startedAtMs: clock.now() - elapsedMs,
    };
  }

  function isWorthPosting({ pause, elapsedMs, incidentCount, db }: typeof posted) {
    if (pause || posted.pause) {
      return pause?.isRefused !== posted.pause?.isRefused;
    }
    if (db === null || posted.db === null || incidentCount !== posted.incidentCount) {
      return true;
    }
    const hasMoved = Math.abs(db - posted.db) >= LEVEL_CHANGE_DB;
    return elapsedMs < WATCHED_MS
      ? hasMoved || elapsedMs % MINUTE_MS === 0
      : elapsedMs % (hasMoved ? MINUTE_MS : STEADY_UPDATE_MS) === 0;
  }

  function post() {
    const message = messageOf((posted = present()));
    return inTurn(async () => {
      // A post after the end would start the foreground service again.
      if (!cleared) {
        await notifier.showOngoing({ ...message, withLocation });
        dismissNotice(core, 'backgroundRefused');
      }
    });
  }

  /** A failed update never ends a session. */
  const tryToPost = () => post().catch(() => {});

  return {
    start: () =>
      post().catch(() => {
        warn(core, 'backgroundRefused', null);
        stopRetrying = shell.onForeground(tryToPost);
      }),

    update() {
      if (isWorthPosting(present())) {
        tryToPost();
      }
    },

    clear() {
      cleared = true;
      stopRetrying();
      dismissNotice(core, 'backgroundRefused');
      return inTurn(() => notifier.clearOngoing()).catch(() => {});
    },
  };
}
