import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, utimes} from 'node:fs/promises';
import {eq, sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {media, voiceNotes} from '../../../server/src/database/schema';
import {insertBoardItem} from '../../../server/src/features/board/insertBoardItem';
import {mediaCleanupJob} from '../../../server/src/features/media/cleanupJob';
import {deleteBoard, deleteItem, sendItem} from '../../support/boardActions';
import {runBehindLock} from '../../support/databaseLocks';
import {createBoard, insertRow} from '../../support/fixtures';
import {
  attachUpload,
  createUpload,
  listStagedUploads,
} from '../../support/mediaActions';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const {config, integrations} = server.context;

async function createExpiredUpload() {
  const upload = await createUpload(server);
  await server.database
    .update(media)
    .set({createdAt: sql`now() - interval '25 hours'`})
    .where(eq(media.key, upload.mediaKey));
  return upload;
}

function isOnDisk({mediaKey}) {
  return existsSync(integrations.mediaStorage.getFilePath(mediaKey));
}

function runCleanup() {
  return mediaCleanupJob.run(server.context);
}

describe('attaching', () => {
  test("another user's key answers media_missing", async () => {
    const upload = await createUpload(server);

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
    const upload = await createUpload(server);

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
    const upload = await createUpload(server);
    const item = await attachUpload(upload);
    await deleteItem(upload.agent, item);

    expect((await sendItem(upload.agent, upload, item)).status).toBe(200);
  });

  test('a send that waited for the removal answers media_missing', async () => {
    const upload = await createUpload(server);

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
    const upload = await createUpload(server);

    await deleteItem(upload.agent, await attachUpload(upload));

    expect(isOnDisk(upload)).toBe(false);
  });

  test('deleting an item keeps a file that another item refers to', async () => {
    const upload = await createUpload(server);
    await attachUpload(upload);

    await deleteItem(upload.agent, await attachUpload(upload));

    expect(isOnDisk(upload)).toBe(true);
  });

  test('the job removes an unattached upload only after a day', async () => {
    const uploads = [await createUpload(server), await createExpiredUpload()];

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
