import { androidManifest, isAndroid, sendEvent, sendsEvents } from '../system';
import { isInFront } from './appState';
import { startHeadlessTask } from './headlessTasks';
import { isGranted } from './permissions';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const ACTION_PRESS = 2;
const SERVICE_TYPES = { 8: 'location', 128: 'microphone' };
const [, declaredTypes] = androidManifest.match(/android:foregroundServiceType="(.+)"/);

let channels = [];
let categories = [];
let service = null;

/** The notifications on show, by id. */
export const shade = new Map();

/** Null while no foreground service runs. */
export const serviceTypes = () => service && service.types;

function startService(notification) {
  const types = notification.android.foregroundServiceTypes.map(type => SERVICE_TYPES[type]);
  if (!isInFront() || !types.every(type => isGranted(type) && declaredTypes.includes(type))) {
    // The call has been answered by then, so JavaScript can catch nothing.
    console.error(`Android would crash on starting a service for ${types}`);
  }
  service = { id: notification.id, types };
  startHeadlessTask(SERVICE_TASK, { notification });
}

export function pressOnLockScreen(id, buttonTitle) {
  const notification = shade.get(id);
  const { actions } = isAndroid
    ? notification.android
    : categories.find(category => category.id === notification.ios.categoryId);
  const action = actions.find(({ title }) => title === buttonTitle);
  const pressAction = isAndroid ? action.pressAction : { id: action.id };
  const event = { type: ACTION_PRESS, detail: { notification, pressAction } };
  if (isAndroid) startHeadlessTask(EVENT, event);
  else sendEvent(`${EVENT}-background`, event);
}

/** A service's notification stays until the service stops. */
const cancel = ids => ids.filter(id => id !== service?.id).forEach(id => shade.delete(id));

const android = {
  ANDROID_API_LEVEL: 36,
  createChannels: async made => (channels = made),
  cancelAllNotificationsWithIds: async ids => cancel(ids),

  async displayNotification(notification) {
    const { channelId, asForegroundService } = notification.android;
    if (asForegroundService && !service) startService(notification);
    if (isGranted('notifications') && channels.some(({ id }) => id === channelId)) {
      shade.set(notification.id, notification);
    }
  },

  async stopForegroundService() {
    shade.delete(service?.id);
    service = null;
  },
};

const ios = {
  getNotificationSettings: async () => ({
    authorizationStatus: isGranted('notifications') ? 1 : -1,
  }),
  setNotificationCategories: async made => (categories = made),
  displayNotification: async notification => shade.set(notification.id, notification),
  cancelDisplayedNotification: async id => cancel([id]),
};

export const NotifeeApiModule = {
  ...sendsEvents,
  ...(isAndroid ? android : ios),
  getInitialNotification: async () => null,
  cancelDisplayedNotifications: async () => cancel([...shade.keys()]),
};
