import type {BoardItem} from '@porchnote/contracts';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Transaction} from '../../database/connection';
import {media} from '../../database/schema';
import {ApiError} from '../../errors';
import {isOpenBoardOf, lockCollaboration} from '../collaborations/membership';
import {deleteUnreferencedMedia} from '../media/queries';
import {publishBoardChange, type BoardChange} from './events';
import {replaceBlankWithNull} from './itemText';
import {getBoardItem, type ItemRequest} from './queries';
import {deleteBoardItem, replaceBoardItemText} from './updateBoardItem';

/** Runs `applyChange` under the board's lock on an undeleted item of the user, and returns the resulting item. */
async function changeOwnItem(
  context: ServerContext,
  request: ItemRequest,
  applyChange: (
    transaction: Transaction,
    item: BoardItem,
  ) => Promise<BoardChange | undefined>,
): Promise<BoardItem> {
  const {previousItem, change} = await context.database.transaction(
    async transaction => {
      await lockCollaboration(
        transaction,
        request.collaborationId,
        isOpenBoardOf(request.userId),
      );
      const item = await getBoardItem(transaction, request);
      if (item.authorId !== request.userId) {
        throw new ApiError('forbidden', `Item ${item.id} has another author`);
      }
      return {
        previousItem: item,
        change: item.deletedAt
          ? undefined
          : await applyChange(transaction, item),
      };
    },
  );
  if (change) {
    publishBoardChange(context, change);
  }
  return change?.item ?? previousItem;
}

function assertEditAllowed({kind}: BoardItem, text: string | null): void {
  if (kind === 'feedback') {
    throw new ApiError(
      'invalid_request',
      'An item of kind feedback has no text to edit',
    );
  }
  if (text === null && (kind === 'message' || kind === 'note')) {
    throw new ApiError(
      'invalid_request',
      `text must not be blank for kind ${kind}`,
      {text: 'required'},
    );
  }
}

export function editOwnItem(
  context: ServerContext,
  request: ItemRequest & {text: string},
): Promise<BoardItem> {
  const text = replaceBlankWithNull(request.text);
  return changeOwnItem(context, request, async (transaction, item) => {
    assertEditAllowed(item, text);
    return text === item.text
      ? undefined
      : replaceBoardItemText(transaction, item, text);
  });
}

export async function deleteOwnItem(
  context: ServerContext,
  request: ItemRequest,
): Promise<BoardItem> {
  let deletedMediaKeys: string[] = [];
  const deletedItem = await changeOwnItem(
    context,
    request,
    async (transaction, item) => {
      const change = await deleteBoardItem(transaction, item);
      if (item.mediaKey) {
        deletedMediaKeys = await deleteUnreferencedMedia(
          transaction,
          eq(media.key, item.mediaKey),
        );
      }
      return change;
    },
  );
  await context.integrations.mediaStorage.removeFiles(deletedMediaKeys);
  return deletedItem;
}
