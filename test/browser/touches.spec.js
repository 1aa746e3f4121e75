import { expect, test } from './fixtures';
import { stepsIn } from './steps';

const BETWEEN_TAPS_S = 0.2;

test.use({ hasTouch: true });

async function fingerOn(page) {
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, point, timestamp) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [], timestamp });

  async function pointIn(control, across = 0.5) {
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    return { x: x + width * across, y: y + height / 2 };
  }

  return {
    /** The second tap arrives after `meanwhile`, as it does when the thread is busy. */
    async doubleTap(control, meanwhile) {
      const point = await pointIn(control, 0.6);
      const at = Date.now() / 1000;
      await touch('touchStart', point, at);
      await touch('touchEnd', null, at);
      await meanwhile();
      await touch('touchStart', point, at + BETWEEN_TAPS_S);
      await touch('touchEnd', null, at + BETWEEN_TAPS_S);
    },

    async drag(control, [right, down]) {
      const { x, y } = await pointIn(control, 0.8);
      await touch('touchStart', { x, y });
      for (let step = 1; step <= 10; step++) {
        await touch('touchMove', { x: x + (right * step) / 10, y: y + (down * step) / 10 });
      }
      await touch('touchEnd');
    },
  };
}

test('a double tap acts once, however late its second half arrives', async ({ page, openApp }) => {
  const { tap, button } = stepsIn(page);
  await openApp();
  await tap('Get started');
  await tap('I understand and accept');
  const settled = () => button('Start monitoring').click({ trial: true });
  await (await fingerOn(page)).doubleTap(button('Continue'), settled);

  await settled();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Meter');
});

test('a scroll that starts on the Threshold slider leaves it, and a drag moves it', async ({
  page,
  openApp,
}) => {
  const { onboard, openTab, button } = stepsIn(page);
  await openApp();
  await onboard();
  const finger = await fingerOn(page);

  for (const [move, label] of [
    [[4, -60], /^Alert from 55 dB/],
    [[120, 4], /^Alert from 100 dB/],
  ]) {
    await openTab('Settings');
    await finger.drag(page.getByRole('slider', { name: 'Threshold' }), move);
    await openTab('Meter');
    await expect(button(label)).toBeVisible();
  }
});
