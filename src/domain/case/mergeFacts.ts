import { diff3Merge, diffIndices } from 'node-diff3';

/** A passage as the resident has it, and as the facts now have it. */
export interface Passage {
  mine: string;
  fresh: string;
}

interface Merge {
  text: string;
  /** What the merge changed in the resident's text. */
  updated: Passage[];
  /** What it left alone, because the resident rewrote the very words that changed. */
  kept: Passage[];
}

/** A word or a mark, with the space before it. `64.1`, `1,840` and `23:10` stay whole. */
const WORD = /\s*(?:[^\s.,;:!?()]+(?:[.,:]\d+)*|\S)|\s+/g;

const wordsOf = (text: string) => text.match(WORD) ?? [];

/** Null when both sides changed the same words. */
function mergeWords(mine: string, original: string, fresh: string) {
  const parts = diff3Merge(wordsOf(mine), wordsOf(original), wordsOf(fresh)).map(region => {
    if (region.ok) {
      return region.ok;
    }
    // diff3 also calls it a conflict when the resident only wrote beside the words that changed.
    const { a, o, b } = region.conflict;
    const at = a.findIndex((_, start) => o.every((word, index) => a[start + index] === word));
    return at < 0 ? null : [...a.slice(0, at), ...b, ...a.slice(at + o.length)];
  });
  return parts.includes(null) ? null : parts.flat().join('');
}

/** Not the full stop of `7. Januar`. */
const SENTENCE_END = /(?<!^\s*\d\d?)[.!?]$/;

const chunksOf = (text: string) => text.match(/\s*\S+|\s+/g) ?? [];

const isSentenceBreak = (chunks: string[], at: number) =>
  at === 0 ||
  at === chunks.length ||
  SENTENCE_END.test(chunks[at - 1]) ||
  chunks[at].includes('\n');

/** Finds a place of the original in a later version. Null if that is no break between sentences. */
function breakFinder(original: string[], version: string[]) {
  const [before, after] = [original, version].map(chunks => chunks.map(chunk => chunk.trim()));
  const changes = diffIndices(before, after);
  return (at: number) => {
    const change = changes
      .filter(({ buffer1: [start, length] }) => start < at || start + length === at)
      .at(-1);
    const [start, length] = change?.buffer1 ?? [0, 0];
    const [newStart, newLength] = change?.buffer2 ?? [0, 0];
    const past = at - start - length;
    const place = newStart + newLength + Math.max(0, past);
    return (past >= 0 || newLength === 0) && isSentenceBreak(version, place) ? place : null;
  };
}

/** Cuts each version of a text into the same passages: single sentences, where it can. */
function passagesOf(original: string, versions: string[]) {
  const own = chunksOf(original);
  const chunked = versions.map(chunksOf);
  const finders = chunked.map(version => breakFinder(own, version));
  const cuts = own
    .map((_, at) => finders.flatMap(find => (at === 0 ? 0 : (find(at) ?? []))))
    .filter(places => places.length === versions.length);
  return cuts.length === 0
    ? [versions]
    : cuts.map((cut, index) =>
        chunked.map((chunks, side) => chunks.slice(cut[side], cuts[index + 1]?.[side]).join('')),
      );
}

/** Carries what changed from `original` to `fresh` into the resident's edit of `original`. */
export function mergeFacts(edited: string, original: string, fresh: string): Merge {
  const merge: Merge = { text: '', updated: [], kept: [] };
  for (const [mine, before, now] of passagesOf(original, [edited, original, fresh])) {
    const merged = mergeWords(mine, before, now);
    merge.text += merged ?? mine;
    if (merged === null && mine.trim()) {
      merge.kept.push({ mine: mine.trim(), fresh: now.trim() });
    } else if (merged !== null && merged !== mine) {
      merge.updated.push({ mine: mine.trim(), fresh: merged.trim() });
    }
  }
  return merge;
}
