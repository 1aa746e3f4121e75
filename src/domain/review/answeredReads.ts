import type { Answer, GroupWithSounds, Span } from '../../types';
import { READ_MS } from '../audio/pcm';
import type { Heard } from '../sounds/heard';

export interface AnsweredReads extends Heard {
  /** For each sound. Null while its group waits for an answer. */
  answers: (Answer | null)[];
}

export function withAnswers(heard: Heard, groups: GroupWithSounds[]): AnsweredReads {
  const answerByKey = new Map<number, Answer | null>();
  groups.forEach(({ soundKeys, answer }) => soundKeys.forEach(key => answerByKey.set(key, answer)));
  return { ...heard, answers: heard.sounds.map(({ key }) => answerByKey.get(key) ?? null) };
}

/** The first read of a span, and the one after its last. */
export const readsOf = ({ startMs, endMs }: Span) =>
  [Math.floor(startMs / READ_MS), Math.ceil(endMs / READ_MS)] as const;
