import { homeSounds } from '../../dev/sample/homeSounds';

/** Plays snores, barks, bangs and seconds of the quiet room into the microphone. */
export async function hearHome(phone, cues, seed) {
  for (const pcm of homeSounds(cues, seed)) {
    jest.advanceTimersByTime(250);
    phone.microphone.deliver(pcm);
    await null;
  }
  await phone.wait(0);
}

export async function recordHome(phone, app, cues, seed) {
  await app.monitoring.start();
  await hearHome(phone, cues, seed);
  return app.monitoring.stop();
}
