import type { Span } from '../../types';

export const lengthOf = (span: Span) => span.endMs - span.startMs;

export const totalLength = (spans: Span[]) => spans.reduce((sum, span) => sum + lengthOf(span), 0);

/** The same time in order, with empty spans dropped and those that touch joined. */
export function mergeSpans(spans: Span[]): Span[] {
  const merged: Span[] = [];
  const ordered = spans.filter(span => lengthOf(span) > 0).sort((a, b) => a.startMs - b.startMs);
  for (const { startMs, endMs } of ordered) {
    const last = merged[merged.length - 1];
    if (last && startMs <= last.endMs) {
      last.endMs = Math.max(last.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}
