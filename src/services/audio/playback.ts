import { clipInFile } from '../../domain/audio/clips';
import { clamp } from '../../domain/metering/level';
import { lengthOf } from '../../domain/time/spans';
import type { MeasuredIncident, PlayingSound, Session } from '../../types';
import type { Core } from '../core';
import type { MicrophoneOwner } from '../meter/microphoneOwner';
import { inspectWav } from './wavFiles';

const POLL_MS = 100;

interface Turn {
  sound?: PlayingSound;
  timer?: ReturnType<typeof setInterval>;
}

/** Plays one clip out of its session's file. The sound is released whenever it is not playing. */
export function createPlayback({ device, stores }: Core, microphone: MicrophoneOwner) {
  const { playback } = stores;
  let current: Turn | null = null;

  function pause() {
    if (current) {
      clearInterval(current.timer);
      current.sound?.release();
      current = null;
      playback.setState({ playing: false });
    }
  }

  async function play(incident: MeasuredIncident, { audioUri }: Session) {
    pause();
    if (stores.monitoring.getState().status !== 'idle') {
      return;
    }
    const clip = clipInFile(incident);
    const { positionMs } = playback.getState();
    const fromMs = positionMs < lengthOf(clip) ? positionMs : 0;
    const turn: Turn = {};
    current = turn;
    playback.setState({ playing: true, positionMs: fromMs, failed: false });

    function reach(ms: number) {
      if (current === turn) {
        playback.setState({ positionMs: clamp(ms, fromMs, lengthOf(clip)) });
        if (ms >= lengthOf(clip)) {
          pause();
        }
      }
    }

    try {
      await microphone.settled();
      const wav = await inspectWav(device.files, audioUri);
      if (wav.exists) {
        await wav.repair();
      }
      const sound = await device.player.play(audioUri, clip.startMs + fromMs, () =>
        reach(Infinity),
      );
      if (current !== turn) {
        sound.release();
        return;
      }
      turn.sound = sound;
      turn.timer = setInterval(
        async () => reach((await sound.positionMs()) - clip.startMs),
        POLL_MS,
      );
    } catch {
      if (current === turn) {
        pause();
        playback.setState({ failed: true });
      }
    }
  }

  // In the background the poll freezes, and the sound would run on past the clip.
  stores.shell.subscribe(({ inFront }) => inFront || pause());
  stores.monitoring.subscribe(pause);

  return {
    play,
    pause,

    async seek(incident: MeasuredIncident, session: Session, positionMs: number) {
      const goesOn = current !== null && positionMs < lengthOf(clipInFile(incident));
      pause();
      playback.setState({ positionMs });
      if (goesOn) {
        await play(incident, session);
      }
    },

    reset() {
      pause();
      playback.setState(playback.getInitialState());
    },
  };
}
