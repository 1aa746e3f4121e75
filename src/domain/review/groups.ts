import type { GroupWithSounds, KnownSound, Sound, SoundGroup } from '../../types';
import type { AudioPart } from '../audio/parts';
import type { Heard } from '../sounds/heard';
import type { Steps } from '../work/steps';
import { suggestionFor } from './suggestions';
import { summaryOf } from './summary';

export function soundsOf({ soundKeys }: GroupWithSounds, { sounds }: Heard) {
  const keys = new Set(soundKeys);
  return sounds.filter(({ key }) => keys.has(key));
}

export function* newGroups(
  parts: Sound[][],
  sessionMs: number,
  newId: () => string,
): Steps<GroupWithSounds[]> {
  const groups: GroupWithSounds[] = [];
  for (const sounds of parts) {
    const soundKeys = sounds.map(({ key }) => key);
    const summary = summaryOf(sounds, sessionMs);
    groups.push({ id: newId(), summary, soundKeys, answer: null, suggestion: null });
    yield;
  }
  return groups;
}

export function* withSuggestions(
  groups: GroupWithSounds[],
  heard: Heard,
  known: KnownSound[],
): Steps<GroupWithSounds[]> {
  const suggested: GroupWithSounds[] = [];
  for (const group of groups) {
    suggested.push(
      group.answer
        ? group
        : { ...group, suggestion: yield* suggestionFor(soundsOf(group, heard), known) },
    );
  }
  return suggested;
}

export const hasOpenSuggestion = ({
  answer,
  suggestion,
}: Pick<GroupWithSounds, 'answer' | 'suggestion'>) => !answer && !!suggestion;

export const examplePartsOf = ({ summary }: SoundGroup, sessionId: string): AudioPart[] =>
  summary.examples.map(span => ({ sessionId, ...span }));
