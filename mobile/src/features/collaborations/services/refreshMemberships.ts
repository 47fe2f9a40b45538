import {invalidateEndpoint} from '@core/api';
import {refreshCollaborations, type SyncContext} from '@core/sync';
import {endpoints} from '@porchnote/contracts';

/** Refetches what an invite or a deletion changes. A contact holds its collaboration's state. */
export async function refreshMemberships(sync: SyncContext): Promise<void> {
  invalidateEndpoint(sync.queryClient, endpoints.listContacts);
  await Promise.all([
    invalidateEndpoint(sync.queryClient, endpoints.getContact),
    refreshCollaborations(sync).catch(sync.reportError),
  ]);
}
