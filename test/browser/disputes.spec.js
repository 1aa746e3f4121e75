import { openDispute } from './disputes';
import { expect, test } from './fixtures';
import { stepsIn } from './steps';

async function openCase(page, dispute) {
  const steps = stepsIn(page);
  const opened = await openDispute(page, dispute);
  await steps.openTab('Reports');
  await steps.tap(/^Your case/);
  return {
    ...steps,
    ...opened,
    see: text => expect.soft(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    async comeBackOn(day) {
      await steps.tap('Back');
      await opened.moveClockTo(day);
      await steps.tap(/^Your case/);
    },
  };
}

const testIn = (timezoneId, name, run) =>
  test.describe(() => {
    test.use({ timezoneId });
    test(name, run);
  });

testIn('Europe/London', 'Leeds, from a friendly note to the ombudsman', async ({ page }) => {
  const { tap, field, see, send, share, comeBackOn } = await openCase(page, {
    country: 'GB',
    at: '23:30:00.000+01:00',
  });
  await tap('Write the note');
  await send('neighbour', '10 May 2027', 'for reference only');

  await comeBackOn('2027-05-25');
  await see('The noise goes on');
  await tap('Write the letter');
  await send('landlord', /neighbour on 10 May 2027/, 'by 8 June 2027');

  await comeBackOn('2027-06-09');
  await see('You asked for an answer by 8 June. You have logged 5 more disturbed nights');
  await tap('Write a reminder');
  await send('landlord', 'Reminder', 'letter of 25 May 2027', /\b5 [a-z ]*since my last letter/);
  await tap('They replied');
  await field('Their reference number').fill('HH-77');
  await tap('Save');

  await comeBackOn('2027-06-24');
  await tap('Write the letter');
  await send('landlord', 'Formal complaint', 'HH-77', '25 May 2027 and 9 June 2027');

  await comeBackOn('2027-07-20');
  await see('Housing Ombudsman');
  await see('12 months');
  expect(await share('Make the report')).toMatch(/10 May 2027.*25 May 2027.*9 Jun.*24 Jun/);
});

testIn('Europe/Berlin', 'Berlin, to payment under reservation', async ({ page }) => {
  const { tap, see, send, comeBackOn } = await openCase(page, {
    country: 'DE',
    at: '23:30:00.000+02:00',
  });
  await tap(/^First letter to/);
  await see(/Keep paying/);
  await see(/Zahlen Sie/);
  await send('landlord', '24.05.2027');

  await comeBackOn('2027-05-25');
  await tap('Write a reminder');
  await send('landlord', 'Erinnerung', 'vom 10.05.2027');

  await comeBackOn('2027-06-09');
  await tap('Write the letter');
  await send(
    'landlord',
    /10\.05\.2027 und (am |vom )?25\.05\.2027/,
    'unter dem Vorbehalt der Rückforderung',
  );
});

testIn('America/Chicago', 'Texas, from the HOA to animal control', async ({ page }) => {
  const { tap, openTab, see, send, moveClockTo } = await openCase(page, {
    country: 'US',
    noiseType: 'dog',
    at: '23:30:00.000-05:00',
  });
  await tap(/^First letter to Larkmoor/);
  await send('association', 'Dear Members of the Board', 'May 24, 2027');

  await tap('Back');
  await moveClockTo('2027-05-25');
  await openTab('Meter');
  await see(/Homeowners Association has not replied/);
  await tap('Open your case');
  await tap(/^First letter to City Animal/);
  await send(
    'animals',
    'barking',
    /Homeowners Association on May 10, 2027/,
    /^(?!.*Members of the Board)/,
  );
});

testIn('Australia/Sydney', 'Sydney, over early building work', async ({ page }) => {
  const { tap, send, comeBackOn } = await openCase(page, {
    country: 'AU',
    noiseType: 'construction',
    at: '06:10:00.000+10:00',
  });
  await tap('Write the letter');
  await send('authority', /6:10\sam/, /7(:00)?\sam/);

  await comeBackOn('2027-06-08');
  await tap('Write a reminder');
  await send('authority', 'letter of 10 May 2027');
});

testIn('America/Toronto', 'Montréal, to a mise en demeure', async ({ page }) => {
  const { tap, tick, field, see, send, comeBackOn } = await openCase(page, {
    country: 'CA',
    at: '23:30:00.000-04:00',
  });
  await tap(/^First letter to/);
  await tick('In English');
  await expect(field('Subject')).toHaveValue(/Noise affecting/);
  await tick('In English');
  await send('landlord', 'Montréal, le 10 mai 2027');

  await comeBackOn('2027-05-25');
  await tap('Write a reminder');
  await send('landlord', 'Rappel', 'du 10 mai 2027');

  await comeBackOn('2027-06-09');
  await tap('Write the letter');
  await send('landlord', 'SOUS TOUTES RÉSERVES', 'Mise en demeure', '10 mai 2027', '25 mai 2027');

  await comeBackOn('2027-06-25');
  await see('Tribunal administratif du logement');
});
