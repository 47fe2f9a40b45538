import {
  DEFAULT_LISTING_STATUSES,
  endpoints,
  type BoardItem,
  type Listing,
  type ListingFilters,
  type ReactionValue,
} from '@porchnote/contracts';
import {postItem, uploadMedia, type Account, type Board} from '../apiActions';
import {
  renderPicture,
  type SceneName,
} from '../listingFeed/pictures/renderPicture';

export interface SearchFields {
  name: string;
  areaLabel: string;
  filters: ListingFilters;
}

export async function saveSearch(
  owner: Account,
  fields: SearchFields,
): Promise<{savedSearchId: string; listings: Listing[]}> {
  const filters = {statuses: DEFAULT_LISTING_STATUSES, ...fields.filters};
  const {id} = await owner.callEndpoint(endpoints.createSavedSearch, {
    body: {...fields, filters, alertsOn: true},
  });
  const {listings} = await owner.callEndpoint(endpoints.searchListings, {
    querystring: filters,
  });
  // Leaves out the listings that withhold their street address.
  return {
    savedSearchId: id,
    listings: listings.filter(({address}) => /^\d/.test(address)),
  };
}

export async function postPhoto(
  author: Account,
  board: Board,
  scene: SceneName,
  text: string,
): Promise<BoardItem> {
  const jpeg = new Uint8Array(await renderPicture({scene, variant: 7}));
  const mediaKey = await uploadMedia(
    author,
    'photo',
    `${scene}.jpg`,
    new Blob([jpeg]),
  );
  return postItem(author, board, {kind: 'photo', mediaKey, text});
}

export async function postTextFile(
  author: Account,
  board: Board,
  fileName: string,
  lines: string[],
): Promise<BoardItem> {
  const content = new Blob([lines.join('\n')], {type: 'text/plain'});
  const mediaKey = await uploadMedia(author, 'file', fileName, content);
  return postItem(author, board, {kind: 'file', mediaKey});
}

export async function reactToListing(
  {client, params}: Board,
  listingId: string,
  value: ReactionValue,
): Promise<void> {
  await client.callEndpoint(endpoints.recordListingActivity, {
    params: {listingId},
    body: {type: 'view', ...params},
  });
  await client.callEndpoint(endpoints.setReaction, {
    params: {listingId},
    body: {value, source: 'board', ...params},
  });
}

export async function markItemRead(
  reader: Account,
  {collaborationId, sequenceNumber}: BoardItem,
): Promise<void> {
  await reader.callEndpoint(endpoints.setReadCursor, {
    params: {collaborationId},
    body: {lastReadSequenceNumber: sequenceNumber},
  });
}
