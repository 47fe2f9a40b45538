// The fixture is what a released app left on the disk. It never changes: a new format gets a new fixture.
import {readFile} from 'node:fs/promises';
import {endpoints} from '@porchnote/contracts';
import {expect, test} from 'vitest';
import {SAMPLE_RECORDING} from '../../dev/fakes/device';
import {listItems} from '../support/boardActions';
import {createBoard, createListing} from '../support/fixtures';
import {startTestServer} from '../support/testServer';
import {startPhone} from './support/phone';

const server = await startTestServer();
const board = await createBoard(server);
const listing = await createListing(server);

async function launchWithFormat1Records(user) {
  const ids = {
    AGENT_ID: board.agent.id,
    CLIENT_ID: board.client.id,
    COLLABORATION_ID: board.id,
    CONTACT_ID: board.contactId,
    LISTING_ID: listing.id,
  };
  const fixture = await readFile(
    new URL('fixtures/recordsFormat1.json', import.meta.url),
    'utf8',
  );
  const records = JSON.parse(fixture.replace(/[A-Z]+_ID/g, name => ids[name]));
  const phone = await startPhone(server, user);
  phone.killApp();
  for (const [key, record] of Object.entries(records)) {
    phone.device.storage.values.set(key, JSON.stringify(record));
    if (record.attachment) {
      phone.device.files.storedFiles.set(
        record.attachment.relativePath,
        SAMPLE_RECORDING,
      );
    }
  }
  await phone.launchApp();
  await phone.waitForEmptyQueue();
  return phone;
}

test('format 1 sends, edits, deletions, attachments and reactions are delivered', async () => {
  await launchWithFormat1Records(board.client);

  const {items} = await listItems(board.agent, board);

  expect(
    Object.fromEntries(items.map(item => [item.kind, item])),
  ).toMatchObject({
    message: {text: 'Hello'},
    note: {deletedAt: expect.any(String)},
    file: {media: {fileName: 'offer.pdf'}},
    feedback: {reactionValue: 'like'},
  });
});

test('a format 1 voice note is delivered', async () => {
  await launchWithFormat1Records(board.agent);

  const {voiceNotes} = await board.agent.callEndpoint(
    endpoints.listVoiceNotes,
    {params: {contactId: board.contactId}},
  );

  expect(voiceNotes).toMatchObject([{durationSec: 30}]);
});

test('a format 1 draft is restored', async () => {
  const phone = await launchWithFormat1Records(board.client);

  expect(phone.getDraftText(board)).toBe('About the roof');
});
