export {restoreBoard} from './board/boardCache';
export {
  closeBoard,
  openBoard,
  selectBoard,
  selectBoardErrorCode,
  selectHasOlderItems,
} from './board/boardsSlice';
export {catchUpBoard, loadOlderItems} from './board/boardSync';
export {createHomeListRequest} from './board/dependentData';
export {sendDraft, updateDraft} from './board/drafts';
export {selectDraft, selectHasDraftText} from './board/draftsSlice';
export {deleteItem, editItem, sendItem} from './board/itemCommands';
export {selectTimeline, type TimelineItem} from './board/timeline';
export {
  COLLABORATION_LIST_REQUEST,
  refreshCollaborations,
} from './collaborationList';
export {selectConnectionState} from './connection/connectionSlice';
export {
  createSyncSocket,
  type SocketEvents,
  type SyncSocket,
} from './connection/socket';
export {SyncProvider, useMediaUri, useSync} from './hooks';
export {
  NOTIFICATION_LIST_REQUEST,
  refreshNotifications,
  UNREAD_NOTIFICATIONS_REQUEST,
} from './notifications/notificationSync';
export {createSocketPushService} from './notifications/socketPushService';
export {discardEntry, retryEntry} from './queue/failedEntries';
export {flushOfflineQueue} from './queue/flushOfflineQueue';
export type {
  ItemContent,
  ItemEntry,
  QueueEntry,
  VoiceNoteEntry,
} from './queue/queueEntry';
export {
  selectFailedEntries,
  selectQueueEntries,
  selectUploadProgress,
} from './queue/queueSlice';
export {queueVoiceNote, VOICE_NOTE_FILE_NAME} from './queue/voiceNotes';
export {selectReaction, setReaction} from './reactions/reactionSync';
export {
  selectLocalReadCursors,
  selectReadCursors,
} from './readState/readCursorsSlice';
export {markBoardRead, sendReadCursors} from './readState/readCursorSync';
export {
  flattenCollaborations,
  getTotalUnreadCount,
  getUnreadCount,
  type CollaborationPages,
} from './readState/unreadCounts';
export {selectIsHydrated} from './storage/hydrationSlice';
export {ensureMediaFile, type MediaReference} from './storage/mediaFiles';
export type {SyncContext, SyncServices} from './syncContext';
export {watchLoginSessions} from './syncSaga';
export {selectVisibleBoardId, SYNC_SLICES, type SyncState} from './syncState';
