import {readdir} from 'node:fs/promises';
import {endpoints, formatEndpointPath} from '@porchnote/contracts';
import {postItem} from './boardActions';
import {createBoard} from './fixtures';

export function uploadMedia(
  user,
  {
    kind = 'file',
    bytes = 'content',
    name = 'offer.pdf',
    type = 'application/pdf',
    fileName,
  } = {},
) {
  const body = new FormData();
  body.append('file', new Blob([bytes], {type}), name);
  return user.sendRequest(endpoints.uploadMedia, {
    querystring: {kind, fileName},
    body,
  });
}

/** Uploads a file or photo, posts it and returns the item. */
export async function postMedia(user, board, upload = {}) {
  const {body} = await uploadMedia(user, upload);
  return postItem(user, board, {
    kind: upload.kind ?? 'file',
    mediaKey: body.mediaKey,
  });
}

/** Returns a board with the key of its agent's upload and the fields of an item for it. */
export async function createUpload(server) {
  const board = await createBoard(server);
  const {mediaKey} = (await uploadMedia(board.agent, {bytes: '0123456789'}))
    .body;
  return {...board, mediaKey, itemFields: {kind: 'file', mediaKey}};
}

export function attachUpload(upload) {
  return postItem(upload.agent, upload, upload.itemFields);
}

export async function downloadMedia(
  server,
  user,
  mediaKey,
  {variant, headers} = {},
) {
  const path = formatEndpointPath(endpoints.downloadMedia, {
    params: {mediaKey},
    querystring: {variant},
  });
  const response = await fetch(server.url + path, {
    headers: {...user.headers, ...headers},
  });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

export function listStagedUploads(server) {
  return readdir(`${server.context.config.MEDIA_DIRECTORY}/staging`);
}
