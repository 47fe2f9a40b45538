export const notifications = {
  title: 'Notifications',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Board updates and listing alerts will show up here.',
  unread: 'Unread',
};
