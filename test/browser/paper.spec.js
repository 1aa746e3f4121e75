import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';
import { buildReport } from '../../src/documents';
import { COUNTRY_CODES, letterChoiceOf } from '../../src/domain/profile/countries';
import { letterFor, nightsOfNoise } from '../documents/evidence';
import { fullProfile } from '../documents/profiles';

const PIXELS_PER_MM = 96 / 25.4;

const fiveHundredOf = text => [...text.repeat(500)].slice(0, 500).join('');

const HARD_TEXTS = [
  'Heavy bass, "again", woke us at Größe and Łódź. ',
  'W',
  'WWWM MMW@ ',
  'mmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmmm ',
  '楼上的噪音很大。',
  '😡🔊',
  'ЖШЩЮ ',
  'a\n',
  '\tx\r\n\r\n',
].map(fiveHundredOf);

const ownLetter = (evidence, edits) => letterFor(evidence, letterChoiceOf(evidence.profile), edits);

/** Runs in the page. */
function layoutFaults(sheets) {
  const sticksOut = (inner, outer) => {
    const [a, b] = [inner.getBoundingClientRect(), outer.getBoundingClientRect()];
    return (
      a.left < b.left - 1 || a.right > b.right + 1 || a.top < b.top - 1 || a.bottom > b.bottom + 1
    );
  };
  return sheets.flatMap((sheet, index) => {
    const [content, footer] = sheet.children;
    const all = selector => [...content.querySelectorAll(selector)];
    const faults = {
      'runs into its footer':
        content.getBoundingClientRect().bottom > footer.getBoundingClientRect().top,
      'has text wider than its box': all('p, h1, h2').some(
        box => box.scrollWidth > box.clientWidth + 1,
      ),
      'has a clipped label': all('text').some(label => sticksOut(label, label.closest('svg'))),
      'has a table without headings': all('table').some(table => !table.tHead),
      'ends in a heading': content.lastElementChild?.matches('h1, h2'),
      'is blank': content.textContent.trim() === '',
    };
    return Object.keys(faults).flatMap(fault =>
      faults[fault] ? `page ${index + 1} ${fault}` : [],
    );
  });
}

/** Prints a job, checks every page, and gives the text of each. */
async function printed(page, { html }) {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  expect(await page.locator('.page').evaluateAll(layoutFaults)).toEqual([]);

  const { text: pages } = await extractText(
    new Uint8Array(await page.pdf({ preferCSSPageSize: true })),
  );
  pages.forEach((text, index) =>
    expect(text).toMatch(
      new RegExp(`(Page|Seite|Strona) ${index + 1} (of|von|z) ${pages.length}\\b`),
    ),
  );
  return pages;
}

test('a usual letter is signed on page one, in every country', async ({ page }) => {
  for (const country of COUNTRY_CODES) {
    const evidence = nightsOfNoise(23, { country });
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
  expect(pages.at(-2)).toContain('word2499\nSam Example');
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

for (const [country, count, nights, noteEvery] of [
  ['GB', 1, 1, 1],
  ['DE', 3, 13, 1],
  ['US', 60, 13, 1],
  ['PL', 600, 30, 10],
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
    expect(rows).toHaveLength(Math.min(count, 500));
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
