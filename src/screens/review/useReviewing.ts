import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { attempt } from '../../components/ui';
import { examplePartsOf } from '../../domain/review/groups';
import { useIsMonitoring, useRuntime } from '../../hooks';
import type { Answer, SoundGroup } from '../../types';
import { describeAmount } from './wording';

/** A new kind of sound comes before those that one tap can accept. */
const nextToAsk = (groups: SoundGroup[]) =>
  groups.find(({ answer, suggestion }) => !answer && !suggestion) ??
  groups.find(({ answer }) => !answer);

/** Which group is open, and what the resident can do. Each answer moves on, and plays the next. */
export function useReviewing(sessionId: string, groups: SoundGroup[]) {
  const { review, playback, database, stores } = useRuntime();
  const isMonitoring = useIsMonitoring();
  const [pickedId, setPickedId] = useState<string>();
  const stored = () => database.soundGroups.of(sessionId);

  // Nothing sounds in a bedroom until the resident has asked for it.
  const hasPressedPlay = useRef(false);
  useEffect(
    () => stores.playback.subscribe(({ playing }) => (hasPressedPlay.current ||= playing)),
    [stores],
  );

  function moveTo(group: SoundGroup | undefined) {
    setPickedId(group?.id);
    if (group && hasPressedPlay.current && !isMonitoring) {
      playback.play(examplePartsOf(group, sessionId));
    } else {
      playback.pause();
    }
  }

  return {
    openId: (groups.find(({ id }) => id === pickedId) ?? nextToAsk(groups))?.id,
    canUndo: useStore(review.state, ({ earlier }) => earlier.length > 0),
    open: moveTo,

    /** The answers in sight are always those of the group that is heard. */
    openAndPlay(group: SoundGroup) {
      hasPressedPlay.current = true;
      moveTo(group);
    },

    answer: ({ id }: SoundGroup, answer: Answer | null) =>
      attempt('Could not save the answer', async () => {
        await review.answer(sessionId, id, answer);
        if (answer) {
          const next = nextToAsk(stored());
          moveTo(next);
          AccessibilityInfo.announceForAccessibility(
            next ? `Saved. Next: ${describeAmount(next.summary)}` : 'Saved. That was the last.',
          );
        }
      }),

    split: (group: SoundGroup) =>
      attempt('Could not split the group', async () => {
        await review.split(sessionId, group.id);
        moveTo(stored()[groups.indexOf(group)]);
      }),

    undo: () =>
      attempt('Could not undo', async () => {
        await review.undo();
        moveTo(
          stored().find(
            ({ id, answer }, at) => id !== groups[at]?.id || answer !== groups[at].answer,
          ),
        );
      }),
  };
}
