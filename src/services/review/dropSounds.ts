import type { Core } from '../core';

/** Without its audio a session cannot be reviewed. Its incidents and known sounds stay. */
export function dropSounds({ database }: Core, sessionId: string) {
  database.soundNotes.removeAll(sessionId);
  database.reviews.remove(sessionId);
}
