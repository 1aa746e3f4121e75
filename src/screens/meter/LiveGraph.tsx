import { LevelGraph } from '../../components/charts';
import { useStore } from '../../hooks';
import { LIVE_GRAPH_MS } from '../../store/live';
import { useMeterRules } from './useMeterRules';

const TIME_LABELS = ['−60 s', '−30 s', 'now'];

export function LiveGraph() {
  const { thresholdDb } = useMeterRules();
  const { history, heardMs, incidents } = useStore('live', live => live);
  const time = { startMs: heardMs - LIVE_GRAPH_MS, endMs: heardMs };

  return (
    <LevelGraph
      label="Graph of the last 60 seconds"
      samples={history}
      time={time}
      timeLabels={TIME_LABELS}
      thresholdDb={thresholdDb}
      incidents={incidents.filter(({ endMs }) => endMs > time.startMs)}
    />
  );
}
