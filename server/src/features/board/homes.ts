import type {BoardHome, BoardItem} from '@porchnote/contracts';
import {isNotNull} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {boardItems} from '../../database/schema';
import {findItems, type BoardRequest} from './snapshot';

const REACTION_ORDER = ['like', null, 'dislike'];

function createHome(listingId: string, items: BoardItem[]): BoardHome {
  return {
    listingId,
    reactionValue:
      items.findLast(item => item.kind === 'feedback')?.reactionValue ?? null,
    notes: items.filter(item => item.kind === 'note'),
  };
}

/** Lists liked homes, then those without a reaction, then disliked ones; in each group, the latest mention comes first. */
export async function listHomes(
  executor: QueryExecutor,
  request: BoardRequest,
): Promise<BoardHome[]> {
  const {items} = await findItems(
    executor,
    request,
    isNotNull(boardItems.listingId),
  );
  const itemsByListingId = new Map<string, BoardItem[]>();
  for (const item of items.toReversed()) {
    const listingId = item.listingId as string;
    itemsByListingId.set(listingId, [
      item,
      ...(itemsByListingId.get(listingId) ?? []),
    ]);
  }
  return [...itemsByListingId]
    .map(([listingId, listingItems]) => createHome(listingId, listingItems))
    .sort(
      (first, second) =>
        REACTION_ORDER.indexOf(first.reactionValue) -
        REACTION_ORDER.indexOf(second.reactionValue),
    );
}
