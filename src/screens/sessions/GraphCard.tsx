import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, Row, Tag } from '../../components/ui';
import { stretchBetween } from '../../domain/audio/stretch';
import { coveredMsOf } from '../../domain/diary/figures';
import { quietSpansOf } from '../../domain/hours/quietHours';
import { audioSpansOf, periodOf } from '../../domain/sessions/timeline';
import { countOf, formatDuration } from '../../domain/text/format';
import { shownEndOf } from '../../domain/time/periods';
import { lengthOf } from '../../domain/time/spans';
import { useStore } from '../../hooks';
import { SPACE } from '../../theme';
import type { MeasuredIncident, Session } from '../../types';
import { ListeningControls } from './ListeningControls';
import { SessionGraph } from './SessionGraph';
import { StretchControls } from './StretchControls';
import { usePlayhead } from './usePlayhead';
import { clockFormatFor } from './useSessionGraph';

interface Props {
  session: Session;
  incidents: MeasuredIncident[];
  /** Its whole audio is there. */
  canListen: boolean;
}

/** The session's graph, on which any moment can be heard and any stretch logged. */
export function GraphCard({ session, incidents, canListen }: Props) {
  const { startedAt, endedAt, durationMs, silences } = session;
  const quietHours = useStore('settings', settings => settings.quietHours);
  const quietSpans = useMemo(
    () => audioSpansOf(session, period => quietSpansOf(period, quietHours)),
    [session, quietHours],
  );
  const incidentsMs = useMemo(() => coveredMsOf(incidents), [incidents]);
  const playhead = usePlayhead(session);
  const [markMs, setMarkMs] = useState<number | null>(null);
  const { closeUp, hasBegun, atMs = 0 } = playhead;
  const marked = markMs === null || !canListen ? null : stretchBetween(markMs, atMs);
  const graph = { session, incidents, marked, playhead: canListen ? playhead : undefined };
  const formatTime = clockFormatFor(durationMs);

  return (
    <Card
      title={`${formatTime(startedAt)} – ${endedAt ? formatTime(shownEndOf(periodOf(session))) : 'still recording'}`}
      summary={formatDuration(durationMs)}
    >
      <SessionGraph
        {...graph}
        label="Graph of the whole session"
        span={{ startMs: 0, endMs: durationMs }}
        height={140}
        quietHours={quietSpans}
      />
      {incidents.length + quietSpans.length + silences.length > 0 && (
        <Row wrap style={styles.legend}>
          {incidents.length > 0 && (
            <Tag
              label={`${countOf(incidents.length, 'incident')} · ${formatDuration(incidentsMs)}`}
              icon="square"
              color="over"
            />
          )}
          {quietSpans.length > 0 && <Tag label="Quiet hours" icon="minus" color="quietHours" />}
          {silences.length > 0 && <Tag label="Not monitored" icon="square" color="muted" />}
        </Row>
      )}
      {canListen && (
        <>
          <Divider />
          {hasBegun && lengthOf(closeUp) < durationMs && (
            <SessionGraph {...graph} label="Close-up of these minutes" span={closeUp} height={84} />
          )}
          <ListeningControls session={session} playhead={playhead} />
          {hasBegun && (
            <StretchControls
              session={session}
              stretch={marked}
              onMark={() => setMarkMs(atMs)}
              onClear={() => setMarkMs(null)}
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: SPACE.xs } });
