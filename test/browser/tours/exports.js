import { stepsIn } from '../steps';

/** The dates, and the question that Export CSV asks where spreadsheets write decimal commas. */
export async function tourExports(page, look) {
  const { tap, openTab, choose, confirm } = stepsIn(page);
  await page.goto(new URL('/?sample=DE', page.url()).href);
  await openTab('Reports');
  await tap(/^Last 7 days/);
  await look('report-dates');
  await choose('Other dates');
  await look('report-other-dates');
  await tap('Export CSV');
  await look('csv-style');
  await confirm('Close');
}
