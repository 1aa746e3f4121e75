import { memo } from 'react';
import { Caption, Figures } from '../../components/ui';
import { figuresOf } from '../../domain/diary/figures';
import { patternOf } from '../../domain/diary/pattern';
import { shortDuration } from '../../domain/diary/timeText';
import { countOf, formatPeak } from '../../domain/text/format';
import { dayOf } from '../../domain/time/timestamps';
import { useQuery, useStore } from '../../hooks';
import type { Disturbance, MeasuredIncident } from '../../types';
import { ClipsCard } from '../playback/ClipsCard';

interface Props {
  disturbance: Disturbance;
  incidents: MeasuredIncident[];
}

function FiguresAndRecording({ disturbance, incidents }: Props) {
  const { sessionId, peakDb, weighting } = disturbance.loudest!;
  const quietHours = useStore('settings', settings => settings.quietHours);
  const session = useQuery(database => database.sessions.find(sessionId), [sessionId]);
  const { backgroundDb, totalMs, quietMs } = figuresOf({
    range: { from: dayOf(disturbance.startedAt), to: dayOf(disturbance.endedAt) },
    disturbances: [disturbance],
    sessions: session ? [session] : [],
    quietHours,
  });
  const pattern = patternOf(disturbance);
  const facts = [
    'minutes' in pattern &&
      `Heard in ${pattern.heardMinutes} of ${countOf(pattern.minutes, 'minute')}`,
    quietMs > 0 && `${quietMs === totalMs ? 'All' : shortDuration(quietMs)} in quiet hours`,
  ].filter(Boolean);

  return (
    <>
      <Figures
        figures={[
          { label: 'Peak', value: formatPeak(peakDb, weighting, disturbance.clipped) },
          backgroundDb === null
            ? { label: 'First to last', value: shortDuration(totalMs) }
            : { label: 'Above room', value: `+${Math.floor(peakDb - backgroundDb)} dB` },
          { label: 'Heard', value: countOf(disturbance.incidents.length, 'time') },
        ]}
      />
      {facts.length > 0 && <Caption centered>{facts.join(' · ')}</Caption>}
      <ClipsCard incidents={incidents} />
    </>
  );
}

const isSameNoise = ({ incidents: before }: Props, { incidents: now }: Props) =>
  before.length === now.length &&
  before.every(({ id, clipEndMs }, at) => id === now[at].id && clipEndMs === now[at].clipEndMs);

/** A disturbance's figures and recording, which a keystroke in its account does not work out again. */
export const Measurements = memo(FiguresAndRecording, isSameNoise);
