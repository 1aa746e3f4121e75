import notifee, { AuthorizationStatus, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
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

async function display(notification: Notification) {
  if (await isRefusedOnIos()) return;
  if (!isRegistered) {
    await notifee.createChannels(Object.values(CHANNELS));
    await notifee.setNotificationCategories([ONGOING_CATEGORY]);
    isRegistered = true;
  }
  await notifee.displayNotification(notification);
}

export const notifier: Notifier = {
  showOngoing(message) {
    monitoringEnded ??= new Promise(resolve => {
      endMonitoring = resolve;
    });
    return display(ongoingNotification(message));
  },

  async clearOngoing() {
    endMonitoring?.();
    monitoringEnded = undefined;
    await notifee.stopForegroundService();
    await notifee.cancelDisplayedNotification(NOTIFICATION_IDS.ongoing);
  },

  showAlert: (message, withSound) => display(alertNotification(message, withSound)),
  showNotice: message => display(noticeNotification(message)),
};
