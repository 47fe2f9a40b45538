export const collaborations = {
  title: 'Collaborations',
  notifications: 'Notifications',
  unreadNotifications: 'Notifications, {{count}} unread',
  unsent_one: '{{count}} item couldn’t be sent.',
  unsent_other: '{{count}} items couldn’t be sent.',
  reviewUnsent: 'Review',
  memberState: {invited: 'Invited', member: 'Member'},
  draft: 'Draft: {{text}}',
  ownItem: 'You: {{text}}',
  noItems: 'No messages yet',
  muted: 'Muted',
  unread: '{{count}} unread',
  item: {
    deleted: 'Deleted',
    note: 'Note',
    photo: 'Photo',
    file: 'File',
    listing: 'Shared a home',
    search: 'Shared a search',
    like: 'Liked a home',
    dislike: 'Disliked a home',
    withText: '{{label}}: {{text}}',
  },
  chooseBoard: 'Choose a board',

  agentEmptyTitle: 'Start your first board',
  agentEmptyMessage:
    'Add or import a contact, then invite them. Your messages, homes and searches stay together in one place.',
  clientEmptyTitle: 'No boards yet',
  clientEmptyMessage:
    'Your agent’s invite opens a board that the two of you share.',
  inviteClient: 'Invite a client',
  chooseContact: 'Choose from my contacts',
  addContact: 'Add a new contact',
  importContacts: 'Import from this phone',
  pasteInvite: 'Paste an invite link',

  deleteTitle: 'Delete this collaboration?',
  deleteMessage:
    'The board will disappear for you and {{name}}. Only support can restore this.',

  inviteTitle: 'Invite {{name}}',
  inviteOffline: 'You’re offline. Invites need a connection.',
  sendBy: 'Send by',
  channel: {sms: 'Text message (SMS)', email: 'Email'},
  preview: 'Message preview',
  previewLink: '[their personal link]',
  noReplyNotice:
    'Porchnote sends this on your behalf. They can’t reply to it, so say hello on the board.',
  sendInvite: 'Send invite',
  resendInvite: 'Resend invite',
  shareLink: 'Share link',
  inviteSent: 'Invite sent to {{name}}',
  sendFailed: 'Send failed · Retry',
  notSent: 'Not sent · Share link',
  sending: 'Sending…',
  deliveryFailed:
    'The invite wasn’t delivered. Send it again, or share the link from your phone.',
  linkExpired: 'Their invite link has expired. Sending it again renews it.',
  channelUnavailable: {
    sms: 'Your Porchnote server can’t send texts. You can share the invite link from your phone instead.',
    email:
      'Your Porchnote server can’t send email. You can share the invite link from your phone instead.',
  },
  shareMessage: 'Join me on Porchnote to share your home search: {{inviteUrl}}',
  alreadyMember: '{{name}} has joined',
  openBoard: 'Open board',

  joinTitle: 'Join a board',
  inviteLinkLabel: 'Invite link',
  inviteLinkHint: 'Paste the link or the whole message from your agent.',
  inviteLinkInvalid:
    'That isn’t an invite link. Copy the link or the whole message from your agent.',
  paste: 'Paste',
  continue: 'Continue',
  invitedBy: '{{agentName}} invited you',
  joinMessage: 'Chat, share homes and keep your whole search on one board.',
  activityNotice:
    'While your collaboration is open, {{agentName}} can see the homes you view, the likes, dislikes and shares you post to this board, and when you sign in.',
  join: 'Join',
  inviteUnusable: 'This link no longer works',
  pasteAnother: 'Paste another link',
  clientsOnlyTitle: 'Only clients can join',
  clientsOnlyMessage:
    'You’re signed in as an agent. To accept this invite, sign out and open the link again.',
};
