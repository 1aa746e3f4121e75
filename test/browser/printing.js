import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

const fiveHundredOf = text => [...text.repeat(500)].slice(0, 500).join('');

export const HARD_TEXTS = [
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

/** Runs in the page. */
function layoutFaults(sheets) {
  const sticksOut = (inner, outer) => {
    const [a, b] = [inner.getBoundingClientRect(), outer.getBoundingClientRect()];
    return (
      a.left < b.left - 1 || a.right > b.right + 1 || a.top < b.top - 1 || a.bottom > b.bottom + 1
    );
  };
  const collide = (a, b) =>
    a.left < b.right && b.left < a.right && Math.abs(a.top - b.top) < 0.7 * a.height;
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
      'has labels that overlap': all('svg').some(drawing =>
        [...drawing.querySelectorAll('text')]
          .map(label => label.getBoundingClientRect())
          .some((a, at, boxes) => boxes.slice(at + 1).some(b => collide(a, b))),
      ),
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
export async function printed(page, { html }) {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  expect(await page.locator('.page').evaluateAll(layoutFaults)).toEqual([]);

  const { text: pages } = await extractText(
    new Uint8Array(await page.pdf({ preferCSSPageSize: true })),
  );
  pages.forEach((text, index) =>
    expect(text).toMatch(
      new RegExp(`(Page|Seite|Strona) ${index + 1} (of|von|z|de) ${pages.length}\\b`),
    ),
  );
  return pages;
}
