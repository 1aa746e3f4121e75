import { Footer } from '../../components/layout';
import { attempt, Button, ButtonRow, Caption, showToast, SwitchRow } from '../../components/ui';
import { recordableMs } from '../../domain/storage/limits';
import { formatMinutes } from '../../domain/text/format';
import { HOUR_MS } from '../../domain/time/timestamps';
import { useFreeBytes, useRuntime, useStore } from '../../hooks';
import { useSaveSettings } from '../forms/useSave';

const LONG_NIGHT_MS = 10 * HOUR_MS;

function StartControls({ busy }: { busy: boolean }) {
  const { monitoring } = useRuntime();
  const saveSettings = useSaveSettings();
  const repeatedBursts = useStore('settings', settings => settings.repeatedBursts);
  const canListen = useStore('shell', shell => shell.granted.microphone);
  const roomMs = recordableMs(useFreeBytes() ?? Infinity);

  return (
    <Footer>
      {roomMs < LONG_NIGHT_MS && (
        <Caption color="nearText" weight="medium">
          {roomMs > 0
            ? `Storage has room for about ${formatMinutes(roomMs)} of audio.`
            : 'Under 50 MB is free. Make room, or keep only the clips of an older session.'}
        </Caption>
      )}
      <SwitchRow
        label="Also log barking, footsteps and banging"
        value={repeatedBursts}
        onChange={value => saveSettings({ repeatedBursts: value })}
      />
      <Button
        label="Start monitoring"
        icon="microphone"
        disabled={!canListen || roomMs === 0}
        busy={busy}
        onPress={() => attempt('Monitoring did not start', monitoring.start)}
      />
    </Footer>
  );
}

function StopControls({ busy }: { busy: boolean }) {
  const { monitoring } = useRuntime();
  const logThisNow = () =>
    showToast(
      'done',
      monitoring.logThisNow() ? 'Logged, and marked by hand' : 'This is already being logged',
    );

  return (
    <Footer>
      <ButtonRow>
        <Button
          label="Log this now"
          icon="flag"
          kind="outlined"
          disabled={busy}
          onPress={() => attempt('Could not log it', logThisNow)}
        />
        <Button
          label="Stop & save"
          icon="stop"
          kind="destructive"
          busy={busy}
          onPress={() => attempt('Could not save the session', monitoring.stopAndSave)}
        />
      </ButtonRow>
    </Footer>
  );
}

export function MeterControls() {
  const status = useStore('monitoring', state => state.status);
  return status === 'idle' || status === 'starting' ? (
    <StartControls busy={status === 'starting'} />
  ) : (
    <StopControls busy={status === 'stopping'} />
  );
}
