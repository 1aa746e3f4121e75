import type { Session } from '../../types';
import { periodOf } from '../sessions/timeline';
import { epochMsOf, HOUR_MS } from '../time/timestamps';

/** The sessions of a night that was interrupted and went on. Takes and gives them oldest first. */
export function sessionsInARow<Each extends Session>(sessions: Each[], id: string) {
  const follows = (at: number) =>
    at > 0 &&
    at < sessions.length &&
    epochMsOf(sessions[at].startedAt) - epochMsOf(periodOf(sessions[at - 1]).endedAt) < HOUR_MS;
  let first = sessions.findIndex(session => session.id === id);
  let end = first + 1;
  while (follows(first)) {
    first -= 1;
  }
  while (follows(end)) {
    end += 1;
  }
  return sessions.slice(first, end);
}
