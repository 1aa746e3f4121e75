import { expect, test } from '@playwright/test';
import { buildReport } from '../../src/documents';
import { COUNTRY_CODES } from '../../src/domain/profile/countries';
import { bout, DISPUTES, HISTORY, RESIDENTS } from '../documents/disputes';
import { evidenceOf, nightsOfNoise } from '../documents/evidence';
import { letterOf } from '../documents/letters';
import { night } from '../documents/partyNight';
import { fullProfile } from '../documents/profiles';
import { HARD_TEXTS, printed } from './printing';

const PIXELS_PER_MM = 96 / 25.4;

function ownLetter(evidence, edits) {
  const { profile, recipient } = evidence;
  const name = `${profile.country}/${profile.usState ?? ''}/landlord`;
  return letterOf(name, evidence, { profile, recipient }).build(edits);
}

test('a usual letter is signed on page one, in every country', async ({ page }) => {
  for (const country of COUNTRY_CODES) {
    const evidence = nightsOfNoise(15, { country });
    const pages = await printed(page, ownLetter(evidence).job);
    expect(pages).toHaveLength(2);
    expect(pages[0]).toMatch(new RegExp(`\n${evidence.profile.fullName}\n(Enc|Anlage|Załącznik)`));
  }
});

test('a German address sits in the DIN 5008 window', async ({ page }) => {
  await page.setContent(ownLetter(nightsOfNoise(3, { country: 'DE' })).job.html);
  const { x, y, width, height } = await page.getByText('Hausverwaltung Beispiel').boundingBox();
  const edges = [x, y, x + width, y + height].map(pixels => pixels / PIXELS_PER_MM);
  expect(edges).toEqual([25, 62.7, 105, 90].map(mm => expect.closeTo(mm, 1)));
});

test('long edits flow onto more pages and lose no word', async ({ page }) => {
  const words = Array.from({ length: 2500 }, (_, index) => `word${index}`);
  const edits = { opening: words.slice(0, 2400).join(' '), closing: words.slice(2400).join('\n') };
  const pages = await printed(page, ownLetter(nightsOfNoise(3, { country: 'US' }), edits).job);
  expect(pages.join('\n').match(/word\d+/g)).toEqual(words);
  expect(pages.at(-2)).toContain('word2499\nSincerely,\nSam Example');
});

test('hard text in the profile and in edits stays on the page', async ({ page }) => {
  const [fullName, unit, recipientName, , sourceDescription, recipientAddress, , address] =
    HARD_TEXTS;
  const typed = { fullName, unit, recipientName, sourceDescription, recipientAddress, address };
  const edits = { opening: HARD_TEXTS.join('\n\n'), closing: HARD_TEXTS.join('') };
  for (const country of ['DE', 'PL', 'US']) {
    const evidence = nightsOfNoise(3, { profile: { ...fullProfile(country), ...typed } });
    expect((await printed(page, ownLetter(evidence, edits).job)).length).toBeGreaterThan(2);
    expect((await printed(page, buildReport(evidence).job)).length).toBeGreaterThan(1);
  }
});

for (const [language, profile] of Object.entries(RESIDENTS)) {
  test(`each kind of report in the language ${language} has its charts on page one`, async ({
    page,
  }) => {
    for (const dispute of Object.values(DISPUTES)) {
      const evidence = dispute(profile);
      await printed(page, buildReport(evidence).job);
      const drawings = page.locator('.page').first().getByRole('img');
      await expect(drawings).toHaveCount(evidence.sessions.length > 0 ? 2 : 1);
    }
  });
}

test('entries with the longest notes and witnesses stay on the page', async ({ page }) => {
  const incidents = [10, 70, 130]
    .flatMap(minute => bout(night, minute, [4, 5, 60]))
    .map((incident, index) => ({
      ...incident,
      note: `${index}${HARD_TEXTS[5]}`,
      witness: `${index % 2}${HARD_TEXTS[1].slice(0, 99)}`,
    }));
  const history = HISTORY.map(event => ({ ...event, note: HARD_TEXTS[4] }));
  const pages = await printed(page, buildReport(evidenceOf([night], incidents, { history })).job);
  expect(pages.length).toBeGreaterThan(3);
});

test('a right-to-left note prints in its own order', async ({ page }) => {
  const vary = () => ({ note: 'רעש TV חזק!' });
  await page.setContent(buildReport(nightsOfNoise(1, { vary })).job.html);
  const lefts = await page.getByText('TV').evaluate(({ firstChild: text }) =>
    ['ר', 'T', 'ח', '!'].map(character => {
      const range = text.ownerDocument.createRange();
      range.setStart(text, text.data.indexOf(character));
      range.setEnd(text, text.data.indexOf(character) + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual([...lefts].sort((a, b) => b - a));
});

for (const [country, count, nights, noteEvery] of [
  ['GB', 1, 1, 1],
  ['DE', 3, 13, 1],
  ['US', 60, 13, 1],
  ['PL', 240, 30, 10],
]) {
  test(`a ${country} report of ${count} with hard notes prints on its own pages`, async ({
    page,
  }) => {
    const vary = index =>
      index % noteEvery === 0 && { note: HARD_TEXTS[index % HARD_TEXTS.length] };
    const pages = await printed(
      page,
      buildReport(nightsOfNoise(count, { country, nights, vary })).job,
    );
    const rows = pages.join('\n').match(/^\d+ .* \d\d:\d\d:\d\d \d\d:\d\d:\d\d /gm);
    expect(rows).toHaveLength(count);
    await expect(page.locator('.page').first().getByRole('img')).toHaveCount(2);
  });
}

test('pages hold when the font runs about 8% wider', async ({ page }) => {
  const evidence = nightsOfNoise(60, { country: 'DE', vary: () => ({ note: HARD_TEXTS[0] }) });
  const letter = ownLetter(evidence, { opening: HARD_TEXTS[0].repeat(30) });
  for (const { job } of [buildReport(evidence), letter]) {
    const html = job.html.replace('</style>', 'p{letter-spacing:0.04em}</style>');
    expect((await printed(page, { html })).length).toBeGreaterThan(3);
  }
});
