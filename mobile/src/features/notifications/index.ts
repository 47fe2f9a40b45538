export {useMarkJoinNotificationRead} from './hooks/useMarkJoinNotificationRead';
export {useNotificationPresses} from './hooks/useOpenNotification';
export {NotificationsScreen} from './screens/NotificationsScreen';
