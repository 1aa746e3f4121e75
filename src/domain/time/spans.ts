import type { Span } from '../../types';

export const lengthOf = (span: Span) => span.endMs - span.startMs;

export const totalLength = (spans: Span[]) => spans.reduce((sum, span) => sum + lengthOf(span), 0);

export const overlaps = (a: Span, b: Span) => a.startMs < b.endMs && b.startMs < a.endMs;

export const shiftSpans = (spans: Span[], ms: number): Span[] =>
  spans.map(({ startMs, endMs }) => ({ startMs: startMs + ms, endMs: endMs + ms }));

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

/** The time in `spans` that is not in `holes`, in order. */
export function subtractSpans(spans: Span[], holes: Span[]): Span[] {
  const cuts = mergeSpans(holes);
  const left: Span[] = [];
  let first = 0;
  for (const { startMs, endMs } of mergeSpans(spans)) {
    while (first < cuts.length && cuts[first].endMs <= startMs) {
      first += 1;
    }
    let fromMs = startMs;
    for (let at = first; at < cuts.length && cuts[at].startMs < endMs; at++) {
      left.push({ startMs: fromMs, endMs: cuts[at].startMs });
      fromMs = cuts[at].endMs;
    }
    left.push({ startMs: fromMs, endMs });
  }
  return left.filter(span => lengthOf(span) > 0);
}
