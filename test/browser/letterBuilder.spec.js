import { expect, test } from './fixtures';
import { sharedFile, textOfPdf } from './sharedFiles';
import { stepsIn } from './steps';

test('Acceptance check 10, US letter', async ({ page, openApp, shareSheet }) => {
  const { openTab, tap, field } = stepsIn(page);
  const name = 'Zoë Größe-Łódź <b> & $& {today}';
  const store = await openApp({ sample: true });
  await openTab('Reports');
  await tap('Edit profile');
  await field('Full name').clear();
  await field('Flat or unit').fill('Apt #4');
  await tap('Back');

  await tap('Make letter');
  await expect(field('Full name')).toHaveAttribute('aria-invalid', 'true');
  await expect(field('Address')).toHaveAttribute('aria-invalid', 'false');
  await field('Full name').fill(name);
  await tap('Save and continue');
  await expect(page.getByText(`From: ${name}`)).toBeVisible();
  await expect(field('Letter text after the table')).toHaveValue(/Tex\. Prop\. Code/);
  await tap('Export letter');

  const text = await textOfPdf(await sharedFile(store, shareSheet));
  for (const part of [
    name,
    'Apt #4',
    'Larkmoor Commons',
    'Tex. Prop. Code ch. 209',
    'for reference only',
    '+1.5 dB',
  ]) {
    expect(text).toContain(part);
  }
});
