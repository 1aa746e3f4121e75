import type { ComponentProps } from 'react';
import { LevelGraph } from '../../components/charts';
import { momentMeant } from '../../domain/audio/listening';
import { bucketMsFor } from '../../domain/charts/plot';
import { timeInSession } from '../../domain/sessions/timeline';
import { formatClockSeconds, formatLevel } from '../../domain/text/format';
import { lengthOf } from '../../domain/time/spans';
import type { Session, Span } from '../../types';
import type { Listening } from './useListening';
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
  listening?: Listening;
}

export function SessionGraph({ session, span, listening, ...drawn }: Props) {
  const graph = useSessionGraph(session, span);
  const stepMs = bucketMsFor(lengthOf(span), SCREEN_READER_STEPS);
  const atMs = listening?.atMs ?? 0;
  // It tells of all until the next step, so that a screen reader passes over no peak.
  const ahead = graph.samples.filter(({ t }) => t >= atMs && t <= atMs + stepMs);
  const peakDb = ahead.length > 0 ? Math.max(...ahead.map(({ db }) => db)) : null;

  return (
    <LevelGraph
      {...graph}
      {...drawn}
      unmonitored={session.silences}
      playheadMs={listening?.atMs}
      scrubbing={
        listening && {
          label: drawn.label,
          valueText: `${formatClockSeconds(timeInSession(session, atMs))}, up to ${formatLevel(peakDb, session.weighting)}`,
          stepMs,
          onStep: listening.moveTo,
          onTap: (ms, near) => listening.listenAt(momentMeant(ms, near, graph.samples)),
          onDrag: listening.dragTo,
          onDrop: listening.listenAt,
        }
      }
    />
  );
}
