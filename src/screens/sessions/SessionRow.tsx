import { Caption, Fill, Icon, Row, Tag, Text, Tile } from '../../components/ui';
import type { CountedSession } from '../../database/sessions';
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
import type { ColorRole } from '../../theme';
import type { Day, SessionState } from '../../types';

const STRIPES: Record<SessionState, ColorRole> = {
  recording: 'over',
  interrupted: 'near',
  saved: 'accent',
};

interface Props {
  session: CountedSession;
  today: Day;
  onPress(): void;
}

export function SessionRow({ session, today, onPress }: Props) {
  const { startedAt, endedAt, state } = session;
  return (
    <Tile stripe={STRIPES[state]} onPress={onPress}>
      <Fill>
        <Row wrap>
          <Text weight="semibold">{formatDay(dayOf(startedAt), today)}</Text>
          {state === 'recording' && <Tag label="Recording" icon="circle" color="over" />}
          {state === 'interrupted' && (
            <Tag label="Interrupted" icon="triangle-exclamation" color="nearText" />
          )}
        </Row>
        <Caption>
          {formatClock(startedAt)} – {endedAt ? formatClock(shownEndOf(periodOf(session))) : 'now'}{' '}
          · {formatDuration(session.durationMs)}
        </Caption>
        <Caption>
          <Caption color="text" weight="medium">
            {countOf(session.incidentCount, 'incident')}
          </Caption>
          {` · ${formatBytes(session.audioBytes)} of ${session.clipsOnly ? 'clips' : 'audio'}`}
        </Caption>
      </Fill>
      <Icon name="chevron-right" size={12} color="muted" />
    </Tile>
  );
}
