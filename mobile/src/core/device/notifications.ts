import type {PushMessage} from '@porchnote/contracts';
import type {Unsubscribe} from './subscription';

/** The operating system's notification tray and app badge. */
export interface NotificationTray {
  /** Shows `message`, replacing the displayed notification with the same id. */
  displayNotification(
    message: PushMessage,
    options: {isSilent: boolean},
  ): Promise<void>;
  listDisplayedNotifications(): Promise<PushMessage[]>;
  cancelNotification(id: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Reports each tap once. A tap that precedes the subscription, as on a cold start, is reported on subscribing. */
  onPress(listener: (message: PushMessage) => void): Unsubscribe;
}
