import {
  AndroidImportance,
  type AndroidChannel,
  type Notification,
  type NotificationIOS,
} from '@notifee/react-native';
import {pushMessageSchema, type PushMessage} from '@porchnote/contracts';
import {palette} from '@shared/constants/theme.config';
import {i18n} from '@shared/i18n';
import {Platform} from 'react-native';

const ALERTING_IOS_OPTIONS: NotificationIOS = {sound: 'default'};
const SILENT_IOS_OPTIONS: NotificationIOS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: {
    alert: false,
    banner: false,
    sound: false,
    list: true,
  },
};

/** Android takes sound and banner from the channel, so a silent notification needs its own. */
export function buildChannel(isSilent: boolean): AndroidChannel {
  return isSilent
    ? {
        id: 'silent',
        name: i18n.t('device.silentChannel'),
        importance: AndroidImportance.LOW,
      }
    : {
        id: 'alerts',
        name: i18n.t('device.alertingChannel'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      };
}

/** Notifee renders the title and body as HTML on Android. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}

export function buildNotification(
  message: PushMessage,
  {channelId, isSilent}: {channelId: string; isSilent: boolean},
): Notification {
  return {
    id: message.id,
    title: escapeText(message.title),
    body: escapeText(message.body),
    data: {message: JSON.stringify(message)},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: palette.primary,
      pressAction: {id: 'default'},
      onlyAlertOnce: isSilent,
      showTimestamp: true,
    },
    ios: isSilent ? SILENT_IOS_OPTIONS : ALERTING_IOS_OPTIONS,
  };
}

/** Returns undefined for a notification that the system made, such as a group summary. */
export function parseNotification(
  notification: Notification | undefined,
): PushMessage | undefined {
  const json = notification?.data?.message;
  return typeof json === 'string'
    ? pushMessageSchema.safeParse(JSON.parse(json)).data
    : undefined;
}
