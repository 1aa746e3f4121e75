import { gainDbFor, isLowPitched, type Loudness, peakOf } from '../../domain/audio/gain';
import { type AudioPart, sliceParts } from '../../domain/audio/parts';
import { bucketMsFor } from '../../domain/charts/plot';
import { totalLength } from '../../domain/time/spans';
import type { Core } from '../core';
import { createAudioReader } from './audioReader';

const LOUDEST_SECONDS = 12;
/** Levels in dB(A) pass over bass, so some seconds are taken whatever their level. */
const SPREAD_SECONDS = 8;
const LEVEL_BUCKETS = 200;

/** The seconds in which the largest sample is likely to lie. Short audio is taken whole. */
function likelyPeaksIn({ database }: Core, parts: AudioPart[]): AudioPart[] {
  const lengthMs = totalLength(parts);
  if (lengthMs <= (LOUDEST_SECONDS + SPREAD_SECONDS) * 1000) {
    return parts;
  }
  const bucketMs = bucketMsFor(lengthMs, LEVEL_BUCKETS);
  const loudest = parts
    .flatMap(part =>
      database.samples.maxima(part.sessionId, part, bucketMs).map(({ t, db }) => ({
        sessionId: part.sessionId,
        startMs: Math.max(part.startMs, t),
        endMs: Math.min(part.endMs, t + 1000),
        db,
      })),
    )
    .sort((a, b) => b.db - a.db)
    .slice(0, LOUDEST_SECONDS);
  const spread = Array.from({ length: SPREAD_SECONDS }, (_, index) => {
    const startMs = ((index + 0.5) * lengthMs) / SPREAD_SECONDS;
    return sliceParts(parts, { startMs, endMs: startMs + 1000 });
  });
  return [...loudest, ...spread.flat()];
}

/** Chooses the gain for playing from at most 20 s of the audio. Null when none of it is there. */
export async function measureLoudness(core: Core, parts: AudioPart[]): Promise<Loudness | null> {
  const reader = createAudioReader(core);
  const blocks = await reader.locate(likelyPeaksIn(core, parts));
  const heard = await Promise.all(
    blocks.map(async block => {
      const pcm = await reader.readPcm(block);
      return { pcm, peak: peakOf(pcm) };
    }),
  );
  const [loudest] = heard.sort((a, b) => b.peak - a.peak);
  return loudest
    ? { gainDb: gainDbFor(loudest.peak), lowPitched: isLowPitched(loudest.pcm) }
    : null;
}
