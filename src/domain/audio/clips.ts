import type { MeasuredIncident, Span } from '../../types';
import { clamp } from '../metering/level';
import { lengthOf, mergeSpans } from '../time/spans';
import { MINUTE_MS } from '../time/timestamps';

const CLIP_MARGIN_MS = 3000;
export const MAX_SHARED_CLIP_MS = 5 * MINUTE_MS;

type ClipPlace = Pick<MeasuredIncident, 'clipStartMs' | 'clipEndMs'>;

/** The end is cut to the audio when the session closes, since its length is not known before. */
export const clipAround = ({ startMs, endMs }: Span): ClipPlace => ({
  clipStartMs: Math.max(0, startMs - CLIP_MARGIN_MS),
  clipEndMs: endMs + CLIP_MARGIN_MS,
});

export const clipInFile = ({ clipStartMs, clipEndMs }: ClipPlace): Span => ({
  startMs: clipStartMs,
  endMs: clipEndMs,
});

/** The part of the session that a clip covers, wherever its audio now lies in the file. */
export function clipInSession(incident: Span, sessionMs: number): Span {
  const { clipStartMs, clipEndMs } = clipAround(incident);
  return { startMs: clipStartMs, endMs: clamp(sessionMs, incident.endMs, clipEndMs) };
}

/** The part of the audio file that Share clip takes: all of the clip, or the minutes at its peak. */
export function sharedPartOf(incident: MeasuredIncident): Span {
  const clip = clipInFile(incident);
  if (lengthOf(clip) <= MAX_SHARED_CLIP_MS) {
    return clip;
  }
  const peakMs = clip.startMs + incident.peakMs - clipAround(incident).clipStartMs;
  const latestMs = clip.endMs - MAX_SHARED_CLIP_MS;
  const startMs = clamp(peakMs - MAX_SHARED_CLIP_MS / 2, clip.startMs, latestMs);
  return { startMs, endMs: startMs + MAX_SHARED_CLIP_MS };
}

/** The parts of a file that hold its clips, and each clip's place once those are joined up. */
export function planClipsOnly<Clip extends ClipPlace>(clips: Clip[]) {
  const kept = mergeSpans(clips.map(clipInFile));
  const keptBefore = (ms: number) =>
    kept.reduce((sum, span) => sum + clamp(ms - span.startMs, 0, lengthOf(span)), 0);
  const moved = clips.map(clip => ({
    ...clip,
    clipStartMs: keptBefore(clip.clipStartMs),
    clipEndMs: keptBefore(clip.clipEndMs),
  }));
  return { kept, moved };
}
