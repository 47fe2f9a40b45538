import {randomUUID} from 'node:crypto';

// The builders' defaults describe one agent, one client and their board.
export const AGENT_ID = randomUUID();
export const CLIENT_ID = randomUUID();
export const CONTACT_ID = randomUUID();
export const BOARD_ID = randomUUID();
export const TIMESTAMP = '2025-06-02T17:00:00.000Z';

export function buildAgent(fields = {}) {
  return {
    id: AGENT_ID,
    role: 'agent',
    name: 'Ann Agent',
    email: 'ann@example.com',
    phone: null,
    authProvider: 'password',
    notificationSettings: {
      boardUpdates: true,
      listingAlerts: true,
      inviteJoined: true,
      unreadEmails: true,
    },
    createdAt: TIMESTAMP,
    ...fields,
  };
}

export function buildClient(fields = {}) {
  return buildAgent({
    id: CLIENT_ID,
    role: 'client',
    name: 'Carl Client',
    email: 'carl@example.com',
    ...fields,
  });
}

export function buildCollaboration({otherMember = {}, ...fields} = {}) {
  return {
    id: BOARD_ID,
    agentId: AGENT_ID,
    contactId: CONTACT_ID,
    clientUserId: CLIENT_ID,
    memberState: 'member',
    inviteChannel: 'email',
    inviteDeliveryState: 'sent',
    inviteUrl: null,
    invitedAt: TIMESTAMP,
    joinedAt: TIMESTAMP,
    lastActivityAt: TIMESTAMP,
    boardRevision: 0,
    unreadCount: 0,
    lastReadSequenceNumber: 0,
    isMuted: false,
    lastItem: null,
    otherMember: {
      name: 'Carl Client',
      phone: null,
      lastReadSequenceNumber: 0,
      isAccountDeleted: false,
      ...otherMember,
    },
    ...fields,
  };
}

export function buildBoardItem({sequenceNumber = 1, ...fields} = {}) {
  return {
    id: randomUUID(),
    collaborationId: BOARD_ID,
    authorId: CLIENT_ID,
    kind: 'message',
    sequenceNumber,
    revision: sequenceNumber,
    text: `Message ${sequenceNumber}`,
    listingId: null,
    savedSearchId: null,
    mediaKey: null,
    mediaMime: null,
    media: null,
    replyToItemId: null,
    reactionValue: null,
    createdAt: TIMESTAMP,
    editedAt: null,
    deletedAt: null,
    ...fields,
  };
}

export function buildListing(fields = {}) {
  return {
    id: randomUUID(),
    mlsNumber: '2400001',
    status: 'active',
    price: 500_000,
    address: '12 Alder St, Seattle, WA 98103',
    lat: 47.66,
    lng: -122.34,
    beds: 3,
    baths: 2,
    sqft: 1600,
    type: 'house',
    taxAnnual: null,
    hoaMonthly: null,
    photos: ['https://photos.example/1.jpg'],
    videoUrl: null,
    tourUrl: null,
    description: 'A bright house with a fenced yard.',
    officeName: 'Alder Realty',
    rating: null,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildContact(fields = {}) {
  return {
    id: randomUUID(),
    agentId: AGENT_ID,
    name: 'Carl Client',
    email: 'carl@example.com',
    phone: null,
    tags: [],
    preferences: {},
    userId: null,
    createdAt: TIMESTAMP,
    collaboration: null,
    wasInvited: false,
    ...fields,
  };
}

export function buildSavedSearch(fields = {}) {
  return {
    id: randomUUID(),
    ownerId: AGENT_ID,
    collaborationId: null,
    name: 'Ballard houses',
    filters: {statuses: ['active', 'coming_soon']},
    areaLabel: null,
    alertsOn: true,
    lastCheckedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildPushMessage(fields = {}) {
  return {
    id: randomUUID(),
    type: 'board_update',
    refType: 'collaboration',
    refId: BOARD_ID,
    title: 'Carl Client',
    body: 'Message 1',
    alertCount: 1,
    ...fields,
  };
}

export function buildNotification(fields = {}) {
  return buildPushMessage({
    userId: AGENT_ID,
    isMuted: false,
    readAt: null,
    updatedAt: TIMESTAMP,
    ...fields,
  });
}

export function buildServerConfig(fields = {}) {
  return {
    isEmailAvailable: true,
    isSmsAvailable: true,
    isListingFeedAvailable: true,
    isTranscriptionAvailable: true,
    singleSignOn: {issuer: 'https://sso.example', clientId: 'porchnote'},
    supportEmail: null,
    privacyPolicyUrl: null,
    ...fields,
  };
}
