import {idSchema} from '@porchnote/contracts';
import {z} from 'zod';
import type {JobDefinition} from '../../jobs/job';
import {getUserRoom} from '../../plugins/sockets';
import {publishProfileChange} from './publishProfileChange';

/** Applies a deletion by the delete-account command to the sockets, which only the running server has. */
export const publishDeletionJob: JobDefinition = {
  name: 'publish_account_deletion',
  async run(context, payload) {
    const {userId} = z.object({userId: idSchema}).parse(payload);
    context.sockets.in(getUserRoom(userId)).disconnectSockets(true);
    await publishProfileChange(context, userId);
  },
};
