import { useEffect, useEffectEvent, useState } from 'react';
import type { Loudness } from '../../domain/audio/gain';
import { type AudioPart, keyOfParts } from '../../domain/audio/parts';
import { useRuntime } from '../../hooks';

/** How the parts will sound. Undefined until that is known, and null when their audio is gone. */
export function useLoudness(parts: AudioPart[]) {
  const { playback } = useRuntime();
  const key = keyOfParts(parts);
  const [known, setKnown] = useState<Loudness | null>();
  const measure = useEffectEvent(() => playback.loudnessOf(parts).catch(() => null));

  useEffect(() => {
    let isWanted = true;
    measure().then(loudness => isWanted && setKnown(loudness));
    return () => {
      isWanted = false;
    };
  }, [key]);

  return known;
}
