export const device = {
  alertingChannel: 'Messages and alerts',
  silentChannel: 'Quiet updates',
  listingPin: 'Home for {{price}}',
  clusterPin: '{{count}} homes',
};
