import type { GroupSummary, Sound, Span } from '../../types';
import { evenSample, highest } from '../lists/picking';
import { centreOf } from '../sounds/cells';
import { squaredDistance } from '../sounds/vectors';
import { mergeSpans, totalLength } from '../time/spans';

const STRIP_PARTS = 96;
const EXAMPLES = 5;
/** Short, so that a neighbouring sound is not taken for the example. */
const EXAMPLE_MARGIN_MS = 500;
const STEADY_RUN_MS = 5000;

/** The most typical, the loudest and the least typical, then some from across the session. */
function examplesOf(sounds: Sound[], loudest: Sound, sessionMs: number) {
  const centre = centreOf(sounds);
  const clear = sounds.filter(sound => !sound.faint || sound === loudest);
  const rated = clear.map(sound => ({ sound, oddness: squaredDistance(sound.print, centre) }));
  const examples: Span[] = [];
  for (const { startMs, endMs } of [
    highest(rated, ({ oddness }) => -oddness).sound,
    loudest,
    highest(rated, ({ oddness }) => oddness).sound,
    ...evenSample(clear, 2),
    ...evenSample(clear, EXAMPLES),
  ]) {
    if (!examples.some(example => example.startMs <= startMs && endMs <= example.endMs)) {
      examples.push({
        startMs: Math.max(0, startMs - EXAMPLE_MARGIN_MS),
        endMs: Math.max(endMs, Math.min(sessionMs, endMs + EXAMPLE_MARGIN_MS)),
      });
    }
  }
  return examples.slice(0, EXAMPLES);
}

/** Takes a group's sounds in order. Those that run into each other count as one time. */
export function summaryOf(sounds: Sound[], sessionMs: number): GroupSummary {
  const runs = mergeSpans(sounds);
  const heardMs = totalLength(runs);
  const loudest = highest(sounds, ({ peakDb }) => peakDb);
  const strip: number[] = Array(STRIP_PARTS).fill(0);
  for (const { startMs, endMs, peakDb } of sounds) {
    const end = Math.min(1, endMs / sessionMs) * STRIP_PARTS;
    for (let part = Math.floor((startMs / sessionMs) * STRIP_PARTS); part < end; part++) {
      strip[part] = Math.max(strip[part], Math.ceil(peakDb));
    }
  }
  return {
    startMs: runs[0].startMs,
    endMs: runs[runs.length - 1].endMs,
    times: runs.length,
    heardMs,
    steady: heardMs / runs.length >= STEADY_RUN_MS,
    peakDb: loudest.peakDb,
    clipped: loudest.clipped,
    examples: examplesOf(sounds, loudest, sessionMs),
    strip,
    canSplit: sounds.length > 1,
  };
}
