import { stepsIn } from '../steps';

export async function tourMeter(page, look) {
  const { tap, button } = stepsIn(page);
  // The panel is hidden at phone widths.
  const switchFault = name =>
    page.locator('aside button', { hasText: name }).dispatchEvent('click');

  await tap(/^Alert from/);
  await look('threshold-sheet');
  await tap('Fit to this room');
  await look('threshold-listening');
  await button(/^Use \d+ dB/).waitFor({ timeout: 30_000 });
  await look('threshold-fitted');
  await tap('Close');

  await switchFault('Blocked');
  await page.getByText('The microphone gives no sound').waitFor();
  await look('meter-blocked');
  await switchFault('Blocked');

  await tap('Start monitoring');
  await page.getByRole('timer', { name: /^Monitoring for [1-9]/ }).waitFor();
  await look('meter-monitoring');
  await switchFault('Phone call');
  await page
    .locator('#app')
    .getByText(/refuses the microphone/)
    .waitFor();
  await look('meter-paused');
  await switchFault('Phone call');
  await page.getByText(/Monitoring went on at/).waitFor();
  await look('meter-resumed');
  await tap('Dismiss');
  await tap('Stop & save');
  await tap(/^Session saved/);
}
