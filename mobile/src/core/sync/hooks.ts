import {UNPERSISTED_QUERY} from '@core/api';
import {createRequiredContext} from '@shared/utils/createRequiredContext';
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {ensureMediaFile, type MediaReference} from './storage/mediaFiles';
import type {SyncContext} from './syncContext';

/** `useSync` is available on every screen of a signed-in user. */
export const [SyncProvider, useSync] =
  createRequiredContext<SyncContext>('SyncProvider');

/** Resolves the URI of a local copy of `media`. */
export function useMediaUri(
  media: MediaReference | null,
): UseQueryResult<string> {
  const sync = useSync();
  return useQuery({
    queryKey: ['mediaUri', media],
    queryFn: media
      ? async () => sync.device.files.getUri(await ensureMediaFile(sync, media))
      : skipToken,
    staleTime: Infinity,
    ...UNPERSISTED_QUERY,
  });
}
