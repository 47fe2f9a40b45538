export {useNotificationPresses} from './hooks/useOpenNotification';
export {NotificationsScreen} from './screens/NotificationsScreen';
