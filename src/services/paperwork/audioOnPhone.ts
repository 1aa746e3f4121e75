import type { Evidence } from '../../types';
import type { Core } from '../core';

/** A session's row can outlive its file, and a document may offer only the audio that is there. */
export async function withAudioOnPhone(
  { device: { files } }: Pick<Core, 'device'>,
  evidence: Evidence,
): Promise<Evidence> {
  const sessions = await Promise.all(
    evidence.sessions.map(async session => ({
      ...session,
      audioBytes: (await files.size(session.audioUri)) ?? 0,
    })),
  );
  return { ...evidence, sessions };
}
