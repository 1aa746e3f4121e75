import { type Control, useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  Caption,
  Card,
  Divider,
  NoticeCard,
  Segmented,
  Stepper,
  SwitchRow,
  Text,
} from '../../components/ui';
import { MIN_DURATION_LIMITS, THRESHOLD_LIMITS } from '../../domain/settings/defaults';
import { formatThreshold } from '../../domain/text/format';
import { useIsMonitoring, useRuntime, useSettings } from '../../hooks';
import type { Settings } from '../../types';
import { useSaveSettings } from '../forms/useSave';
import { PermissionHint } from './PermissionHint';
import { WEIGHTING_OPTIONS } from './texts';

/** Binds a control that saves at once. It keeps its old value when saving fails. */
function useSetting<Name extends keyof Settings>(control: Control<Settings>, name: Name) {
  const saveSettings = useSaveSettings();
  const { field } = useController({ control, name });
  return {
    value: field.value as Settings[Name],
    onChange: async (value: Settings[Name]) =>
      (await saveSettings({ [name]: value })) && field.onChange(value),
  };
}

export function SettingsForm() {
  const { permissions } = useRuntime();
  const isMonitoring = useIsMonitoring();
  const { control } = useForm({ values: useSettings() });
  const threshold = useSetting(control, 'thresholdDb');
  const minDuration = useSetting(control, 'minDurationSec');
  const weighting = useSetting(control, 'weighting');
  const alertSound = useSetting(control, 'alertSound');
  const location = useSetting(control, 'locationEnabled');

  function switchLocation(enabled: boolean) {
    location.onChange(enabled);
    if (enabled) {
      permissions.request('location');
    }
  }

  return (
    <>
      <Card title="What counts as an incident">
        {isMonitoring && (
          <NoticeCard
            edge="accent"
            title="Monitoring is running"
            body="These three settings apply from the next session."
          />
        )}
        <Stepper
          {...threshold}
          label="Threshold"
          help="Noise at or above this level is logged."
          limits={THRESHOLD_LIMITS}
          format={thresholdDb => formatThreshold({ thresholdDb, weighting: weighting.value })}
        />
        <Divider />
        <Stepper
          {...minDuration}
          label="Minimum duration"
          help="Shorter sounds, such as a bark, wait for the morning review."
          limits={MIN_DURATION_LIMITS}
          format={seconds => `${seconds} s`}
        />
        <Divider />
        <View>
          <Text weight="medium">Weighting</Text>
          <Caption>
            Flat keeps bass and thuds. dB(A) is what reference meters and bylaws use.
          </Caption>
        </View>
        <Segmented {...weighting} label="Weighting" options={WEIGHTING_OPTIONS} />
      </Card>
      <Card title="When an incident begins">
        <SwitchRow
          {...alertSound}
          label="Alert sound"
          help="The 1.5 seconds after each alert are then not measured, so the phone does not log itself."
        />
        <PermissionHint
          kind="notifications"
          text="Notifications are off, so alerts show only in the app."
        />
        <Divider />
        <SwitchRow
          label="Location tagging"
          help="Saves the phone’s coordinates with each incident."
          value={location.value}
          onChange={switchLocation}
        />
        {location.value && (
          <PermissionHint
            kind="location"
            text="Location access is off, so incidents have no location."
          />
        )}
      </Card>
    </>
  );
}
