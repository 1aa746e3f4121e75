import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { Content } from '../../components/layout';
import { Card, Figures, type PointProps, Points, Stepper } from '../../components/ui';
import { displayedLevel } from '../../domain/metering/level';
import { REFERENCE_MS } from '../../domain/metering/reference';
import { OFFSET_LIMITS } from '../../domain/settings/defaults';
import { formatLevel, formatOffset } from '../../domain/text/format';
import { useRuntime, useSettings, useStore } from '../../hooks';
import { isBlocked } from '../../store/live';
import type { OffsetSource } from '../../types';
import { useSaveSettings } from '../forms/useSave';
import { useListening } from '../meter/useListening';
import { useMeterRules } from '../meter/useMeterRules';
import { MicrophoneProblem } from '../notices/MicrophoneProblem';
import { StackPage } from '../pages/StackPage';
import { ReferenceCard } from './ReferenceCard';

const ADVICE: PointProps[] = [
  {
    icon: 'ruler',
    title: 'Side by side',
    text: 'Put the two microphones together, uncovered, a metre or so from the sound.',
  },
  {
    icon: 'fan',
    title: 'Use a steady sound',
    text: 'A fan or vacuum cleaner at 60 to 80 dB works well. Speech and music vary too much.',
  },
  {
    icon: 'wave-square',
    title: 'Match the weighting',
    text: 'Set the other meter to A for dB(A), and to C or Z for flat dB.',
  },
];

function Readings({ offsetDb }: { offsetDb: number }) {
  const { weighting } = useMeterRules();
  const read = useStore('live', live => (isBlocked(live) ? null : live.read));
  const levelWith = (offset: number) =>
    formatLevel(read && displayedLevel(read.meteringDbFS, offset), weighting);

  return (
    <Figures
      figures={[
        { label: 'Raw reading', value: levelWith(0) },
        { label: 'Corrected reading', value: levelWith(offsetDb) },
      ]}
    />
  );
}

export function CalibrationScreen() {
  const { calibrationOffsetDb } = useSettings();
  const saveSettings = useSaveSettings();
  const listening = useListening(REFERENCE_MS);
  const [slidingDb, setSlidingDb] = useState<number | null>(null);
  const setOffset = (offsetSource: OffsetSource) => (db: number) => {
    // A measurement that ended later would overrule the resident.
    listening.cancel();
    return saveSettings({ calibrationOffsetDb: db, offsetSource });
  };
  useFocusEffect(useRuntime().liveMeter.watch);

  return (
    <StackPage title="Calibration">
      <Content>
        <MicrophoneProblem />
        <Readings offsetDb={slidingDb ?? calibrationOffsetDb} />
        <Card
          title="Set by hand"
          action={{
            label: 'Reset',
            onPress: () => setOffset('none')(0),
          }}
        >
          <Stepper
            label="Offset"
            help="For new sessions only: old levels never change."
            limits={OFFSET_LIMITS}
            value={calibrationOffsetDb}
            format={formatOffset}
            onPreview={setSlidingDb}
            onChange={setOffset('hand')}
          />
        </Card>
        <ReferenceCard listening={listening} onOffset={setOffset('referenceMeter')} />
        <Card title="How to calibrate well">
          <Points points={ADVICE} />
        </Card>
      </Content>
    </StackPage>
  );
}
