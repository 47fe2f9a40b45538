import {z} from 'zod';
import {collaborationParamsSchema, type BoardItem} from './board';
import type {ErrorResponse} from './errors';
import {countSchema, idSchema} from './fields';
import type {PushMessage} from './notifications';

type CollaborationEvent = z.infer<typeof collaborationParamsSchema>;

const boardReadEventSchema = collaborationParamsSchema.extend({
  userId: idSchema,
  lastReadSequenceNumber: countSchema,
});
export type BoardReadEvent = z.infer<typeof boardReadEventSchema>;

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
