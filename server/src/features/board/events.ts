import type {BoardItem} from '@porchnote/contracts';
import type {ServerContext} from '../../context';
import {getBoardRoom} from '../../plugins/sockets';
import {
  publishCollaborationUpdate,
  type CollaborationMembers,
} from '../collaborations/events';
import {dispatchPush, type Push} from '../notifications/pushes';

/** One revision of a board. */
export interface BoardChange {
  item: BoardItem;
  collaboration: CollaborationMembers;
  /** Null for a change that alerts nobody. */
  push: Push | null;
}

/** Sends the socket events and the push of a change. Call it after the commit. */
export function publishBoardChange(
  context: ServerContext,
  {item, collaboration, push}: BoardChange,
): void {
  context.sockets.to(getBoardRoom(collaboration.id)).emit('board:item', item);
  // The push goes first: an app that refetched the notification before it would display it silently.
  if (push) {
    dispatchPush(context, push);
  }
  publishCollaborationUpdate(context, collaboration);
}
