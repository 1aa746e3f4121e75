import {
  type AndroidChannel,
  AndroidDefaults,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import type { Message, OngoingMessage } from '../types';

/** Each notification replaces the last of its kind, so a noisy night leaves one alert. */
export const NOTIFICATION_IDS = { ongoing: 'ongoing', alert: 'alert', notice: 'notice' } as const;

export const STOP_BUTTON = { id: 'stop', title: 'Stop & save' };

export const ONGOING_CATEGORY: IOSNotificationCategory = {
  id: 'monitoring',
  actions: [STOP_BUTTON],
};

/** A vibrating phone would wake its owner and hear itself. */
const channel = (id: string, name: string, importance: AndroidImportance): AndroidChannel => ({
  id,
  name,
  importance,
  vibration: false,
});

/** Android fixes a channel's sound when it is made, so alerts need two. */
export const CHANNELS = {
  ongoing: channel('monitoring', 'Monitoring', AndroidImportance.LOW),
  silentAlert: channel('silent-alerts', 'Silent noise alerts', AndroidImportance.HIGH),
  soundingAlert: {
    ...channel('sounding-alerts', 'Noise alerts with sound', AndroidImportance.HIGH),
    sound: 'default',
  },
  notice: channel('notices', 'Recording problems', AndroidImportance.DEFAULT),
};

const ANDROID_BASE: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#08820e',
  pressAction: { id: 'default' },
  // Android 7 has no channels, and would otherwise ring and vibrate.
  defaults: [AndroidDefaults.LIGHTS],
};

const {
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
  FOREGROUND_SERVICE_TYPE_LOCATION: LOCATION,
} = AndroidForegroundServiceType;

export function ongoingNotification(message: OngoingMessage): Notification {
  return {
    id: NOTIFICATION_IDS.ongoing,
    title: message.title,
    body: message.body,
    android: {
      ...ANDROID_BASE,
      channelId: CHANNELS.ongoing.id,
      asForegroundService: true,
      // A type whose permission is missing crashes the app where JavaScript cannot catch it.
      foregroundServiceTypes: message.withLocation ? [MICROPHONE, LOCATION] : [MICROPHONE],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(message.startedAtMs === null
        ? { style: { type: AndroidStyle.BIGTEXT, text: message.body } }
        : { showChronometer: true, timestamp: message.startedAtMs }),
      visibility: AndroidVisibility.PUBLIC,
      actions: [{ title: STOP_BUTTON.title, pressAction: { id: STOP_BUTTON.id } }],
    },
    ios: {
      categoryId: ONGOING_CATEGORY.id,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { list: true, banner: false, sound: false },
    },
  };
}

export function alertNotification({ title, body }: Message, withSound: boolean): Notification {
  const sound = withSound ? { sound: 'default' } : {};
  const channelId = (withSound ? CHANNELS.soundingAlert : CHANNELS.silentAlert).id;
  return {
    id: NOTIFICATION_IDS.alert,
    title,
    body,
    android: { ...ANDROID_BASE, ...sound, channelId, showTimestamp: true },
    ios: sound,
  };
}

export function noticeNotification({ title, body }: Message): Notification {
  return {
    id: NOTIFICATION_IDS.notice,
    title,
    body,
    android: {
      ...ANDROID_BASE,
      channelId: CHANNELS.notice.id,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
  };
}
