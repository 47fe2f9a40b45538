import type {z} from 'zod';
import type {BoardItem, collaborationParamsSchema} from './board';
import type {ErrorResponse} from './errors';
import type {PushMessage} from './notifications';

type CollaborationEvent = z.infer<typeof collaborationParamsSchema>;

export interface BoardReadEvent extends CollaborationEvent {
  userId: string;
  lastReadSequenceNumber: number;
}

export type JoinAcknowledgement = {boardRevision: number} | ErrorResponse;

export interface ClientToServerEvents {
  'collab:join': (
    event: CollaborationEvent,
    acknowledge: (result: JoinAcknowledgement) => void,
  ) => void;
  'collab:leave': (event: CollaborationEvent) => void;
  'board:typing': (event: CollaborationEvent) => void;
}

/** A refused handshake gives `connect_error` whose `data` is an ErrorResponse. Only `unauthenticated` means that the session ended. */
export interface ServerToClientEvents {
  'board:item': (item: BoardItem) => void;
  'board:read': (event: BoardReadEvent) => void;
  'board:typing': (event: CollaborationEvent) => void;
  'collab:update': (event: CollaborationEvent) => void;
  'notification:push': (message: PushMessage) => void;
}
