import { useMemo } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { Caption, Chip, Row, Text, Touchable } from '../../components/ui';
import { examplePartsOf } from '../../domain/review/groups';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import type { Session } from '../../types';
import { HeadphonesHint } from '../playback/HeadphonesHint';
import { PlayButton } from '../playback/PlayButton';
import { usePlayer } from '../playback/usePlayer';
import { describeGain } from '../playback/wording';
import { AnswerChips, type AnswerProps } from './AnswerChips';
import { SoundStrip } from './SoundStrip';
import { ANSWERS, describeAmount, describeWhenAndLevel } from './wording';

interface Props extends AnswerProps {
  session: Session;
  isOpen: boolean;
  onOpen(): void;
  onOpenAndPlay(): void;
  onLayout(event: LayoutChangeEvent): void;
}

/** One group of sounds: a row with its answer or suggestion, or opened for an answer. */
export function GroupTile({
  session,
  isOpen,
  onOpen,
  onOpenAndPlay,
  onLayout,
  ...answering
}: Props) {
  const styles = useStyles();
  const { group, onAnswer } = answering;
  const { summary, answer, suggestion } = group;
  const examples = useMemo(() => examplePartsOf(group, session.id), [group, session.id]);
  const { playing, partIndex, loudness } = usePlayer(examples);
  const amount = describeAmount(summary);
  const detail = describeWhenAndLevel(summary, session);
  const answerLabel = answer && (answer === 'ignore' ? 'Ignored' : ANSWERS[answer].label);

  return (
    <View onLayout={onLayout} style={[styles.tile, isOpen && styles.open]}>
      <Row>
        <PlayButton
          parts={examples}
          name={`examples: ${amount}`}
          onPlay={isOpen ? undefined : onOpenAndPlay}
        />
        <Touchable
          aria-label={`${amount}, ${detail}`}
          aria-expanded={isOpen}
          onPress={onOpen}
          style={styles.words}
        >
          <Text weight="semibold">{amount}</Text>
          <Caption>{detail}</Caption>
        </Touchable>
        {playing && <Caption>{`${partIndex + 1} of ${examples.length}`}</Caption>}
        {!isOpen && answer && answerLabel && (
          <Chip
            chosen
            icon={ANSWERS[answer].icon}
            label={answerLabel}
            spokenLabel={`${answerLabel}. Change`}
            onPress={onOpen}
          />
        )}
        {!isOpen && !answer && suggestion && (
          <Chip
            dashed
            icon={ANSWERS[suggestion].icon}
            label={`${ANSWERS[suggestion].label}?`}
            spokenLabel={`${ANSWERS[suggestion].label}? Accept`}
            onPress={() => onAnswer(suggestion)}
          />
        )}
      </Row>
      {isOpen && (
        <>
          <SoundStrip strip={summary.strip} session={session} />
          <AnswerChips {...answering} />
        </>
      )}
      {/* Last, so that no answer moves from under a thumb when playing starts. */}
      {playing && loudness && (
        <>
          <Caption>{`Examples, ${describeGain(loudness)}`}</Caption>
          <HeadphonesHint loudness={loudness} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    gap: 6,
    paddingHorizontal: SPACE.md - 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    borderWidth: 2,
    borderColor: palette.tile,
    backgroundColor: palette.tile,
  },
  open: { borderColor: palette.accent },
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_SIZE },
}));
