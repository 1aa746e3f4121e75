import { LevelGraph } from '../../components/charts';
import { Card, Figures, LinkTile, NoticeCard, Row, Tag } from '../../components/ui';
import { totalsOf } from '../../documents';
import { clipPartsOf } from '../../domain/audio/clips';
import { isMeasured } from '../../domain/diary/incidents';
import { quietSpansOf } from '../../domain/hours/quietHours';
import { NOTICES } from '../../domain/sessions/notices';
import { audioSpansOf, periodOf } from '../../domain/sessions/timeline';
import { countOf, formatClock, formatDuration, formatLevel } from '../../domain/text/format';
import { shownEndOf } from '../../domain/time/periods';
import { useQuery, useRuntime, useStore } from '../../hooks';
import type { MeasuredIncident, Session } from '../../types';
import { useAppNavigation } from '../routes';
import { clockFormatFor, useSessionGraph } from './useSessionGraph';

/** The whole night at a glance. */
export function SessionOverview({ session }: { session: Session }) {
  const { id, startedAt, endedAt, durationMs, weighting, endReason } = session;
  const { playback } = useRuntime();
  const navigation = useAppNavigation();
  const incidents = useQuery(
    database => database.incidents.all({ sessionId: id }).filter(isMeasured),
    [id],
  );
  const quietHours = useStore('settings', settings => settings.quietHours);
  const quietSpans = audioSpansOf(session, period => quietSpansOf(period, quietHours));
  const formatTime = clockFormatFor(durationMs);
  const graph = useSessionGraph(session, { startMs: 0, endMs: durationMs });
  const totals = incidents.length > 0 && totalsOf(incidents, quietHours);

  function hear(loudest: MeasuredIncident) {
    navigation.navigate('Incident', { id: loudest.id });
    playback.play(clipPartsOf([loudest]));
  }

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
        title={`${formatTime(startedAt)} – ${endedAt ? formatTime(shownEndOf(periodOf(session))) : 'still recording'}`}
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
            {totals && (
              <Tag
                label={`${countOf(incidents.length, 'incident')} · ${formatDuration(totals.totalMs)}`}
                icon="square"
                color="over"
              />
            )}
            {quietSpans.length > 0 && <Tag label="Quiet hours" icon="minus" color="quietHours" />}
          </Row>
        )}
        {totals && incidents.length > 1 && (
          <LinkTile
            icon="play"
            title="Hear the loudest"
            text={`${formatLevel(totals.loudest.peakDb, weighting)} at ${formatClock(totals.loudest.startedAt)}`}
            onPress={() => hear(totals.loudest)}
          />
        )}
      </Card>
    </>
  );
}
