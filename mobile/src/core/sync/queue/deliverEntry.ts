import {invalidateEndpoint, setEndpointData, type ApiClient} from '@core/api';
import {
  endpoints,
  type BoardItem,
  type NewBoardItem,
} from '@porchnote/contracts';
import {hasErrorCode, ignoreErrorCode} from '@shared/utils/CodedError';
import {saveBoard} from '../board/boardCache';
import {receiveItem} from '../board/boardSync';
import {deliverReaction} from '../reactions/reactionSync';
import type {SyncContext} from '../syncContext';
import {cacheAttachment} from './attachments';
import {
  getItemKind,
  type ItemEntry,
  type QueueEntry,
  type SendEntry,
  type VoiceNoteEntry,
} from './queueEntry';

async function postItem(api: ApiClient, entry: SendEntry): Promise<BoardItem> {
  const params = {collaborationId: entry.collaborationId};
  const body = {
    ...entry.content,
    id: entry.itemId,
    kind: getItemKind(entry),
    mediaKey: entry.attachment?.mediaKey,
  } as NewBoardItem;
  try {
    return await api.callEndpoint(endpoints.createBoardItem, {params, body});
  } catch (error) {
    if (!body.replyToItemId || !hasErrorCode(error, 'not_found')) {
      throw error;
    }
    // The original was never stored if it failed, or was deleted before its first attempt.
    return api.callEndpoint(endpoints.createBoardItem, {
      params,
      body: {...body, replyToItemId: null},
    });
  }
}

function sendItemRequest(
  {api}: SyncContext,
  entry: ItemEntry,
): Promise<BoardItem | null> {
  const {collaborationId, itemId} = entry;
  const params = {collaborationId, itemId};
  switch (entry.type) {
    case 'send':
      return postItem(api, entry);
    case 'edit':
      return api.callEndpoint(endpoints.editBoardItem, {
        params,
        body: {text: entry.text},
      });
    case 'delete':
      // The item of a failed send may never have been stored.
      return api
        .callEndpoint(endpoints.deleteBoardItem, {params})
        .catch(ignoreErrorCode('not_found'));
  }
}

async function deliverItemEntry(
  sync: SyncContext,
  entry: ItemEntry,
): Promise<void> {
  const item = await sendItemRequest(sync, entry);
  if (item) {
    // The saved board must hold the item before the entry goes, or an offline restart would show neither.
    await receiveItem(sync, item);
    await saveBoard(sync, entry.collaborationId);
  }
}

async function deliverVoiceNote(
  {api, queryClient}: SyncContext,
  {voiceNoteId, contactId, durationSec, attachment}: VoiceNoteEntry,
): Promise<void> {
  const params = {contactId};
  const audioKey = attachment?.mediaKey as string;
  const voiceNote = await api.callEndpoint(endpoints.createVoiceNote, {
    params,
    body: {id: voiceNoteId, audioKey, durationSec},
  });
  setEndpointData(
    queryClient,
    endpoints.getVoiceNote,
    {params: {voiceNoteId}},
    voiceNote,
  );
  await invalidateEndpoint(queryClient, endpoints.listVoiceNotes, {params});
}

/** Sends the idempotent request of an entry whose attachment is uploaded, and stores the result. */
export async function deliverEntry(
  sync: SyncContext,
  entry: QueueEntry,
): Promise<void> {
  await cacheAttachment(sync, entry.attachment).catch(sync.reportError);
  switch (entry.type) {
    case 'reaction':
      return deliverReaction(sync, entry);
    case 'voiceNote':
      return deliverVoiceNote(sync, entry);
    default:
      return deliverItemEntry(sync, entry);
  }
}
