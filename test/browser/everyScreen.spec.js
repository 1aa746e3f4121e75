import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { tourAudio } from './tours/audio';
import { tourCase } from './tours/case';
import { tourDiary } from './tours/diary';
import { tourExports } from './tours/exports';
import { tourFreshInstall } from './tours/freshInstall';
import { tourLists } from './tours/lists';
import { tourMeter } from './tours/meter';
import { tourReview } from './tours/review';
import { tourSettings } from './tours/settings';
import { tourStorage } from './tours/storage';

/** With the fresh install's, these tours stop at every screen, sheet and dialog. */
const SAMPLE_TOURS = {
  audio: tourAudio,
  case: tourCase,
  diary: tourDiary,
  exports: tourExports,
  lists: tourLists,
  meter: tourMeter,
  review: tourReview,
  settings: tourSettings,
  storage: tourStorage,
};

/** Controls under 44 points or past the screen's edge. A switch or slider counts with its row. */
function findBadTargets() {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'slider'].map(role => `[role=${role}]`);
  const targetOf = control =>
    ({ switch: control.parentElement.parentElement, slider: control.parentElement })[
      control.role
    ] ?? control;

  return [...document.querySelectorAll([...roles, 'input', 'textarea', 'select'].join())]
    .filter(control => control.checkVisibility())
    .filter(control => {
      const { width, height, left, right } = targetOf(control).getBoundingClientRect();
      return Math.min(width, height) < 43.5 || left < 0 || right > innerWidth;
    })
    .map(control => control.ariaLabel ?? control.textContent);
}

async function seriousFindingsOf(axe) {
  // A toast may be caught as it fades.
  const { violations } = await axe.setLegacyMode().exclude('[role=status]').analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

const inspect = page => async screen => {
  // The themes differ only in their colours.
  for (const [colorScheme, settlingMs, axe] of [
    ['light', 700, new AxeBuilder({ page })],
    ['dark', 300, new AxeBuilder({ page }).withRules('color-contrast')],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(settlingMs);
    await page.screenshot({ path: test.info().outputPath(`${screen}-${colorScheme}.png`) });
    expect.soft(await seriousFindingsOf(axe), `${screen}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(findBadTargets), screen).toEqual([]);
};

for (const viewport of [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
]) {
  test.describe(`every screen is accessible, light and dark, at ${viewport.width} points`, () => {
    test.use({ viewport });
    test.slow();

    test('on a fresh install', async ({ page, openApp }) => {
      await openApp({ refuse: ['microphone', 'notifications'] });
      await tourFreshInstall(page, inspect(page));
    });

    for (const [subject, tour] of Object.entries(SAMPLE_TOURS)) {
      test(`after six weeks: ${subject}`, async ({ page, openApp }) => {
        await openApp({ sample: true });
        await tour(page, inspect(page));
      });
    }
  });
}
