import { displayedLevel } from '../../domain/metering/level';
import { createLevelStats } from '../../domain/metering/levelStats';
import { createReadCutter } from '../../domain/metering/reads';
import type { Capture } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from './microphoneOwner';

/** Meters without recording, while a screen watches and no session has the microphone. */
export function createLiveMeter({ device, stores }: Core, microphone: MicrophoneOwner) {
  const { live, settings, shell, monitoring } = stores;
  let watchers = 0;
  let current: Capture | null = null;

  function open() {
    const stats = createLevelStats();
    const { weighting } = settings.getState();
    const capture: Capture = {
      wavPath: null,
      onChunk: createReadCutter(weighting, device.microphone.correctionDb, read => {
        if (current !== capture) {
          return;
        }
        const db = displayedLevel(read.meteringDbFS, settings.getState().calibrationOffsetDb);
        stats.addLevel({ ...read, db });
        if (read.startMs % 1000 === 0) {
          live.setState({ figures: stats.figures() });
        }
        live.addRead(read, db);
      }),
      onFault: giveUp,
    };

    function giveUp() {
      if (current === capture) {
        close();
        live.setState({ microphoneBusy: true });
      }
    }

    current = capture;
    live.clear();
    microphone.open(capture).catch(giveUp);
  }

  function close() {
    if (current) {
      microphone.close(current);
      current = null;
      live.clear();
    }
  }

  function sync() {
    const { inFront, granted } = shell.getState();
    const isFree = monitoring.getState().status === 'idle';
    if (!(watchers > 0 && inFront && granted.microphone && isFree)) {
      close();
    } else if (!current) {
      open();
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
    retry: sync,
  };
}
