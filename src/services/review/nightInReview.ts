import type { Database } from '../../database';
import { sessionsInARow } from '../../domain/review/sessionsInARow';
import { dayOf, shiftDay } from '../../domain/time/timestamps';

/** A session with those that came just before and after it, oldest first, and how far each review is. */
export function nightInReview(database: Database, sessionId: string) {
  const session = database.sessions.find(sessionId);
  if (!session || session.state === 'recording') {
    return [];
  }
  const day = dayOf(session.startedAt);
  const around = database.sessions
    .touching({ from: shiftDay(day, -1), to: shiftDay(day, 1) })
    .filter(({ state }) => state !== 'recording');
  return sessionsInARow(around, sessionId).map(each => ({
    ...each,
    review: database.reviews.stateOf(each.id),
  }));
}

export type SessionInReview = ReturnType<typeof nightInReview>[number];
