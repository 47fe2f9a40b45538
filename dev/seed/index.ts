import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {endpoints} from '@porchnote/contracts';
import {
  createAccount,
  createJoinedBoard,
  inviteNewContact,
  postItem,
  uploadMedia,
  type Account,
  type Board,
  type InvitedBoard,
} from '../apiActions';
import type {Backend} from '../backend';
import {SAMPLE_RECORDING} from '../fakes/device/sampleMedia';
import {advanceTime} from './advanceTime';
import {saveSearch} from './boardActions';
import {seedCondoBoard} from './condoBoard';
import {seedHouseBoard} from './houseBoard';
import {INVITED_CONTACT, TEST_LOGINS, UNINVITED_CONTACTS} from './people';

const TRANSCRIPTION_POLL_INTERVAL_MS = 200;

interface SeededBoards {
  houseBoard: Board;
  condoBoard: Board;
  invitedBoard: InvitedBoard;
}

async function seedAgent(serverUrl: string): Promise<Account> {
  const agent = await createAccount(serverUrl, TEST_LOGINS.agent);
  for (const body of UNINVITED_CONTACTS) {
    await agent.callEndpoint(endpoints.createContact, {body});
  }
  await saveSearch(agent, {
    name: '4 bd · Eastside · ≤ $1.4M',
    areaLabel: 'Eastside',
    filters: {
      minBeds: 4,
      maxPrice: 1_400_000,
      bbox: [-122.2, 47.59, -122.1, 47.71],
    },
  });
  return agent;
}

async function seedVoiceNote({agent, contactId}: Board): Promise<void> {
  const audioKey = await uploadMedia(
    agent,
    'audio',
    'voice-note.m4a',
    SAMPLE_RECORDING,
  );
  let voiceNote = await agent.callEndpoint(endpoints.createVoiceNote, {
    params: {contactId},
    body: {id: randomUUID(), audioKey, durationSec: 24},
  });
  while (voiceNote.state === 'transcribing') {
    await setTimeout(TRANSCRIPTION_POLL_INTERVAL_MS);
    voiceNote = await agent.callEndpoint(endpoints.getVoiceNote, {
      params: {voiceNoteId: voiceNote.id},
    });
  }
}

/** Fills an empty database through the API. */
export async function seedDatabase(backend: Backend): Promise<SeededBoards> {
  const {database} = backend.context;
  await backend.syncListings();
  const agent = await seedAgent(backend.url);
  const houseBuyer = await createAccount(backend.url, TEST_LOGINS.houseBuyer);
  const condoBuyer = await createAccount(backend.url, TEST_LOGINS.condoBuyer);
  for (const client of [houseBuyer, condoBuyer]) {
    client.headers['X-Platform'] = 'ios';
  }

  const houseBoard = await createJoinedBoard(agent, houseBuyer, {
    tags: ['Buyer', 'Pre-approved'],
    preferences: {
      budget: 'Up to $950,000',
      areas: ['Ballard', 'Greenwood'],
      bedrooms: '3',
    },
  });
  await seedHouseBoard(database, houseBoard);
  await seedVoiceNote(houseBoard);
  await advanceTime(database, '40 minutes');

  const invitedBoard = await inviteNewContact(agent, INVITED_CONTACT);
  await postItem(agent, invitedBoard, {
    text: 'Great to meet you at the open house, Marcus!',
  });
  await advanceTime(database, '70 minutes');

  const condoBoard = await createJoinedBoard(agent, condoBuyer, {
    tags: ['Buyer', 'First home'],
  });
  await seedCondoBoard(database, condoBoard);
  return {houseBoard, condoBoard, invitedBoard};
}
