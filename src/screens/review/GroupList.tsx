import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Caption } from '../../components/ui';
import { SPACE } from '../../theme';
import type { Session, SoundGroup } from '../../types';
import { GroupTile } from './GroupTile';
import type { useReviewing } from './useReviewing';

/** Leaves the last answer in sight above the open group. */
const ROOM_ABOVE = 80;

interface Props {
  session: Session;
  groups: SoundGroup[];
  reviewing: ReturnType<typeof useReviewing>;
}

export function GroupList({ session, groups, reviewing }: Props) {
  const { openId } = reviewing;
  const scroller = useRef<ScrollView>(null);
  const [introHeight, setIntroHeight] = useState(0);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const openPlace = groups.findIndex(({ id }) => id === openId);
  const openTop = groups
    .slice(0, openPlace)
    .reduce(
      (top, { id }) => top + (heights[id] ?? 0) + SPACE.sm,
      SPACE.md + introHeight + SPACE.sm,
    );

  useEffect(() => {
    if (openPlace >= 0) {
      scroller.current?.scrollTo({ y: Math.max(0, openTop - ROOM_ABOVE) });
    }
  }, [openPlace, openTop]);

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.list}>
      <Caption
        onLayout={({ nativeEvent }) => setIntroHeight(nativeEvent.layout.height)}
        style={styles.intro}
      >
        Sounds that are alike are grouped. Play each group, and say what it is.
        {groups.some(({ suggestion }) => suggestion) &&
          ' Suggestions come from your earlier answers.'}
      </Caption>
      {groups.map(group => (
        <GroupTile
          key={group.id}
          session={session}
          group={group}
          isOpen={group.id === openId}
          onOpen={() => reviewing.open(group)}
          onOpenAndPlay={() => reviewing.openAndPlay(group)}
          onAnswer={answer => reviewing.answer(group, answer)}
          onSplit={() => reviewing.split(group)}
          onLayout={({ nativeEvent: { layout } }) =>
            setHeights(known => ({ ...known, [group.id]: layout.height }))
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, padding: SPACE.md },
  intro: { paddingHorizontal: SPACE.xs },
});
