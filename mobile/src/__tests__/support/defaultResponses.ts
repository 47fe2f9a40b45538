import {buildServerConfig} from './builders';

/** An account without data, on a server that has every integration. */
export const DEFAULT_RESPONSES = {
  getFeed: {listings: [], nextCursor: null},
  getServerConfig: buildServerConfig(),
  listActivityEvents: {events: [], nextCursor: null},
  listBoardChanges: ({querystring}) => ({
    items: [],
    boardRevision: querystring.afterRevision,
  }),
  listBoardHomes: {homes: [], nextCursor: null, homeCount: 0, likedCount: 0},
  listBoardItems: {items: [], boardRevision: 0, hasMore: false},
  listCollaborations: {
    collaborations: [],
    nextCursor: null,
    totalUnreadCount: 0,
  },
  listContactAddresses: {emails: [], phones: []},
  listContacts: {contacts: [], nextCursor: null},
  listContactTags: {tags: []},
  listMapPins: {pins: []},
  listNotifications: {notifications: [], nextCursor: null},
  listReactions: {reactions: [], revision: 0, hasMore: false},
  listSavedSearches: {savedSearches: []},
  listVoiceNotes: {voiceNotes: []},
  recordListingActivity: null,
  searchListings: {listings: [], nextCursor: null},
  searchPlaces: {places: []},
  setPushToken: null,
  setReadCursor: null,
  signOut: null,
};
