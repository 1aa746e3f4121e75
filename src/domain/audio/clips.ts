import type { MeasuredIncident, Span } from '../../types';
import { highest } from '../lists/picking';
import { clamp } from '../numbers/clamp';
import { lengthOf, mergeSpans, totalLength } from '../time/spans';
import { MINUTE_MS } from '../time/timestamps';
import { type AudioPart, sliceParts } from './parts';

const CLIP_MARGIN_MS = 3000;
export const MAX_SHARED_CLIP_MS = 5 * MINUTE_MS;

type ClipPlace = Pick<MeasuredIncident, 'clipStartMs' | 'clipEndMs'>;

/** The end is cut to the audio when the session closes, since its length is not known before. */
export const clipAround = ({ startMs, endMs }: Span): ClipPlace => ({
  clipStartMs: Math.max(0, startMs - CLIP_MARGIN_MS),
  clipEndMs: endMs + CLIP_MARGIN_MS,
});

const clipInFile = ({ clipStartMs, clipEndMs }: ClipPlace): Span => ({
  startMs: clipStartMs,
  endMs: clipEndMs,
});

/** The part of the session that a clip covers, whether or not its audio is still there. */
export function clipInSession(incident: Span, sessionMs: number): Span {
  const { clipStartMs, clipEndMs } = clipAround(incident);
  return { startMs: clipStartMs, endMs: clamp(sessionMs, incident.endMs, clipEndMs) };
}

export function clipPartOf(incident: MeasuredIncident): AudioPart {
  const startMs = clipAround(incident).clipStartMs;
  const endMs = startMs + lengthOf(clipInFile(incident));
  return { sessionId: incident.sessionId, startMs, endMs };
}

/** The clips of incidents, given oldest first, with no moment heard twice. */
export function clipPartsOf(incidents: MeasuredIncident[]): AudioPart[] {
  const clips = incidents.map(clipPartOf);
  return [...new Set(clips.map(clip => clip.sessionId))].flatMap(sessionId =>
    mergeSpans(clips.filter(clip => clip.sessionId === sessionId)).map(span => ({
      sessionId,
      ...span,
    })),
  );
}

/** At most `maxMs` of the incidents' clips, around the loudest moment. */
export function loudestPartsOf(incidents: MeasuredIncident[], maxMs: number): AudioPart[] {
  const parts = clipPartsOf(incidents);
  const { sessionId, peakMs } = highest(incidents, ({ peakDb }) => peakDb);
  const index = parts.findIndex(part => part.sessionId === sessionId && peakMs < part.endMs);
  // A full disk can end the audio before the peak.
  const peakAtMs =
    index < 0 ? Infinity : totalLength(parts.slice(0, index)) + peakMs - parts[index].startMs;
  const startMs = clamp(peakAtMs - maxMs / 2, 0, Math.max(0, totalLength(parts) - maxMs));
  return sliceParts(parts, { startMs, endMs: startMs + maxMs });
}

/** The parts of a file that hold its clips, and each clip's place once those are joined up. */
export function planClipsOnly<Clip extends ClipPlace>(clips: Clip[]) {
  const moved = clips.map(clip => ({ ...clip }));
  let reachedMs = 0;
  let droppedMs = 0;
  for (const clip of [...moved].sort((a, b) => a.clipStartMs - b.clipStartMs)) {
    droppedMs += Math.max(0, clip.clipStartMs - reachedMs);
    reachedMs = Math.max(reachedMs, clip.clipEndMs);
    clip.clipStartMs -= droppedMs;
    clip.clipEndMs -= droppedMs;
  }
  return { kept: mergeSpans(clips.map(clipInFile)), moved };
}

/** Where a span of a session lies in a file that holds only these incidents' clips. */
export const findAmongClips = ({ startMs, endMs }: Span, incidents: MeasuredIncident[]): Span[] =>
  mergeSpans(
    incidents
      .filter(
        each => each.startMs - CLIP_MARGIN_MS < endMs && startMs < each.endMs + CLIP_MARGIN_MS,
      )
      .map(incident => {
        const shiftMs = incident.clipStartMs - clipAround(incident).clipStartMs;
        return {
          startMs: Math.max(incident.clipStartMs, startMs + shiftMs),
          endMs: Math.min(incident.clipEndMs, endMs + shiftMs),
        };
      }),
  );
