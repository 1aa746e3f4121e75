import { displayedLevel } from '../../domain/metering/level';
import { createLevelStats } from '../../domain/metering/levelStats';
import { createReadCutter, type Read } from '../../domain/metering/reads';
import { isMonitoring } from '../../store/monitoring';
import type { Capture } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from './microphoneOwner';
import { watchForStall } from './stallWatch';

const RETRY_MS = 2000;

/** Meters without recording, while a screen watches and no session has the microphone. */
export function createLiveMeter({ device, stores }: Core, microphone: MicrophoneOwner) {
  const { live, settings, shell, monitoring } = stores;
  let watchers = 0;
  /** Ends the listening, or the wait for another try at it. */
  let stop: (() => void) | null = null;

  function listen() {
    const stats = createLevelStats();
    const stall = watchForStall(giveUp);
    const { weighting } = settings.getState();
    const capture: Capture = {
      wavPath: null,
      onChunk: createReadCutter(weighting, device.microphone.correctionDb, show),
      onFault: giveUp,
    };

    function show(read: Read) {
      if (stop !== stopListening) {
        return;
      }
      stall.onRead();
      const db = displayedLevel(read.meteringDbFS, settings.getState().calibrationOffsetDb);
      stats.addLevel({ ...read, db });
      if (read.startMs % 1000 === 0) {
        live.setState({ figures: stats.figures() });
      }
      live.addRead(read, db);
    }

    function stopListening() {
      stall.stop();
      microphone.close(capture).catch(() => {});
    }

    function giveUp() {
      if (stop === stopListening) {
        close();
        live.setState({ microphoneBusy: true });
        const timer = setTimeout(listen, RETRY_MS);
        stop = () => clearTimeout(timer);
      }
    }

    stop = stopListening;
    microphone.open(capture).catch(giveUp);
  }

  function close() {
    if (stop) {
      stop();
      stop = null;
      live.clear();
    }
  }

  function sync() {
    const { inFront, granted } = shell.getState();
    const isFree = !isMonitoring(monitoring.getState());
    if (!(watchers > 0 && inFront && granted.microphone && isFree)) {
      close();
    } else if (!stop) {
      listen();
    }
  }

  shell.subscribe(sync);
  monitoring.subscribe(sync);

  return {
    /** Starts afresh with the present settings, and returns the way to stop watching. */
    watch() {
      watchers += 1;
      close();
      sync();
      return () => {
        watchers -= 1;
        sync();
      };
    },
  };
}
