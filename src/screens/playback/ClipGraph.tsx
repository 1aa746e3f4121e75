import { LevelGraph } from '../../components/charts';
import { clipInSession } from '../../domain/audio/clips';
import { formatClockSeconds } from '../../domain/text/format';
import { useStore } from '../../hooks';
import type { IncidentProps } from '../incidents/props';
import { useSessionGraph } from '../sessions/useSessionGraph';

export function ClipGraph({ incident, session }: IncidentProps) {
  const clip = clipInSession(incident, session.durationMs);
  const graph = useSessionGraph(session, clip, formatClockSeconds);
  const positionMs = useStore('playback', playback => playback.positionMs);

  return (
    <LevelGraph
      {...graph}
      label="Graph of the incident"
      incidents={[incident]}
      playheadMs={positionMs > 0 ? clip.startMs + positionMs : undefined}
    />
  );
}
