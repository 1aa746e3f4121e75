import type { ComponentProps } from 'react';
import { LevelGraph } from '../../components/charts';
import { momentMeant } from '../../domain/audio/listening';
import { bucketMsFor } from '../../domain/charts/plot';
import { timeInSession } from '../../domain/sessions/timeline';
import { formatClockSeconds, formatLevel } from '../../domain/text/format';
import { lengthOf } from '../../domain/time/spans';
import type { Session, Span } from '../../types';
import type { Playhead } from './usePlayhead';
import { useSessionGraph } from './useSessionGraph';

const SCREEN_READER_STEPS = 60;

type Drawn = Pick<
  ComponentProps<typeof LevelGraph>,
  'label' | 'height' | 'incidents' | 'quietHours' | 'marked'
>;

interface Props extends Drawn {
  session: Session;
  span: Span;
  /** Without this, the graph is only a picture. */
  playhead?: Playhead;
}

export function SessionGraph({ session, span, playhead, ...drawn }: Props) {
  const graph = useSessionGraph(session, span);
  const stepMs = bucketMsFor(lengthOf(span), SCREEN_READER_STEPS);
  const atMs = playhead?.atMs ?? 0;
  // It tells of all until the next step, so that a screen reader passes over no peak.
  const ahead = graph.samples.filter(({ t }) => t >= atMs && t <= atMs + stepMs);
  const peakDb = ahead.length > 0 ? Math.max(...ahead.map(({ db }) => db)) : null;

  return (
    <LevelGraph
      {...graph}
      {...drawn}
      unmonitored={session.silences}
      playheadMs={playhead?.atMs}
      scrubbing={
        playhead && {
          label: drawn.label,
          valueText: `${formatClockSeconds(timeInSession(session, atMs))}, up to ${formatLevel(peakDb, session.weighting)}`,
          stepMs,
          onStep: playhead.moveTo,
          onTap: (ms, near) => playhead.listenAt(momentMeant(ms, near, graph.samples)),
          onDrag: playhead.dragTo,
          onDrop: playhead.listenAt,
        }
      }
    />
  );
}
