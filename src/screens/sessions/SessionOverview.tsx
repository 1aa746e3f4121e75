import { LevelGraph } from '../../components/charts';
import { Badge, Card, Figures, LinkTile, NoticeCard, Row } from '../../components/ui';
import {
  countOf,
  formatClock,
  formatClockSeconds,
  formatDuration,
  formatLevel,
} from '../../domain/format';
import { NOTICES } from '../../domain/notices';
import { quietSpansOf } from '../../domain/quietHours';
import { totalLength } from '../../domain/spans';
import { MINUTE_MS, periodOf } from '../../domain/time';
import { useQuery, useStore } from '../../hooks';
import type { Session } from '../../types';
import { useSessionGraph } from '../common/useSessionGraph';
import { useAppNavigation } from '../routes';

const SHORT_SESSION_MS = 10 * MINUTE_MS;

/** The whole night at a glance. */
export function SessionOverview({ session }: { session: Session }) {
  const { id, startedAt, endedAt, durationMs, weighting, endReason } = session;
  const navigation = useAppNavigation();
  const incidents = useQuery(db => db.incidents.all({ sessionId: id }), [id]);
  const quietHours = useStore('settings', settings => settings.quietHours);
  const quietSpans = quietSpansOf(periodOf(session), quietHours);
  const formatTime = durationMs < SHORT_SESSION_MS ? formatClockSeconds : formatClock;
  const graph = useSessionGraph(session, { startMs: 0, endMs: durationMs }, formatTime);
  const [loudest] = [...incidents].sort((a, b) => b.peakDb - a.peakDb);

  return (
    <>
      {endReason && endReason !== 'stopped' && <NoticeCard {...NOTICES[endReason]} />}
      <Figures
        figures={[
          { label: 'Peak', value: formatLevel(session.peakDb, weighting) },
          { label: 'Average', value: formatLevel(session.avgDb, weighting) },
          { label: 'Background', value: formatLevel(session.backgroundDb, weighting) },
        ]}
      />
      <Card
        title={`${formatTime(startedAt)} – ${endedAt ? formatTime(endedAt) : 'still recording'}`}
        summary={formatDuration(durationMs)}
      >
        <LevelGraph
          {...graph}
          label="Graph of the whole session"
          height={140}
          incidents={incidents}
          quietHours={quietSpans}
        />
        {incidents.length + quietSpans.length > 0 && (
          <Row wrap>
            {loudest && (
              <Badge
                label={`${countOf(incidents.length, 'incident')} · ${formatDuration(totalLength(incidents))}`}
                icon="square"
                color="over"
              />
            )}
            {quietSpans.length > 0 && <Badge label="Quiet hours" icon="minus" color="quietHours" />}
          </Row>
        )}
        {incidents.length > 1 && (
          <LinkTile
            icon="play"
            title="Hear the loudest"
            text={`${formatLevel(loudest.peakDb, weighting)} at ${formatClock(loudest.startedAt)}`}
            onPress={() => navigation.navigate('Incident', { id: loudest.id })}
          />
        )}
      </Card>
    </>
  );
}
