export const profile = {
  title: 'Profile',
  edit: 'Edit profile',
  currentPassword: 'Current password',
  currentPasswordHint: 'Needed to change your email.',
  notifications: 'Notifications',
  settings: {
    boardUpdates: 'Board updates',
    listingAlerts: 'Listing alerts',
    inviteJoined: 'When a client joins',
    unreadEmails: 'Emails about unread messages',
  },
  notificationsOff: 'Notifications are off on this phone.',
  turnOn: 'Turn on',
  support: 'Contact support',
  privacyPolicy: 'Privacy policy',
  noAppForLink: 'No app on this phone can open that.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out and lose unsent items?',
  unsentWarning_one:
    '{{count}} item hasn’t been sent yet. Signing out deletes it, and any drafts.',
  unsentWarning_other:
    '{{count}} items haven’t been sent yet. Signing out deletes them, and any drafts.',
  draftWarning: 'Signing out deletes any drafts that you haven’t sent.',
  signOutAnyway: 'Sign out anyway',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'Your sign-in, personal details and private data are erased for good. People you share a board with keep what you posted there.',
  deleteConfirm: 'Delete my account',
};
