import {endpoints} from '@porchnote/contracts';
import type {Database} from '../../server/src/database/connection';
import {postItem, type Board} from '../apiActions';
import {advanceTime} from './advanceTime';
import {
  markItemRead,
  postPhoto,
  postTextFile,
  reactToListing,
  saveSearch,
  type SearchFields,
} from './boardActions';

const SEARCH: SearchFields = {
  name: '3 bd · North Seattle · ≤ $950k',
  areaLabel: 'North Seattle',
  filters: {
    minBeds: 3,
    maxPrice: 950_000,
    types: ['house'],
    bbox: [-122.41, 47.65, -122.28, 47.735],
  },
};

/** Resolves the id of the listing that the client liked. */
async function seedShortlist(
  database: Database,
  board: Board,
): Promise<string> {
  const {agent, client} = board;
  const {savedSearchId, listings} = await saveSearch(agent, SEARCH);
  const likedId = listings[0]!.id;
  const dislikedId = listings[1]!.id;
  await postItem(agent, board, {
    text: 'Welcome, Jordan! We’ll keep every home, photo and question right here.',
  });
  await postItem(agent, board, {
    kind: 'search',
    savedSearchId,
    text: 'You’ll get an alert when something new matches.',
  });
  await advanceTime(database, '25 minutes');
  await postItem(client, board, {text: 'This is great, thank you.'});
  await postItem(client, board, {
    text: 'One thing I forgot: we really need a fenced yard for Biscuit 🐕',
  });
  await advanceTime(database, '23 hours');
  await postItem(agent, board, {kind: 'listing', listingId: dislikedId});
  await postItem(agent, board, {
    kind: 'listing',
    listingId: likedId,
    text: 'Just listed, and I think it will go fast.',
  });
  await advanceTime(database, '50 minutes');
  await reactToListing(board, dislikedId, 'dislike');
  await reactToListing(board, likedId, 'like');
  return likedId;
}

async function seedScheduling(database: Database, board: Board): Promise<void> {
  const {agent, client, params} = board;
  const question = await postItem(client, board, {
    text: 'Love the second one. Could we see it this week?',
  });
  const deletedItem = await postItem(client, board, {
    text: 'Can you pick up dog food?',
  });
  await client.callEndpoint(endpoints.deleteBoardItem, {
    params: {...params, itemId: deletedItem.id},
  });
  await advanceTime(database, '12 minutes');
  const answer = await postItem(agent, board, {
    text: 'We’re booked at 10.',
    replyToItemId: question.id,
  });
  await agent.callEndpoint(endpoints.editBoardItem, {
    params: {...params, itemId: answer.id},
    body: {
      text: 'We’re booked for the day after tomorrow. I’ll meet you out front.',
    },
  });
}

async function seedShowing(
  database: Database,
  board: Board,
  listingId: string,
): Promise<void> {
  const {agent, client} = board;
  const photo = await postPhoto(
    client,
    board,
    'kitchen',
    'Still thinking about this kitchen',
  );
  await advanceTime(database, '35 minutes');
  await postItem(agent, board, {
    text: 'The appliances stay, too.',
    replyToItemId: photo.id,
  });
  await postItem(agent, board, {
    kind: 'note',
    listingId,
    text: 'The roof is six years old. The sewer line is original, so we should have it scoped.',
  });
}

async function seedOfferPlanning(
  database: Database,
  board: Board,
): Promise<void> {
  const {agent, client} = board;
  await postTextFile(agent, board, 'Offer checklist.txt', [
    '1. Updated pre-approval letter',
    '2. Proof of funds for the earnest money',
    '3. Preferred closing date',
  ]);
  await postItem(agent, board, {
    text: 'The seller’s disclosures are at https://example.com/disclosures',
  });
  await advanceTime(database, '20 minutes');
  const lastItem = await postItem(client, board, {
    text: 'We read it all and we want to make an offer. Calling the lender now!',
  });
  await markItemRead(agent, lastItem);
  await markItemRead(client, lastItem);
}

/** Five days of conversation with every kind of item, all of it read. */
export async function seedHouseBoard(
  database: Database,
  board: Board,
): Promise<void> {
  const listingId = await seedShortlist(database, board);
  await seedScheduling(database, board);
  await advanceTime(database, '47 hours');
  await seedShowing(database, board, listingId);
  await advanceTime(database, '23 hours');
  await seedOfferPlanning(database, board);
}
