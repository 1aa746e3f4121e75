import { StyleSheet, View } from 'react-native';
import { describeType } from '../../components/incidents';
import { Chip, Row } from '../../components/ui';
import { wavBytesOf } from '../../domain/audio/wav';
import type { Candidate } from '../../domain/sending/candidates';
import { type PackChoice, partsToSend } from '../../domain/sending/pack';
import { formatBytes, formatDayAndClock, formatDuration } from '../../domain/text/format';
import { lengthOf, totalLength } from '../../domain/time/spans';
import { SPACE, TOUCH_SIZE } from '../../theme';
import { PlayButton } from '../playback/PlayButton';
import { WhilePlaying } from '../playback/WhilePlaying';
import { TickRow } from './TickRow';

interface Props {
  candidate: Candidate;
  choice: PackChoice;
  ticked: boolean;
  onToggle(): void;
  onToggleUncut(): void;
}

export function RecordingRow({ candidate, choice, ticked, onToggle, onToggleUncut }: Props) {
  const { diaryNumber, disturbance, clips, uncut } = candidate;
  const parts = partsToSend(candidate, choice);
  const lengthMs = totalLength(parts);
  const number = `No.\u00a0${diaryNumber}`;
  const details = [
    formatDayAndClock(disturbance.startedAt),
    // Excerpts are all of one size.
    ...(lengthMs < totalLength(clips)
      ? [`loudest ${formatDuration(lengthMs)}`]
      : [formatDuration(lengthMs), formatBytes(wavBytesOf(parts))]),
  ];

  return (
    <TickRow
      leading={<PlayButton parts={parts} name={number} />}
      title={`${number} · ${describeType(disturbance.noiseType)}`}
      details={details}
      caution={!ticked && candidate.mayHoldSpeech && 'Left out: may hold private speech'}
      ticked={ticked}
      onToggle={onToggle}
    >
      <View style={styles.below}>
        <WhilePlaying parts={parts} />
        {ticked && uncut && choice.kind === 'everything' && (
          <Row>
            <Chip
              role="checkbox"
              label={`Uncut, ${formatDuration(lengthOf(uncut))}`}
              spokenLabel={`Uncut, ${formatDuration(lengthOf(uncut))}: ${number}`}
              icon="link"
              chosen={choice.uncutIds.includes(disturbance.id)}
              onPress={onToggleUncut}
            />
          </Row>
        )}
      </View>
    </TickRow>
  );
}

const styles = StyleSheet.create({ below: { marginLeft: TOUCH_SIZE + SPACE.md } });
