import { type ChangeEvent, useState } from 'react';
import { READ_MS, SAMPLE_RATE } from '../../../src/domain/audio/pcm';
import { formatTimer } from '../../../src/domain/text/format';
import { type SoundRead, synthesise } from '../../sample/sounds';
import type { BrowserMicrophone } from '../device/microphone';
import { usePhone } from '../phoneState';
import { TEST_SOUNDS } from '../testSounds';
import { Card } from './Card';
import { Icon } from './Icon';

const MICROPHONE_HINTS = {
  closed: 'The app is not listening',
  live: 'Mixed into your microphone',
  testSoundsOnly: 'No microphone: only these',
};

/** The browser decodes any rate, depth and number of channels. */
async function samplesOf(file: File) {
  const decoder = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
  const audio = await decoder.decodeAudioData(await file.arrayBuffer());
  const [first, ...others] = Array.from({ length: audio.numberOfChannels }, (_, channel) =>
    audio.getChannelData(channel),
  );
  return first.map(
    (sample, at) => others.reduce((sum, other) => sum + other[at], sample) / audio.numberOfChannels,
  );
}

function FilePlayer({ microphone }: { microphone: BrowserMicrophone }) {
  const playing = usePhone(phone => phone.playingFile);
  const [failure, setFailure] = useState('');

  async function play({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    // So that the same file can be chosen again.
    target.value = '';
    if (file) {
      setFailure('');
      await samplesOf(file).then(
        samples => microphone.filePlayer.play(file.name, samples),
        () => setFailure(`The browser cannot decode ${file.name}.`),
      );
    }
  }

  return (
    <div className="line">
      <Icon name="file-audio" />
      <small className="grow">
        {playing
          ? `${playing.name} · ${formatTimer(playing.leftMs)} left`
          : failure || 'Any WAV, in place of your microphone'}
      </small>
      {playing ? (
        <button className="pill" onClick={microphone.filePlayer.stop}>
          Stop the file
        </button>
      ) : (
        <label className="pill file">
          Play a file
          <input type="file" accept="audio/*,.wav" onChange={play} />
        </label>
      )}
    </div>
  );
}

export function SoundsCard({ microphone }: { microphone: BrowserMicrophone }) {
  const microphoneState = usePhone(phone => phone.microphone);

  function play(reads: SoundRead[], button: HTMLElement) {
    microphone.mixIn(synthesise(reads));
    button.animate({ backgroundSize: ['0% 100%', '100% 100%'] }, reads.length * READ_MS);
  }

  return (
    <Card title="Test sounds" hint={MICROPHONE_HINTS[microphoneState]}>
      <div className="pair">
        {TEST_SOUNDS.map(({ name, detail, icon, reads }) => (
          <button
            key={name}
            className="tile sound"
            disabled={microphoneState === 'closed'}
            onClick={event => play(reads, event.currentTarget)}
          >
            <Icon name={icon} />
            <span>
              <strong>{name}</strong>
              <small>{detail}</small>
            </span>
          </button>
        ))}
      </div>
      <FilePlayer microphone={microphone} />
    </Card>
  );
}
