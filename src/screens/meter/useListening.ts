import { useEffect, useRef, useState } from 'react';
import { READ_MS } from '../../domain/audio/pcm';
import { useRuntime } from '../../hooks';
import type { LiveRead } from '../../store/live';

/** Gathers the live meter's reads for a while. Leaving the screen cancels it. */
export function useListening(lengthMs: number) {
  const { live } = useRuntime().stores;
  const [heardMs, setHeardMs] = useState<number | null>(null);
  const unsubscribe = useRef<() => void>(undefined);

  useEffect(() => () => unsubscribe.current?.(), []);

  function cancel() {
    unsubscribe.current?.();
    setHeardMs(null);
  }

  return {
    cancel,
    /** Null when it is not listening. */
    progress:
      heardMs === null
        ? null
        : { fraction: heardMs / lengthMs, secondsLeft: Math.ceil((lengthMs - heardMs) / 1000) },

    /** `onDone` gets null when the microphone closed first. */
    start(onDone: (reads: LiveRead[] | null) => void) {
      const reads: LiveRead[] = [];
      cancel();
      setHeardMs(0);
      unsubscribe.current = live.subscribe(({ read }, previous) => {
        if (read && read !== previous.read) {
          setHeardMs(reads.push(read) * READ_MS);
        }
        if (!read || reads.length * READ_MS === lengthMs) {
          cancel();
          onDone(read && reads);
        }
      });
    },
  };
}

export type Listening = ReturnType<typeof useListening>;
