import type {Collaboration} from '@porchnote/contracts';
import type {ServerContext} from '../../context';
import {getUserRoom} from '../../plugins/sockets';

export type CollaborationMembers = Pick<
  Collaboration,
  'id' | 'agentId' | 'clientUserId'
>;

/** Tells every device of both members that their list row changed. Call it after the commit. */
export function publishCollaborationUpdate(
  {sockets}: ServerContext,
  {id, agentId, clientUserId}: CollaborationMembers,
): void {
  const memberIds = clientUserId ? [agentId, clientUserId] : [agentId];
  sockets
    .to(memberIds.map(getUserRoom))
    .emit('collab:update', {collaborationId: id});
}
