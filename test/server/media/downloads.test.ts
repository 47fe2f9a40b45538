import {expect, test} from 'vitest';
import {deleteBoard, deleteItem} from '../../support/boardActions';
import {createAgent} from '../../support/fixtures';
import {
  attachUpload,
  createUpload,
  downloadMedia,
} from '../../support/mediaActions';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const {integrations} = server.context;
const nonMember = await createAgent(server);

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

test('only its owner reads an unattached upload', async () => {
  expect(await listReaders(await createUpload(server))).toEqual(['agent']);
});

test('only the members read an attachment', async () => {
  const upload = await createUpload(server);
  await attachUpload(upload);

  expect(await listReaders(upload)).toEqual(['agent', 'client']);
});

test("nobody reads a deleted board's attachment", async () => {
  const upload = await createUpload(server);
  await attachUpload(upload);
  await deleteBoard(upload);

  expect(await listReaders(upload)).toEqual([]);
});

test("nobody reads a deleted item's attachment", async () => {
  const upload = await createUpload(server);
  await deleteItem(upload.agent, await attachUpload(upload));

  expect(await listReaders(upload)).toEqual([]);
});

test('a Range request answers 206 with those bytes', async () => {
  const download = await downloadAsOwner(await createUpload(server), {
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
  const {bytes} = await downloadAsOwner(await createUpload(server), options);

  expect(JSON.parse(bytes)).toMatchObject({code});
});

test('a file that is missing from the disk answers 404', async () => {
  const upload = await createUpload(server);
  await integrations.mediaStorage.removeFiles([upload.mediaKey]);

  expect((await downloadAsOwner(upload)).status).toBe(404);
});
