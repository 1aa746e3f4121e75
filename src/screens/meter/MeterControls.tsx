import { useRef } from 'react';
import { Footer } from '../../components/layout';
import { attempt, Button, ButtonRow, Caption, showToast, SwitchRow } from '../../components/ui';
import { countOf, formatDuration, formatMinutes } from '../../domain/format';
import { recordableMs } from '../../domain/storage';
import { HOUR_MS } from '../../domain/time';
import { useFreeBytes, useRuntime, useStore } from '../../hooks';
import { useSaveSettings } from '../common/useSave';
import { useAppNavigation } from '../routes';

const LONG_NIGHT_MS = 10 * HOUR_MS;
const DOUBLE_TAP_MS = 700;

function RoomLeft() {
  const roomMs = recordableMs(useFreeBytes() ?? Infinity);
  return (
    roomMs < LONG_NIGHT_MS && (
      <Caption color="nearText" weight="medium">
        {roomMs > 0
          ? `Storage has room for about ${formatMinutes(roomMs)} of audio.`
          : 'Storage is too full to record.'}
      </Caption>
    )
  );
}

export function MeterControls() {
  const { monitoring, device } = useRuntime();
  const navigation = useAppNavigation();
  const saveSettings = useSaveSettings();
  const status = useStore('monitoring', state => state.status);
  const repeatedBursts = useStore('settings', settings => settings.repeatedBursts);
  const canListen = useStore('shell', shell => shell.granted.microphone);
  const switchedAt = useRef(-Infinity);

  /** The buttons change places, so a double tap's second half would land on another one. */
  const isSecondTap = () => Math.abs(device.clock.now() - switchedAt.current) < DOUBLE_TAP_MS;

  function switchOver(failureTitle: string, work: () => Promise<void>) {
    if (!isSecondTap()) {
      switchedAt.current = device.clock.now();
      attempt(failureTitle, work);
    }
  }

  async function stopAndReview() {
    const session = await monitoring.stop();
    if (session?.endReason === 'stopped') {
      showToast(
        'done',
        'Session saved',
        `${formatDuration(session.durationMs)} with ${countOf(session.incidentCount, 'incident')}`,
      );
      navigation.navigate('Session', { id: session.id });
    }
  }

  function logThisNow() {
    if (!isSecondTap()) {
      attempt('Could not log it', () =>
        showToast(
          'done',
          monitoring.logThisNow() ? 'Logged, and marked by hand' : 'This is already being logged',
        ),
      );
    }
  }

  return status === 'idle' || status === 'starting' ? (
    <Footer>
      <RoomLeft />
      <SwitchRow
        label="Also log barking, footsteps and banging"
        value={repeatedBursts}
        onChange={value => saveSettings({ repeatedBursts: value })}
      />
      <Button
        label="Start monitoring"
        icon="microphone"
        disabled={!canListen}
        busy={status === 'starting'}
        onPress={() => switchOver('Monitoring did not start', monitoring.start)}
      />
    </Footer>
  ) : (
    <Footer>
      <ButtonRow>
        <Button
          label="Log this now"
          icon="flag"
          kind="outlined"
          disabled={status === 'stopping'}
          onPress={logThisNow}
        />
        <Button
          label="Stop & save"
          icon="stop"
          kind="destructive"
          busy={status === 'stopping'}
          onPress={() => switchOver('Could not save the session', stopAndReview)}
        />
      </ButtonRow>
    </Footer>
  );
}
