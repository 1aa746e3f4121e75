import { openDispute } from './disputes';
import { expect, test } from './fixtures';
import { stepsIn } from './steps';

test('Acceptance check 10, US letter', async ({ page }) => {
  const { openTab, tap, field, button } = stepsIn(page);
  const name = 'Zoë Größe-Łódź <b> & $& {today}';
  const { share } = await openDispute(page, {
    country: 'US',
    profile: { fullName: '', unit: 'Apt #4' },
  });
  await openTab('Reports');

  await tap('Make letter');
  await expect(field('Full name')).toHaveAttribute('aria-invalid', 'true');
  await expect(field('Address')).toHaveAttribute('aria-invalid', 'false');
  await field('Full name').fill(name);
  await tap('Save and continue');
  await expect(button(/^Edit sender/)).toContainText(name);
  await expect(button(/^Edit recipient/)).toContainText('Larkmoor Commons');
  await expect(field('What you ask for')).toHaveValue(/Tex\. Prop\. Code/);

  const text = await share('Export letter');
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

test('an edited draft outlasts Back, export, the profile, another addressee and a kill', async ({
  page,
}) => {
  const { openTab, tap, choose, field } = stepsIn(page);
  const { share } = await openDispute(page, { country: 'GB' });
  const opening = field('What has happened');
  await openTab('Reports');
  await tap('Make letter');
  const edited = `I work night shifts. ${await opening.inputValue()}`;
  await opening.fill(edited);
  await field('P.S.').fill('Call me after noon.');

  const addressTo = async role => {
    await tap(/^To: /);
    await choose(role);
  };
  const ordeals = [
    [() => tap('Back'), () => tap('Make letter')],
    [() => tap('Edit profile'), () => tap('Back')],
    [
      () => addressTo('Council'),
      () => expect(opening).not.toHaveValue(edited),
      () => addressTo('Landlord'),
    ],
    [
      async () =>
        expect(await share('Export letter')).toMatch(
          /I work night shifts\..*Priya Ashdown P\.S\. Call me after noon/,
        ),
      () => tap('Not yet'),
    ],
    [() => page.reload(), () => openTab('Reports'), () => tap('Make letter')],
  ];
  for (const steps of ordeals) {
    for (const step of steps) {
      await step();
    }
    await expect(opening).toHaveValue(edited);
  }
});
