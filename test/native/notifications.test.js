const MICROPHONE = 128;
const LOCATION = 8;
const [DISMISSED, PRESS, ACTION_PRESS, DELIVERED] = [0, 1, 2, 3];
const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';

const MESSAGE = { title: 'Monitoring', body: '42.0 dB' };
const ONGOING = { ...MESSAGE, startedAtMs: 1_800_000_000_000, withLocation: false };

/** Notifee's own JavaScript runs, with its validation. Only its native module is replaced. */
function launchOn(os, { allowed = true, initial = null } = {}) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  Platform.OS = os;
  const tasks = {};
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provider) => {
    tasks[name] = data => provider()(data);
  });
  const answering = value => jest.fn().mockResolvedValue(value);
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: answering({ authorizationStatus: allowed ? 1 : 0 }),
    getInitialNotification: answering(initial),
    createChannels: answering(),
    setNotificationCategories: answering(),
    displayNotification: answering(),
    stopForegroundService: answering(),
    cancelAllNotificationsWithIds: answering(),
    cancelDisplayedNotification: answering(),
  };
  NativeModules.NotifeeApiModule = native;

  const handle = answering();
  require('../../src/native/notificationEvents').bindNotificationEvents(handle);
  return {
    notifier: require('../../src/native/notifier').notifier,
    native,
    tasks,
    handle,
    emit: (name, event) => DeviceEventEmitter.emit(name, event),
    shown: () => native.displayNotification.mock.lastCall[0],
  };
}

const settle = () => new Promise(resolve => setTimeout(resolve));
const isPending = promise => Promise.race([promise.then(() => false), settle().then(() => true)]);

describe('Android', () => {
  test('with location refused, the foreground service is started without the location type', async () => {
    const { notifier, shown } = launchOn('android');
    await notifier.showOngoing(ONGOING);

    expect(shown().android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [MICROPHONE],
      showChronometer: true,
      timestamp: ONGOING.startedAtMs,
    });
  });

  test('with location allowed, the service may use it', async () => {
    const { notifier, shown } = launchOn('android');
    await notifier.showOngoing({ ...ONGOING, withLocation: true });
    expect(shown().android.foregroundServiceTypes).toEqual([MICROPHONE, LOCATION]);
  });

  test('the service is updated from the background, but never started there', async () => {
    const { notifier, native, shown } = launchOn('android');
    const { AppState } = require('react-native');
    AppState.currentState = 'active';
    const leftJustAfterStart = notifier.showOngoing(ONGOING);
    AppState.currentState = 'background';
    await expect(leftJustAfterStart).rejects.toThrow('background');
    expect(native.displayNotification).not.toHaveBeenCalled();

    AppState.currentState = 'active';
    await notifier.showOngoing(ONGOING);
    AppState.currentState = 'background';
    await notifier.showOngoing({ ...ONGOING, startedAtMs: null });
    expect(shown().android).toMatchObject({
      asForegroundService: true,
      showChronometer: false,
      actions: [{ title: 'Stop & save' }],
    });
  });

  test('with notifications refused, the service still starts', async () => {
    const { notifier, shown } = launchOn('android', { allowed: false });
    await notifier.showOngoing(ONGOING);
    expect(shown().android.asForegroundService).toBe(true);
  });

  test("the service's task lasts through updates and ends with each session", async () => {
    const { notifier, tasks } = launchOn('android');
    for (let session = 0; session < 2; session++) {
      await notifier.showOngoing(ONGOING);
      const task = tasks[SERVICE_TASK]({});
      await notifier.showOngoing(ONGOING);
      expect(await isPending(task)).toBe(true);

      await notifier.clearOngoing();
      expect(await isPending(task)).toBe(false);
    }
    expect(await isPending(tasks[SERVICE_TASK]({}))).toBe(false);
  });

  test("a fresh process clears an earlier one's service and notification", async () => {
    const { notifier, native } = launchOn('android');
    await notifier.clearOngoing();

    expect(native.stopForegroundService).toHaveBeenCalled();
    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['ongoing']);
  });

  test('Stop & save works in front, and holds a background task open until saved', async () => {
    const { notifier, shown, emit, tasks, handle } = launchOn('android');
    await notifier.showOngoing(ONGOING);
    const [{ pressAction }] = shown().android.actions;
    const press = { type: ACTION_PRESS, detail: { notification: shown(), pressAction } };

    emit(EVENT, press);
    handle.mockReturnValue(new Promise(() => {}));

    expect(await isPending(tasks[EVENT](press))).toBe(true);
    expect(handle.mock.calls).toEqual([['stop'], ['stop']]);
  });

  test('an alert that launched the app opens the incidents', async () => {
    const { handle } = launchOn('android', { initial: { notification: { id: 'alert' } } });
    await settle();
    expect(handle.mock.calls).toEqual([['openIncidents']]);
  });
});

describe('iOS', () => {
  test('Stop & save works from a passive notification, in the background', async () => {
    const { notifier, native, shown, emit, handle } = launchOn('ios');
    await notifier.showOngoing(ONGOING);
    const [[category]] = native.setNotificationCategories.mock.lastCall;
    emit(`${EVENT}-background`, {
      type: ACTION_PRESS,
      detail: { pressAction: category.actions[0] },
    });

    expect(shown().ios).toMatchObject({ categoryId: category.id, interruptionLevel: 'passive' });
    expect(handle.mock.calls).toEqual([['stop']]);
  });

  test('refused notifications are not an error', async () => {
    const { notifier, native } = launchOn('ios', { allowed: false });
    native.displayNotification.mockRejectedValue(new Error('Not authorized'));
    await expect(notifier.showOngoing(ONGOING)).resolves.toBeUndefined();
  });
});

describe.each([
  ['the ongoing notification', n => n.showOngoing(ONGOING), undefined, 'openMeter'],
  ['a silent alert', n => n.showAlert(MESSAGE, false), undefined, 'openIncidents'],
  ['a sounding alert', n => n.showAlert(MESSAGE, true), 'default', 'openIncidents'],
  ['a notice', n => n.showNotice(MESSAGE), undefined, 'openMeter'],
])('%s', (_, show, sound, action) => {
  test(`${sound ? 'sounds' : 'is silent'} and does not vibrate`, async () => {
    const android = launchOn('android');
    await show(android.notifier);
    const [channels] = android.native.createChannels.mock.lastCall;
    const channel = channels.find(({ id }) => id === android.shown().android.channelId);
    const ios = launchOn('ios');
    await show(ios.notifier);

    expect([channel.sound, channel.vibration]).toEqual([sound, false]);
    expect(ios.shown().ios.sound).toBe(sound);
  });

  test(`gives ${action} on a tap, and nothing on delivery or dismissal`, async () => {
    const { notifier, shown, emit, handle } = launchOn('android');
    await show(notifier);
    for (const type of [DELIVERED, DISMISSED, PRESS]) {
      emit(EVENT, { type, detail: { notification: shown() } });
    }

    expect(shown().android.pressAction.launchActivity).toBe('default');
    expect(handle.mock.calls).toEqual([[action]]);
  });
});
