import type {Database} from '../../server/src/database/connection';
import {postItem, type Board} from '../apiActions';
import {advanceTime} from './advanceTime';
import {
  markItemRead,
  postPhoto,
  reactToListing,
  saveSearch,
  type SearchFields,
} from './boardActions';

const SEARCH: SearchFields = {
  name: 'Condos near downtown',
  areaLabel: 'Central Seattle',
  filters: {
    maxPrice: 750_000,
    types: ['condo'],
    bbox: [-122.375, 47.61, -122.3, 47.648],
  },
};

/** A short conversation whose last items the agent has not read. */
export async function seedCondoBoard(
  database: Database,
  board: Board,
): Promise<void> {
  const {agent, client} = board;
  const {savedSearchId, listings} = await saveSearch(agent, SEARCH);
  const listingId = listings[0]!.id;
  await postItem(agent, board, {
    kind: 'note',
    text: 'Must have: in-unit laundry, secure bike storage, under 30 minutes to work.',
  });
  await postItem(agent, board, {kind: 'search', savedSearchId});
  const suggestion = await postItem(agent, board, {
    kind: 'listing',
    listingId,
    text: 'This one checks all three boxes.',
  });
  await markItemRead(agent, suggestion);
  await advanceTime(database, '22 hours');
  await reactToListing(board, listingId, 'like');
  await postPhoto(
    client,
    board,
    'living-room',
    'Stopped by the open house. So much light!',
  );
  const question = await postItem(client, board, {
    text: 'Do you know what the HOA dues cover?',
  });
  await markItemRead(client, question);
}
