import { useMemo } from 'react';
import { LevelGraph } from '../../components/charts';
import { clipInSession } from '../../domain/audio/clips';
import type { AudioPart } from '../../domain/audio/parts';
import { useQuery } from '../../hooks';
import type { MeasuredIncident, Session } from '../../types';
import { useSessionGraph } from '../sessions/useSessionGraph';
import { usePlayer } from './usePlayer';

interface Props {
  incidents: MeasuredIncident[];
  parts: AudioPart[];
}

function GraphInSession({ incidents, parts, session }: Props & { session: Session }) {
  const { own, shown } = useMemo(() => {
    const inSession = incidents.filter(({ sessionId }) => sessionId === session.id);
    const endMs = inSession.reduce((latest, each) => Math.max(latest, each.endMs), 0);
    const whole = { startMs: inSession[0].startMs, endMs };
    return { own: inSession, shown: clipInSession(whole, session.durationMs) };
  }, [incidents, session]);
  const graph = useSessionGraph(session, shown);
  const { positionMs, partIndex, sessionMs } = usePlayer(parts);
  const isHere = positionMs > 0 && parts[partIndex].sessionId === session.id;

  return (
    <LevelGraph
      {...graph}
      {...(incidents.length > 1
        ? { label: 'Graph of the disturbance', peaks: own }
        : { label: 'Graph of the incident', incidents: own })}
      playheadMs={isHere ? sessionMs : undefined}
    />
  );
}

/** A disturbance that ran on into another session gets a graph for each. */
export function ClipGraph({ incidents, parts }: Props) {
  const sessions = useQuery(
    database =>
      [...new Set(incidents.map(({ sessionId }) => sessionId))].flatMap(
        id => database.sessions.find(id) ?? [],
      ),
    [incidents],
  );
  return sessions.map(session => (
    <GraphInSession key={session.id} incidents={incidents} parts={parts} session={session} />
  ));
}
