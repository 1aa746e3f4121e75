import { stepsIn } from '../steps';

export async function tourSettings(page, look) {
  const { tap, openTab, choose, tick, confirm } = stepsIn(page);
  await page.goto(new URL('/?sample=AU', page.url()).href);
  await openTab('Settings');
  await look('settings');
  await tap(/^Quiet hours/);
  await look('quiet-hours');
  await tap('Add hours');
  await choose('All day');
  await tick('Sun');
  await look('quiet-hours-sunday');
  await tap('Make all other hours quiet');
  await look('building-hours-question');
  await confirm('Replace');
  await look('building-hours');
  await tap('Back');
  await tap(/^Setting up for the night/);
  await look('night-tips');
  await tap('Back');
  await tap(/^Privacy policy/);
  await look('privacy');
}
