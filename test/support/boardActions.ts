import {randomUUID} from 'node:crypto';
import {endpoints} from '@porchnote/contracts';
import {insertBoardItem} from '../../server/src/features/board/insertBoardItem';
import {createBoard} from './fixtures';

/** Posts a message, or the item that `fields` describe, and returns the response for any status. */
export function sendItem(user, {params}, fields = {}) {
  const defaults = fields.kind ? {} : {kind: 'message', text: 'Hello'};
  return user.sendRequest(endpoints.createBoardItem, {
    params,
    body: {id: randomUUID(), ...defaults, ...fields},
  });
}

/** Like sendItem, but returns the new item. */
export async function postItem(user, board, fields) {
  const {status, body} = await sendItem(user, board, fields);
  if (status !== 201) {
    throw new Error(`Expected status 201, got ${status}: ${body.message}`);
  }
  return body;
}

export async function postMessages(user, board, texts) {
  const items = [];
  for (const text of texts) {
    items.push(await postItem(user, board, {text}));
  }
  return items;
}

/** Returns a board whose `items` are messages from the agent that the client has not read. */
export async function createUnreadBoard(server, texts, members) {
  const board = await createBoard(server, members);
  return {...board, items: await postMessages(board.agent, board, texts)};
}

export async function insertFeedback(server, board, listingId, reactionValue) {
  return server.database.transaction(transaction =>
    insertBoardItem(transaction, {
      id: randomUUID(),
      collaborationId: board.id,
      authorId: board.client.id,
      kind: 'feedback',
      listingId,
      reactionValue,
    }),
  );
}

export function getItemParams({id, collaborationId}) {
  return {collaborationId, itemId: id};
}

export function editItem(user, item, text) {
  return user.sendRequest(endpoints.editBoardItem, {
    params: getItemParams(item),
    body: {text},
  });
}

export function deleteItem(user, item) {
  return user.sendRequest(endpoints.deleteBoardItem, {
    params: getItemParams(item),
  });
}

export function listItems(user, {params}, querystring = {}) {
  return user.callEndpoint(endpoints.listBoardItems, {params, querystring});
}

export function setReadCursor(user, {params}, lastReadSequenceNumber) {
  return user.callEndpoint(endpoints.setReadCursor, {
    params,
    body: {lastReadSequenceNumber},
  });
}

export function muteBoard(user, {params}) {
  return user.callEndpoint(endpoints.setBoardMuted, {
    params,
    body: {isMuted: true},
  });
}

export function getCollaboration(user, {params}) {
  return user.callEndpoint(endpoints.getCollaboration, {params});
}

export function deleteBoard({agent, params}) {
  return agent.callEndpoint(endpoints.deleteCollaboration, {params});
}

export async function listNotifications(user, querystring = {}) {
  const page = await user.callEndpoint(endpoints.listNotifications, {
    querystring,
  });
  return page.notifications;
}
