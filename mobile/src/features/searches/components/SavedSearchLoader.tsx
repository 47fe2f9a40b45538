import type {SavedSearch} from '@porchnote/contracts';
import {ErrorView, LoadingView, Screen} from '@shared/components';
import {hasErrorCode} from '@shared/utils/CodedError';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSavedSearch} from '../hooks/savedSearchQueries';

interface SavedSearchLoaderProps {
  savedSearchId: string;
  /** Renders a whole screen. */
  children: (savedSearch: SavedSearch) => ReactNode;
}

export function SavedSearchLoader({
  savedSearchId,
  children,
}: SavedSearchLoaderProps): ReactNode {
  const {t} = useTranslation();
  const {data, error, refetch} = useSavedSearch(savedSearchId);
  return data && !hasErrorCode(error, 'not_found') ? (
    children(data)
  ) : (
    <Screen title={t('searches.title')}>
      {error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />}
    </Screen>
  );
}
