import { Footer } from '../../components/layout';
import {
  attempt,
  Button,
  ButtonRow,
  Caption,
  Fill,
  LinkButton,
  Row,
  showToast,
} from '../../components/ui';
import { NOTICES } from '../../domain/sessions/notices';
import { recordableMs } from '../../domain/storage/limits';
import { formatMinutes } from '../../domain/text/format';
import { HOUR_MS } from '../../domain/time/timestamps';
import { useFreeBytes, useRuntime, useStore } from '../../hooks';
import { useAppNavigation } from '../routes';

const LONG_NIGHT_MS = 10 * HOUR_MS;

function StartControls({ busy }: { busy: boolean }) {
  const { monitoring } = useRuntime();
  const navigation = useAppNavigation();
  const canListen = useStore('shell', shell => shell.granted.microphone);
  const roomMs = recordableMs(useFreeBytes() ?? Infinity);

  return (
    <Footer>
      {!canListen && <Caption centered>Monitoring needs access to the microphone.</Caption>}
      {canListen && roomMs < LONG_NIGHT_MS && (
        <Row>
          <Fill>
            <Caption color="nearText" weight="medium">
              {roomMs > 0
                ? `Storage has room for about ${formatMinutes(roomMs)} of audio.`
                : NOTICES.noRoomToStart.body}
            </Caption>
          </Fill>
          <LinkButton label="Make room" onPress={() => navigation.navigate('FreeSpace')} />
        </Row>
      )}
      <ButtonRow>
        <Button
          label="Diary"
          icon="pen"
          kind="outlined"
          onPress={() => navigation.navigate('DiaryEntry')}
        />
        <Button
          label="Start monitoring"
          icon="microphone"
          disabled={!canListen || roomMs === 0}
          busy={busy}
          onPress={() => attempt('Monitoring did not start', monitoring.start)}
        />
      </ButtonRow>
    </Footer>
  );
}

function StopControls({ busy }: { busy: boolean }) {
  const { monitoring, stores } = useRuntime();
  const navigation = useAppNavigation();

  function logThisNow() {
    const wasLogging = stores.live.getState().loggingSinceMs !== null;
    if (monitoring.logThisNow()) {
      showToast('done', wasLogging ? 'Logged up to now' : 'Logged, and marked by hand');
    } else if (wasLogging) {
      showToast('done', 'This is already being logged');
    } else {
      // The microphone is paused or blocked, and the noise is no less real.
      navigation.navigate('DiaryEntry');
    }
  }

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
