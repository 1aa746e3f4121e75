import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { PRIVACY_POLICY } from '../../src/screens/settings/PrivacyScreen';
import { button, onboard, openApp, openTab, show, tap, tapAtOnce } from './resident';

test('onboarding asks for each permission in turn, on the first launch only', async () => {
  const { phone, app } = await openApp({ settings: { disclaimerAccepted: false } });
  expect(phone.microphone.isOpen()).toBe(false);
  await onboard();
  expect(phone.permissions.request.mock.calls.flat()).toEqual([
    'microphone',
    'notifications',
    'location',
  ]);
  expect(app.stores.settings.getState().locationEnabled).toBe(true);

  screen.unmount();
  await show(phone.launch());
  expect(button('Start monitoring')).toBeEnabled();
});

test('a double tap cannot accept the disclaimer unseen', async () => {
  await openApp({ settings: { disclaimerAccepted: false } });
  await tap('Get started');
  await tapAtOnce('I understand and accept');
  expect(screen.getByText('Readings are for reference only')).toBeVisible();
});

test('onboarding goes on after a restart from where it was', async () => {
  const { phone } = await openApp({ settings: { disclaimerAccepted: false } });
  await tap('Get started');
  await tap('I understand and accept');
  screen.unmount();
  await show(phone.launch());
  await tap('Continue');
  expect(button('Start monitoring')).toBeEnabled();
});

test('the privacy policy in the app is the published one', async () => {
  await openApp();
  await openTab('Settings');
  await tap(/^Privacy policy/);
  const published = readFileSync('docs/privacy.md', 'utf8').replace(/\s+/g, ' ');
  for (const { text } of PRIVACY_POLICY) {
    expect(screen.getByText(text)).toBeVisible();
    expect(published).toContain(text);
  }
});
