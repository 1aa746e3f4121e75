import { Figures } from '../../components/ui';
import { formatLevel, formatPeak } from '../../domain/text/format';
import { useStore } from '../../hooks';
import { useMeterRules } from './useMeterRules';

export function LiveFigures() {
  const { weighting } = useMeterRules();
  const { peakDb, clipped, avgDb, backgroundDb } = useStore('live', live => live.figures);
  const incidents = useStore('monitoring', state => state.session && String(state.incidentCount));

  return (
    <Figures
      figures={[
        { label: 'Peak', value: formatPeak(peakDb, weighting, clipped) },
        { label: 'Average', value: formatLevel(avgDb, weighting) },
        incidents
          ? { label: 'Incidents', value: incidents }
          : { label: 'Background', value: formatLevel(backgroundDb, weighting) },
      ]}
    />
  );
}
