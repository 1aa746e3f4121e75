import notifee, { type Event, type EventDetail, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationAction } from '../types';
import { NOTIFICATION_IDS, STOP_BUTTON } from './notifications';
import { runForegroundService } from './notifier';

function actionOf({ notification, pressAction }: EventDetail): NotificationAction {
  if (pressAction?.id === STOP_BUTTON.id) return 'stop';
  return notification?.id === NOTIFICATION_IDS.alert ? 'openIncidents' : 'openMeter';
}

/** Call once, as the bundle loads: a press can start the process with nothing rendered. */
export function bindNotificationEvents(handle: (action: NotificationAction) => Promise<void>) {
  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handle(actionOf(detail));
  }

  notifee.registerForegroundService(runForegroundService);
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  // Android can drop the press that launched the app. iOS holds it back and sends it as an event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => initial && handle(actionOf(initial)));
  }
}
