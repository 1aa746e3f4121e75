import { Figures, LinkTile, NoticeCard } from '../../components/ui';
import { clipPartsOf } from '../../domain/audio/clips';
import { isMeasured, loudestOf } from '../../domain/diary/incidents';
import { formatClock, formatLevel, formatPeak } from '../../domain/text/format';
import { useQuery, useRuntime } from '../../hooks';
import type { MeasuredIncident, Session } from '../../types';
import { useAppNavigation } from '../routes';
import { GraphCard } from './GraphCard';
import { troublesOf } from './wording';

/** The whole night at a glance. */
export function SessionOverview({ session, hasAudio }: { session: Session; hasAudio: boolean }) {
  const { id, weighting, clipped } = session;
  const { playback } = useRuntime();
  const navigation = useAppNavigation();
  const incidents = useQuery(
    database => database.incidents.all({ sessionId: id }).filter(isMeasured),
    [id],
  );
  const loudest = hasAudio && incidents.length > 1 && loudestOf(incidents);

  function hear(incident: MeasuredIncident) {
    navigation.push('Incident', { id: incident.id });
    playback.play(clipPartsOf([incident]));
  }

  return (
    <>
      {troublesOf(session).map(trouble => (
        <NoticeCard key={trouble.title} {...trouble} />
      ))}
      <Figures
        figures={[
          { label: 'Peak', value: formatPeak(session.peakDb, weighting, clipped) },
          { label: 'Average', value: formatPeak(session.avgDb, weighting, clipped) },
          { label: 'Background', value: formatLevel(session.backgroundDb, weighting) },
        ]}
      />
      <GraphCard
        session={session}
        incidents={incidents}
        canListen={
          hasAudio && !session.clipsOnly && session.state !== 'recording' && session.peakDb !== null
        }
      />
      {loudest && (
        <LinkTile
          icon="volume-high"
          title="Hear the loudest"
          text={`${formatPeak(loudest.peakDb, weighting, loudest.clipped)} at ${formatClock(loudest.startedAt)}`}
          onPress={() => hear(loudest)}
        />
      )}
    </>
  );
}
