import notifee, { AuthorizationStatus, type Notification } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { Notifier } from '../types';
import {
  alertNotification,
  CHANNELS,
  noticeNotification,
  NOTIFICATION_IDS,
  ONGOING_CATEGORY,
  ongoingNotification,
} from './notifications';

let isRegistered = false;
let isServiceRunning = false;
let monitoringEnded: Promise<void> | undefined;
let endMonitoring: (() => void) | undefined;

/** The task of Android's foreground service. Timers run in the background only while it lasts. */
export const runForegroundService = async () => monitoringEnded;

/** Only iOS fails when refused. Android hides the notification and still runs its service. */
async function isRefusedOnIos() {
  if (Platform.OS !== 'ios') return false;
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus < AuthorizationStatus.AUTHORIZED;
}

/** False when nothing can be shown. */
async function prepare() {
  if (await isRefusedOnIos()) return false;
  if (!isRegistered) {
    await notifee.createChannels(Object.values(CHANNELS));
    await notifee.setNotificationCategories([ONGOING_CATEGORY]);
    isRegistered = true;
  }
  return true;
}

async function display(notification: Notification) {
  if (await prepare()) await notifee.displayNotification(notification);
}

export const notifier: Notifier = {
  async showOngoing(message) {
    if (!(await prepare())) return;
    // Android would throw later, where JavaScript cannot catch it.
    if (Platform.OS === 'android' && !isServiceRunning && AppState.currentState === 'background') {
      throw new Error('The foreground service cannot start from the background.');
    }
    monitoringEnded ??= new Promise(resolve => {
      endMonitoring = resolve;
    });
    await notifee.displayNotification(ongoingNotification(message));
    isServiceRunning = true;
  },

  async clearOngoing() {
    endMonitoring?.();
    monitoringEnded = undefined;
    isServiceRunning = false;
    await notifee.stopForegroundService();
    await notifee.cancelDisplayedNotification(NOTIFICATION_IDS.ongoing);
  },

  showAlert: (message, withSound) => display(alertNotification(message, withSound)),
  showNotice: message => display(noticeNotification(message)),
  clearAll: () => notifee.cancelDisplayedNotifications(),
};
