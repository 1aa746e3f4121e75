import { stepsIn } from '../steps';

/** The morning review, from the Meter's card to its last step. It leaves the audio whole. */
export async function tourReview(page, look) {
  const { tap, tick, confirm, button } = stepsIn(page);

  await page.getByText(/groups? of sounds/).scrollIntoViewIfNeeded();
  await look('last-night');
  await tap('Review');
  await button('Go on').waitFor();
  await look('review');
  await tap(/^Play examples/);
  await page.getByText(/^Examples, /).waitFor();
  await tap('Ignore: ours or harmless');
  await button('Ignored. Change').waitFor();
  await tap('Music');
  await button('Music. Change').waitFor();
  await page.getByText(/^Examples, /).waitFor();
  await look('review-playing');
  await tap('It’s a mix');
  await look('review-split');
  await tap('Dog');
  await button('Dog. Change').waitFor();
  await tap('Go on');
  await tick('Woke me');
  await look('review-result');
  await page.getByText('Free it after every review').scrollIntoViewIfNeeded();
  await look('review-logged');
  await tap(/^Free \d/);
  await look('review-free-audio');
  await confirm('Cancel');
  await tap('Done');
}
