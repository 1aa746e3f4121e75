import { createHash } from 'node:crypto';
import { createPhone, record } from '../fakes/phone';

export const digest = bytes => createHash('sha1').update(bytes).digest('hex');

/** Three incidents. The clips of the first two overlap, and the last ends with the audio. */
export async function recordNight(options) {
  const phone = await createPhone(options);
  const app = await phone.launch();
  const session = await record(
    phone,
    app,
    [35, 20],
    [70, 3],
    [36, 5],
    [75, 40],
    [37, 30],
    [80, 2],
    [38, 1],
  );
  return { phone, app, session };
}
