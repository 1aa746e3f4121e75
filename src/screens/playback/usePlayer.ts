import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { type AudioPart, keyOfParts, placeInParts } from '../../domain/audio/parts';
import { totalLength } from '../../domain/time/spans';
import { useRuntime, useStore } from '../../hooks';

/**
 * Plays parts of sessions one after another. All who ask for the same parts share one player. It
 * renders ten times a second while it plays, and stops when its screen is left or its parts change.
 */
export function usePlayer(parts: AudioPart[]) {
  const { playback } = useRuntime();
  const key = useMemo(() => keyOfParts(parts), [parts]);
  const own = useStore('playback', state => (state.key === key ? state : null));
  const { playing = false, positionMs = 0, failed = false, loudness = null } = own ?? {};
  const lengthMs = totalLength(parts);

  useFocusEffect(useCallback(() => () => playback.forget(key), [playback, key]));

  return {
    ...placeInParts(parts, positionMs),
    playing,
    /** False until it is played, and again once its screen was left or other parts were played. */
    isCued: own !== null,
    positionMs,
    lengthMs,
    failed,
    /** Known once it has been played. */
    loudness,
    play: () => playback.play(parts, positionMs < lengthMs ? positionMs : 0),
    pause: playback.pause,
    seek: (ms: number) =>
      playing && ms < lengthMs ? playback.play(parts, ms) : playback.cue(parts, ms),
  };
}
