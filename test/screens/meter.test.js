import { act, screen } from '@testing-library/react-native';
import { createPhone, startMonitoring } from '../fakes/phone';
import {
  button,
  flip,
  incidentRows,
  openApp,
  openTab,
  setAppState,
  show,
  tap,
  tapAtOnce,
  wait,
} from './resident';

async function onboard() {
  for (const name of [
    'Get started',
    'I understand and accept',
    'Allow microphone',
    'Allow notifications',
  ]) {
    await tap(name);
  }
}

test('onboarding asks for each permission in turn, on the first launch only', async () => {
  const { phone, app } = await openApp({ settings: { disclaimerAccepted: false } });
  expect(phone.microphone.isOpen()).toBe(false);
  await onboard();
  await tap('Allow location');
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

test('Acceptance check 1, denied microphone', async () => {
  const { phone, hear } = await openApp({
    refused: ['microphone'],
    settings: { disclaimerAccepted: false },
  });
  await onboard();
  await tap('Not now');
  expect(screen.getByText(/needs the microphone/)).toBeVisible();
  expect(button('Start monitoring')).toBeDisabled();
  await tap('Open settings');
  expect(phone.permissions.openSettings).toHaveBeenCalled();

  phone.refused = [];
  await setAppState('active');
  await hear([42, 1]);
  expect(screen.getByLabelText('Level 42.0 dB')).toBeVisible();
  expect(button('Start monitoring')).toBeEnabled();
});

test('each colour has its word', async () => {
  const { hear } = await openApp();
  for (const [db, word] of [
    [49.9, 'Below'],
    [50, 'Near'],
    [55, 'Above'],
  ]) {
    await hear([db, 0.25]);
    expect(screen.getByText(`${word} threshold`)).toBeVisible();
  }
});

test('a night from Start to its saved session', async () => {
  const { app, hear } = await openApp();
  await flip('Also log barking, footsteps and banging', true);
  await tap('Start monitoring');
  await tapAtOnce('Stop & save');
  expect(app.stores.monitoring.getState().status).toBe('recording');
  await tap('Got it');
  expect(screen.queryByText('Leaving it on overnight?')).toBeNull();

  await hear([70, 0.5], [35, 1], [70, 0.5], [35, 1], [70, 1], [35, 20]);
  await tap('Log this now');
  await tap('Stop & save');

  expect(screen.getByText('24 s with 2 incidents')).toBeOnTheScreen();
  expect(screen.getByText('3 bursts, loud for 2 s')).toBeVisible();
  expect(screen.getByText('Marked by hand')).toBeVisible();
});

test('with notifications refused the alert shows on the open tab, and leads to the incidents', async () => {
  const { phone, hear } = await openApp({ refused: ['notifications'] });
  await tap('Start monitoring');
  await openTab('Settings');
  await hear([70, 3]);
  await tap(/Noise at 70.0 dB/);
  expect(incidentRows()).toHaveLength(1);
  expect(phone.notifier.alerts).toEqual([]);
});

test('tapping an alert notification opens the incidents', async () => {
  const { app } = await openApp();
  await tap('Calibrate');
  await act(() => app.handleNotificationAction('openIncidents'));
  expect(screen.getByText('No incidents yet')).toBeVisible();
});

test('a session saved from the notification is shown on return to the app', async () => {
  const { app, hear } = await openApp();
  await tap('Start monitoring');
  await setAppState('background');
  await hear([70, 3]);
  await act(() => app.handleNotificationAction('stop'));
  await setAppState('active');
  expect(screen.getByText('3 s with 1 incident')).toBeOnTheScreen();
  expect(incidentRows()).toHaveLength(1);
});

test('before Start it says how many hours fit, when they are under ten', async () => {
  const { phone } = await openApp();
  expect(screen.queryByText(/Storage has room/)).toBeNull();
  phone.files.freeBytes = async () => 50e6 + 3 * 115.2e6;
  await setAppState('active');
  expect(screen.getByText('Storage has room for about 3 h 00 min of audio.')).toBeVisible();
});

test('after a kill, a banner leads to the interrupted session', async () => {
  const { phone } = await startMonitoring({ settings: { disclaimerAccepted: true } });
  await phone.hear([70, 5]);
  await show(phone.launch());
  await tap('Review session');
  expect(incidentRows()).toHaveLength(1);
  await tap('Back');
  expect(screen.queryByText('Monitoring was interrupted')).toBeNull();
});

test('a database from a newer release is left alone, and the error is shown', async () => {
  const phone = await createPhone();
  (await phone.launch()).preferences.saveProfile({ fullName: 'Kept' });
  phone.sql.execute('PRAGMA user_version = 99');
  await show(phone.launch());
  await wait();
  expect(screen.getByText(/newer version of Earwitness/)).toBeVisible();
  expect(phone.sql.execute('SELECT json FROM profile')).toEqual([{ json: '"Kept"' }]);
});

test.each([
  ['openIncidents', 'All dates'],
  ['stop', 'Delete session'],
])('%s from a notification is followed when the screens first appear', async (action, name) => {
  const { phone, app } = await startMonitoring({ settings: { disclaimerAccepted: true } });
  await phone.hear([70, 3]);
  await app.handleNotificationAction(action);
  await show(Promise.resolve(app));
  expect(button(name)).toBeVisible();
});
