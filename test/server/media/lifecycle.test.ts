import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, utimes} from 'node:fs/promises';
import {eq, sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {media, voiceNotes} from '../../../server/src/database/schema';
import {insertBoardItem} from '../../../server/src/features/board/insertBoardItem';
import {mediaCleanupJob} from '../../../server/src/features/media/cleanupJob';
import {
  deleteBoard,
  deleteItem,
  postItem,
  sendItem,
} from '../../support/boardActions';
import {runBehindLock} from '../../support/databaseLocks';
import {createAgent, createBoard, insertRow} from '../../support/fixtures';
import {
  downloadMedia,
  listStagedUploads,
  uploadMedia,
} from '../../support/mediaActions';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const {config, integrations} = server.context;
const nonMember = await createAgent(server);

/** Returns a board with the key of its agent's upload and the fields of an item for it. */
async function createUpload() {
  const board = await createBoard(server);
  const {mediaKey} = (await uploadMedia(board.agent, {bytes: '0123456789'}))
    .body;
  return {...board, mediaKey, itemFields: {kind: 'file', mediaKey}};
}

function attachUpload(upload) {
  return postItem(upload.agent, upload, upload.itemFields);
}

async function createExpiredUpload() {
  const upload = await createUpload();
  await server.database
    .update(media)
    .set({createdAt: sql`now() - interval '25 hours'`})
    .where(eq(media.key, upload.mediaKey));
  return upload;
}

function downloadAsOwner({agent, mediaKey}, options) {
  return downloadMedia(server, agent, mediaKey, options);
}

async function listReaders({agent, client, mediaKey}) {
  const readers = [];
  for (const [name, user] of Object.entries({agent, client, nonMember})) {
    if ((await downloadMedia(server, user, mediaKey)).status === 200) {
      readers.push(name);
    }
  }
  return readers;
}

function isOnDisk({mediaKey}) {
  return existsSync(integrations.mediaStorage.getFilePath(mediaKey));
}

function runCleanup() {
  return mediaCleanupJob.run(server.context);
}

describe('downloads', () => {
  test('only its owner reads an unattached upload', async () => {
    expect(await listReaders(await createUpload())).toEqual(['agent']);
  });

  test('only the members read an attachment', async () => {
    const upload = await createUpload();
    await attachUpload(upload);

    expect(await listReaders(upload)).toEqual(['agent', 'client']);
  });

  test("nobody reads a deleted board's attachment", async () => {
    const upload = await createUpload();
    await attachUpload(upload);
    await deleteBoard(upload);

    expect(await listReaders(upload)).toEqual([]);
  });

  test("nobody reads a deleted item's attachment", async () => {
    const upload = await createUpload();
    await deleteItem(upload.agent, await attachUpload(upload));

    expect(await listReaders(upload)).toEqual([]);
  });

  test('a Range request answers 206 with those bytes', async () => {
    const download = await downloadAsOwner(await createUpload(), {
      headers: {Range: 'bytes=2-4'},
    });

    expect(download).toMatchObject({
      status: 206,
      headers: {
        'content-range': 'bytes 2-4/10',
        'content-type': 'application/pdf',
      },
      bytes: Buffer.from('234'),
    });
  });

  test.each([
    [{headers: {Range: 'bytes=99-'}}, 'range_not_satisfiable'],
    [{variant: 'thumbnail'}, 'not_found'],
  ])('a file requested with %j answers %s', async (options, code) => {
    const {bytes} = await downloadAsOwner(await createUpload(), options);

    expect(JSON.parse(bytes)).toMatchObject({code});
  });

  test('a file that is missing from the disk answers 404', async () => {
    const upload = await createUpload();
    await integrations.mediaStorage.removeFiles([upload.mediaKey]);

    expect((await downloadAsOwner(upload)).status).toBe(404);
  });
});

describe('attaching', () => {
  test("another user's key answers media_missing", async () => {
    const upload = await createUpload();

    expect(
      (await sendItem(upload.client, upload, upload.itemFields)).body.code,
    ).toBe('media_missing');
  });

  test('an unknown key answers media_missing', async () => {
    const board = await createBoard(server);

    expect(
      (
        await sendItem(board.agent, board, {
          kind: 'file',
          mediaKey: randomUUID(),
        })
      ).body.code,
    ).toBe('media_missing');
  });

  test('a file cannot be posted as a photo', async () => {
    const upload = await createUpload();

    expect(
      (
        await sendItem(upload.agent, upload, {
          ...upload.itemFields,
          kind: 'photo',
        })
      ).body.code,
    ).toBe('invalid_request');
  });

  test('a repeat answers 200 after its media is removed', async () => {
    const upload = await createUpload();
    const item = await attachUpload(upload);
    await deleteItem(upload.agent, item);

    expect((await sendItem(upload.agent, upload, item)).status).toBe(200);
  });

  test('a send that waited for the removal answers media_missing', async () => {
    const upload = await createUpload();

    const {body} = await runBehindLock(
      server,
      transaction =>
        transaction.delete(media).where(eq(media.key, upload.mediaKey)),
      () => sendItem(upload.agent, upload, upload.itemFields),
    );

    expect(body.code).toBe('media_missing');
  });
});

describe('removal', () => {
  test('deleting an item removes its file', async () => {
    const upload = await createUpload();

    await deleteItem(upload.agent, await attachUpload(upload));

    expect(isOnDisk(upload)).toBe(false);
  });

  test('deleting an item keeps a file that another item refers to', async () => {
    const upload = await createUpload();
    await attachUpload(upload);

    await deleteItem(upload.agent, await attachUpload(upload));

    expect(isOnDisk(upload)).toBe(true);
  });

  test('the job removes an unattached upload only after a day', async () => {
    const uploads = [await createUpload(), await createExpiredUpload()];

    await runCleanup();

    expect(uploads.map(isOnDisk)).toEqual([true, false]);
  });

  test("the job keeps a deleted board's attachment for a restore", async () => {
    const upload = await createExpiredUpload();
    await attachUpload(upload);
    await deleteBoard(upload);

    await runCleanup();

    expect(isOnDisk(upload)).toBe(true);
  });

  test("the job keeps a voice note's audio", async () => {
    const upload = await createExpiredUpload();
    await insertRow(server, voiceNotes, {
      id: randomUUID(),
      agentId: upload.agent.id,
      contactId: upload.contactId,
      audioKey: upload.mediaKey,
      durationSec: 30,
      state: 'failed',
    });

    await runCleanup();

    expect(isOnDisk(upload)).toBe(true);
  });

  test('the job keeps an upload that is being attached', async () => {
    const upload = await createExpiredUpload();
    const values = {
      ...upload.params,
      ...upload.itemFields,
      id: randomUUID(),
      authorId: upload.agent.id,
    };

    await runBehindLock(
      server,
      transaction => insertBoardItem(transaction, values),
      runCleanup,
    );

    expect(isOnDisk(upload)).toBe(true);
  });

  test('the job removes only the old staging directories', async () => {
    const stagingRoot = `${config.MEDIA_DIRECTORY}/staging`;
    await mkdir(`${stagingRoot}/abandoned`, {recursive: true});
    await mkdir(`${stagingRoot}/running`);
    await utimes(`${stagingRoot}/abandoned`, 0, 0);

    await runCleanup();

    expect(await listStagedUploads(server)).toEqual(['running']);
  });
});
