import { stepsIn } from '../steps';

/** The question that Export CSV asks where spreadsheets write decimal commas. */
export async function tourExports(page, look) {
  const { tap, openTab, confirm } = stepsIn(page);
  await page.goto(new URL('/?sample=DE', page.url()).href);
  await openTab('Reports');
  await tap('Export CSV');
  await look('csv-style');
  await confirm('Close');
}
