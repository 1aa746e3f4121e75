import './modules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { script, toneAt } from '../fakes/signals';
import { wait } from '../screens/resident';
import { isInFront, moveApp } from './modules/appState';
import { deliverAudio, isRecording } from './modules/audioRecord';
import { hasHeadlessTask } from './modules/headlessTasks';
import { isAndroid } from './system';

const CHUNK_MS = 250;
/** A nominal microphone is this much quieter than the tests' signals take it to be. */
const MICROPHONE_LOSS_DB = 12.35;

/** Lets something happen to the phone, and the app answer it. */
export async function happen(event) {
  await act(async () => event());
  await wait();
}

/** Loads the release entry point, and shows the component that it registers. */
export async function boot() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const Root = register.mock.lastCall[1]();
  render(<Root />);
  const nativeEvent = {
    frame: { x: 0, y: 0, width: 412, height: 915 },
    insets: { top: 40, right: 0, bottom: 24, left: 0 },
  };
  await happen(() =>
    fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent }),
  );
}

export const lock = () => happen(() => moveApp('background'));
export const unlock = () => happen(() => moveApp('active'));

/** In the background, timers run on Android during a headless task, and on iOS while it records. */
const timersRun = () => isInFront() || (isAndroid ? hasHeadlessTask() : isRecording());

/** Fills the room with pairs of level and seconds, whether or not the app is listening. */
export const hear = (...sounds) =>
  act(async () => {
    for (const db of script(...sounds)) {
      if (timersRun()) await jest.advanceTimersByTimeAsync(CHUNK_MS);
      else jest.setSystemTime(Date.now() + CHUNK_MS);
      deliverAudio(toneAt(db - MICROPHONE_LOSS_DB));
      await null;
    }
  });
