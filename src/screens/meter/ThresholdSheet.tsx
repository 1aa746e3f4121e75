import { ScrollView, StyleSheet } from 'react-native';
import { Divider, NoticeCard, Sheet, Stepper, SwitchRow } from '../../components/ui';
import { THRESHOLD_LIMITS } from '../../domain/settings/defaults';
import { formatThreshold } from '../../domain/text/format';
import { useIsMonitoring, useSettings } from '../../hooks';
import { SPACE } from '../../theme';
import { useSaveSettings } from '../forms/useSave';
import { FitToRoom } from './FitToRoom';

export function ThresholdSheet({ onClose }: { onClose(): void }) {
  const { thresholdDb, minDurationSec, weighting, repeatedBursts } = useSettings();
  const saveSettings = useSaveSettings();
  const isMonitoring = useIsMonitoring();

  async function acceptFit(fittedDb: number) {
    if (await saveSettings({ thresholdDb: fittedDb })) {
      onClose();
    }
  }

  return (
    <Sheet title="When to alert" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        {isMonitoring && (
          <NoticeCard
            edge="accent"
            title="Monitoring is running"
            body="Changes here apply the next time you start it."
          />
        )}
        <Stepper
          label="Threshold"
          help={`Noise that stays this loud for ${minDurationSec} s is logged, and raises an alert.`}
          limits={THRESHOLD_LIMITS}
          value={thresholdDb}
          format={db => formatThreshold({ thresholdDb: db, weighting })}
          onChange={db => saveSettings({ thresholdDb: db })}
        />
        {!isMonitoring && <FitToRoom onAccept={acceptFit} />}
        <Divider />
        <SwitchRow
          label="Count short bursts too"
          help="Three in a row: barks and bangs, but also snores. The morning review finds them either way."
          value={repeatedBursts}
          onChange={value => saveSettings({ repeatedBursts: value })}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
});
