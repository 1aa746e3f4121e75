import { createSoundListener, type HeardRead } from '../../domain/sounds/listener';
import { createQuietLevel } from '../../domain/sounds/quiet';
import type { Session } from '../../types';
import type { Core } from '../core';

/** Stores a session's sounds as they are heard, so that a kill loses none. It never throws. */
export function createSoundLog(
  { database }: Pick<Core, 'database'>,
  { id: sessionId, thresholdDb }: Session,
) {
  const quiet = createQuietLevel(thresholdDb);
  let waitsForReview = false;

  const listener = createSoundListener(note => {
    try {
      quiet.add(note);
      const hasSounds = quiet.hasSounds();
      database.unannounced(() => {
        database.soundNotes.insert(sessionId, note);
        if (hasSounds !== waitsForReview) {
          database.reviews[hasSounds ? 'insert' : 'remove'](sessionId);
        }
      });
      waitsForReview = hasSounds;
    } catch {
      // One sound is lost. A disk that is really full ends the session through its levels.
    }
  });

  const ignoringErrors =
    <Args extends [HeardRead] | []>(work: (...args: Args) => void) =>
    (...args: Args) => {
      try {
        work(...args);
      } catch {
        // The night's levels, incidents and audio matter more than its review.
      }
    };

  return { add: ignoringErrors(listener.push), finish: ignoringErrors(listener.finish) };
}
