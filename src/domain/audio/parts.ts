import type { Span } from '../../types';
import { lengthOf } from '../time/spans';

/** A span of a session's audio time, wherever that audio now lies in its file. */
export interface AudioPart extends Span {
  sessionId: string;
}

/** What is heard during `heard`, when the parts are played one after another. */
export function sliceParts(parts: AudioPart[], heard: Span): AudioPart[] {
  const sliced: AudioPart[] = [];
  let beforeMs = 0;
  for (const part of parts) {
    const startMs = part.startMs + Math.max(0, heard.startMs - beforeMs);
    const endMs = Math.min(part.endMs, part.startMs + heard.endMs - beforeMs);
    if (startMs < endMs) {
      sliced.push({ sessionId: part.sessionId, startMs, endMs });
    }
    beforeMs += lengthOf(part);
  }
  return sliced;
}

/** The part that is heard `positionMs` into playing them all, and the time in its session. */
export function placeInParts(parts: AudioPart[], positionMs: number) {
  let partIndex = 0;
  let intoMs = positionMs;
  while (partIndex < parts.length - 1 && intoMs >= lengthOf(parts[partIndex])) {
    intoMs -= lengthOf(parts[partIndex]);
    partIndex += 1;
  }
  return { partIndex, sessionMs: (parts[partIndex]?.startMs ?? 0) + intoMs };
}

/** Two lists of the same audio have the same key. */
export const keyOfParts = (parts: AudioPart[]) =>
  parts.map(({ sessionId, startMs, endMs }) => `${sessionId} ${startMs} ${endMs}`).join();
