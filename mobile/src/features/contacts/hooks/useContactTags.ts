import {useEndpointQuery} from '@core/api';
import {endpoints} from '@porchnote/contracts';

export function useContactTags(): string[] {
  return useEndpointQuery(endpoints.listContactTags, {}).data?.tags ?? [];
}
