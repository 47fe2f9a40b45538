import type {EndpointPages} from '@core/api';
import type {Collaboration, endpoints} from '@porchnote/contracts';
import type {ReadCursors} from './readCursorsSlice';

export type CollaborationPages = EndpointPages<
  typeof endpoints.listCollaborations
>;

export function flattenCollaborations(
  data: CollaborationPages | undefined,
): Collaboration[] {
  return data?.pages.flatMap(page => page.collaborations) ?? [];
}

/** The server's count, or 0 if the user has since read to the last item on this phone. */
export function getUnreadCount(
  {id, lastItem, unreadCount}: Collaboration,
  localCursors: ReadCursors,
): number {
  return (localCursors[id] ?? 0) >= (lastItem?.sequenceNumber ?? 0)
    ? 0
    : unreadCount;
}

export function getTotalUnreadCount(
  data: CollaborationPages | undefined,
  localCursors: ReadCursors,
): number {
  const locallyReadCount = flattenCollaborations(data).reduce(
    (sum, collaboration) =>
      sum +
      collaboration.unreadCount -
      getUnreadCount(collaboration, localCursors),
    0,
  );
  return Math.max(
    0,
    (data?.pages[0]?.totalUnreadCount ?? 0) - locallyReadCount,
  );
}
