import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks';
import type { Session } from '../../types';

/** True until the session's file turns out to be gone. */
export function useHasAudio({ audioUri }: Session) {
  const { files } = useRuntime().device;
  const [missingUri, setMissingUri] = useState<string | null>(null);

  useEffect(() => {
    files.size(audioUri).then(
      size => size === null && setMissingUri(audioUri),
      () => setMissingUri(audioUri),
    );
  }, [files, audioUri]);

  return missingUri !== audioUri;
}
