import {useEndpointQuery} from '@core/api';
import {endpoints, type Contact} from '@porchnote/contracts';
import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {findListedContact} from '../services/contactCache';

export function useContact(contactId: string): UseQueryResult<Contact> {
  const queryClient = useQueryClient();
  return useEndpointQuery(
    endpoints.getContact,
    {params: {contactId}},
    {
      initialData: () => findListedContact(queryClient, contactId),
      initialDataUpdatedAt: 0,
    },
  );
}
