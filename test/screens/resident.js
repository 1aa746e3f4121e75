import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { DOUBLE_TAP_MS } from '../../src/components/ui';
import { createPhone, latestLauncher, record } from '../fakes/phone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const DateWheel = props => <View testID="wheel" {...props} />;

export const ONE_INCIDENT = [
  [35, 10],
  [70, 4],
  [35, 10],
];
export const THREE_INCIDENTS = [
  [61, 3],
  [35, 60],
  [72, 3],
  [35, 60],
  [63, 3],
  [35, 6],
];

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function show(launch) {
  await Promise.allSettled([launch]);
  AppState.addEventListener.mockClear();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App launcher={latestLauncher} DateWheel={DateWheel} />
    </SafeAreaProvider>,
  );
  await wait();
}

/** The whole app on a fake phone, past onboarding unless the settings say otherwise. */
export async function openApp({ settings, profile = {}, recorded, ...options } = {}) {
  const phone = await createPhone(options);
  const app = await phone.launch();
  app.preferences.saveSettings({ disclaimerAccepted: true, ...settings });
  app.preferences.saveProfile(profile);
  if (recorded) {
    await record(phone, app, ...recorded);
  }
  await show(Promise.resolve(app));
  return { phone, app, hear: (...sounds) => act(() => phone.hear(...sounds)) };
}

export const button = name => screen.getByRole('button', { name });
export const incidentRows = () => screen.queryAllByRole('button', { name: /^Incident at/ });

async function fire(element, ...event) {
  await act(async () => {
    fireEvent(element, ...event);
  });
  await wait(10);
}

const isGuarded = element =>
  !!element && (element.props.pointerEvents === 'box-only' || isGuarded(element.parent));

/** As a person does, it takes a moment over a control that has only just appeared. */
export async function press(element) {
  await wait(isGuarded(element) ? DOUBLE_TAP_MS : 0);
  await fire(element, 'press');
}

export const tapAtOnce = name => fire(button(name), 'press');
export const tap = name => press(screen.getAllByRole('button', { name }).at(-1));
export const choose = name => press(screen.getByRole('radio', { name }));
export const tick = name => press(screen.getByRole('checkbox', { name }));
export const openTab = name => press(screen.getByRole('tab', { name }));
export const type = (label, text) => fire(screen.getByLabelText(label), 'changeText', text);
export const flip = (name, isOn) => fire(screen.getByRole('switch', { name }), 'valueChange', isOn);
export const slide = (label, steps) => fire(screen.getByLabelText(label), 'slidingComplete', steps);

export async function onboard() {
  for (const name of ['Get started', 'I understand and accept', 'Continue']) {
    await tap(name);
  }
}

export async function turnWheel(name, date) {
  await tap(name);
  await fire(screen.getByTestId('wheel'), 'change', new Date(date));
  await tap('Done');
}

export async function pick(label, option) {
  await tap(new RegExp(`^${label}:`));
  const wheel = screen.UNSAFE_getByType('RNCPicker');
  const newIndex = wheel.props.items.findIndex(item => item.label === option);
  await fire(wheel, 'change', { nativeEvent: { newIndex, newValue: newIndex } });
  const sheet = screen.UNSAFE_getAllByType(Modal).find(modal => modal.props.visible);
  await tap('Done');
  await act(async () => sheet.props.onDismiss());
}

export const setAppState = state =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
