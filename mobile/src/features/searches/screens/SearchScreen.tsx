import {ErrorView, LoadingView, Screen} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MapSearch} from '../components/MapSearch';
import {useRestoredSearch} from '../hooks/lastSearch';
import {useInitialSearch} from '../hooks/useSearchCriteria';

export function SearchScreen(): ReactNode {
  const {t} = useTranslation();
  const {data, error, refetch} = useInitialSearch(useRestoredSearch());
  return data ? (
    <MapSearch initialSearch={data} />
  ) : (
    <Screen title={t('searches.title')} offlineMessage={null}>
      {error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />}
    </Screen>
  );
}
