import {randomUUID} from 'node:crypto';
import {endpoints} from '@porchnote/contracts';
import {listNotifications, postItem} from '../support/boardActions';
import {createBoard, createListing} from '../support/fixtures';
import {postMedia} from '../support/mediaActions';
import {createSignUpBody} from './auth/helpers';
import {createInvite} from './invites/helpers';
import {addVoiceNote} from './voiceNotes/helpers';

const SEARCH_FIELDS = {name: 'Ballard', filters: {}, alertsOn: false};

/** Returns a valid body by endpoint name, so that only access can cause a refusal. */
function createBodies(audioKey) {
  const account = createSignUpBody({idToken: 'token', resetToken: 'unknown'});
  const upload = new FormData();
  upload.set('file', new File(['content'], 'offer.pdf'));
  return {
    signUp: account,
    signIn: account,
    signInWithSso: account,
    signUpWithSso: account,
    requestPasswordReset: account,
    confirmPasswordReset: account,
    setPushToken: {pushToken: randomUUID()},
    updateCurrentUser: {name: 'Renamed'},
    createBoardItem: {id: randomUUID(), kind: 'message', text: 'Hello'},
    editBoardItem: {text: 'Edited'},
    setReadCursor: {lastReadSequenceNumber: 1},
    setBoardMuted: {isMuted: true},
    createContact: {name: 'New', email: account.email},
    importContacts: {contacts: []},
    updateContact: {name: 'Renamed'},
    inviteContact: {channel: 'email'},
    recordListingActivity: {type: 'view'},
    setReaction: {value: 'like', source: 'feed'},
    uploadMedia: upload,
    createSavedSearch: SEARCH_FIELDS,
    updateSavedSearch: SEARCH_FIELDS,
    createVoiceNote: {id: randomUUID(), audioKey, durationSec: 1},
    saveVoiceNote: {transcript: 'Edited', extracted: {}},
  };
}

/**
 * Creates two unrelated boards. The agent of the first owns or posted each resource that
 * createRequest refers to, except the invite, which a third agent sent.
 */
export async function createScenario(server) {
  const board = await createBoard(server);
  const {agent} = board;
  const search = await agent.callEndpoint(endpoints.createSavedSearch, {
    body: SEARCH_FIELDS,
  });
  const [otherBoard, listing, invite, voiceNote, fileItem, searchItem] =
    await Promise.all([
      createBoard(server),
      createListing(server),
      createInvite(server),
      addVoiceNote(agent, board.contactId),
      postMedia(agent, board),
      postItem(agent, board, {kind: 'search', savedSearchId: search.id}),
      postItem(board.client, board),
    ]);
  const [notification] = await listNotifications(agent);

  return {
    agent,
    client: board.client,
    otherAgent: otherBoard.agent,
    otherClient: otherBoard.client,
    anonymous: server.anonymous,
    privateSearchId: search.id,
    audioKey: voiceNote.audioKey,
    createRequest: endpointName => ({
      params: {
        collaborationId: board.id,
        contactId: board.contactId,
        inviteToken: invite.inviteToken,
        itemId: fileItem.id,
        listingId: listing.id,
        mediaKey: fileItem.mediaKey,
        notificationId: notification.id,
        savedSearchId: searchItem.savedSearchId,
        voiceNoteId: voiceNote.id,
      },
      querystring: {
        afterRevision: 0,
        collaborationId: board.id,
        ids: listing.id,
        itemIds: searchItem.id,
        kind: 'file',
      },
      body: createBodies(voiceNote.audioKey)[endpointName],
    }),
  };
}
