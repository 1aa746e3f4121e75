import { StyleSheet } from 'react-native';
import { Caption, Chevron, Fill, Row, Tag, type TagProps, Text, Tile } from '../../components/ui';
import type { CountedSession } from '../../database/sessions';
import { WAV_HEADER_BYTES } from '../../domain/audio/wav';
import { periodOf } from '../../domain/sessions/timeline';
import {
  countOf,
  formatBytes,
  formatClock,
  formatDay,
  formatDuration,
} from '../../domain/text/format';
import { shownEndOf } from '../../domain/time/periods';
import { dayOf } from '../../domain/time/timestamps';
import type { Day, EndReason } from '../../types';
import { useHasAudio } from './useHasAudio';
import { wasBlocked } from './wording';

const STORAGE_REASONS: (EndReason | null)[] = [
  'storageFull',
  'audioWriteFailed',
  'databaseWriteFailed',
];

const warning = (label: string, icon: TagProps['icon']): TagProps => ({
  label,
  icon,
  color: 'nearText',
});

const warningsOf = (session: CountedSession) =>
  [
    session.state === 'interrupted' && warning('Interrupted', 'triangle-exclamation'),
    STORAGE_REASONS.includes(session.endReason) && warning('Cut short', 'hard-drive'),
    wasBlocked(session) && warning('Microphone blocked', 'microphone-slash'),
  ].filter(tag => tag !== false);

function describeAudio({ audioBytes, clipsOnly }: CountedSession, hasAudio: boolean) {
  if (!hasAudio) {
    return 'audio missing';
  }
  return audioBytes > WAV_HEADER_BYTES
    ? `${formatBytes(audioBytes)} of ${clipsOnly ? 'clips' : 'audio'}`
    : 'no audio';
}

interface Props {
  session: CountedSession;
  today: Day;
  waitsForReview?: boolean;
  onPress(): void;
}

export function SessionRow({ session, today, waitsForReview, onPress }: Props) {
  const { startedAt, endedAt, state } = session;
  const hasAudio = useHasAudio(session);
  const warnings = warningsOf(session);
  const stripe = warnings.length > 0 ? 'near' : 'accent';

  return (
    <Tile stripe={state === 'recording' ? 'over' : stripe} onPress={onPress}>
      <Fill>
        <Row wrap style={styles.heading}>
          <Text weight="semibold">{formatDay(dayOf(startedAt), today)}</Text>
          {state === 'recording' && <Tag label="Recording" icon="circle" color="over" />}
          {waitsForReview && <Tag label="To review" icon="ear-listen" color="accent" />}
          {warnings.map(tag => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
        <Caption>
          {formatClock(startedAt)} – {endedAt ? formatClock(shownEndOf(periodOf(session))) : 'now'}{' '}
          · {formatDuration(session.durationMs)}
        </Caption>
        <Caption>
          <Caption color="text" weight="medium">
            {countOf(session.incidentCount, 'incident')}
          </Caption>
          {` · ${describeAudio(session, hasAudio)}`}
        </Caption>
      </Fill>
      <Chevron />
    </Tile>
  );
}

const styles = StyleSheet.create({ heading: { rowGap: 2 } });
