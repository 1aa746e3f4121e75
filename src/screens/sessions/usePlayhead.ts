import { useMemo, useState } from 'react';
import { closeUpAround } from '../../domain/audio/listening';
import { clamp } from '../../domain/numbers/clamp';
import { useRuntime } from '../../hooks';
import type { Session, Span } from '../../types';
import { usePlayer } from '../playback/usePlayer';

/** With less than this left to hear, a move takes the close-up along. */
const MIN_AHEAD_MS = 20_000;

/** A playhead that can be put anywhere in a session. What plays is the close-up around it. */
export function usePlayhead({ id: sessionId, durationMs }: Session) {
  const { playback } = useRuntime();
  const [chosen, setChosen] = useState<{ closeUp: Span; ms: number } | null>(null);
  const [draggedMs, dragTo] = useState<number | null>(null);
  const closeUp = useMemo(
    () => chosen?.closeUp ?? closeUpAround(0, durationMs),
    [chosen, durationMs],
  );
  const parts = useMemo(() => [{ sessionId, ...closeUp }], [sessionId, closeUp]);
  const { playing, isCued, sessionMs, loudness } = usePlayer(parts);
  const restingMs = isCued ? sessionMs : chosen?.ms;

  function go(wantedMs: number, plays: boolean) {
    const ms = clamp(wantedMs, 0, durationMs);
    const stays = ms >= closeUp.startMs && ms <= closeUp.endMs - MIN_AHEAD_MS;
    const span = stays ? closeUp : closeUpAround(ms, durationMs);
    const start = plays && ms < durationMs ? playback.play : playback.cue;
    setChosen({ closeUp: span, ms });
    start([{ sessionId, ...span }], ms - span.startMs);
  }

  return {
    closeUp,
    parts,
    loudness,
    /** Undefined until the resident has chosen a moment. */
    atMs: draggedMs ?? restingMs,
    hasBegun: chosen !== null,
    dragTo,
    listenAt: (ms: number) => go(ms, true),
    moveTo: (ms: number) => go(ms, playing),
    /** From the close-up's end, it goes on into the next minutes. */
    play: () => go(restingMs && restingMs < durationMs ? restingMs : closeUp.startMs, true),
  };
}

export type Playhead = ReturnType<typeof usePlayhead>;
