import {getQueryKey, invalidateEndpoint, type EndpointPages} from '@core/api';
import {endpoints, type Contact} from '@porchnote/contracts';
import type {QueryClient} from '@tanstack/react-query';

type ContactPages = EndpointPages<typeof endpoints.listContacts>;

export function flattenContacts(data: ContactPages | undefined): Contact[] {
  return data?.pages.flatMap(page => page.contacts) ?? [];
}

export function findListedContact(
  queryClient: QueryClient,
  contactId: string,
): Contact | undefined {
  return queryClient
    .getQueriesData<ContactPages>({
      queryKey: getQueryKey(endpoints.listContacts),
    })
    .flatMap(([, data]) => flattenContacts(data))
    .find(contact => contact.id === contactId);
}

export function invalidateContactLists(queryClient: QueryClient): void {
  invalidateEndpoint(queryClient, endpoints.listContacts);
  invalidateEndpoint(queryClient, endpoints.listContactTags);
}
