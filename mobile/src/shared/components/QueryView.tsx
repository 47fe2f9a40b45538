import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../hooks/useIsOffline';
import {hasErrorCode} from '../utils/CodedError';
import {Banner} from './Banner';
import {ErrorView, LoadingView} from './StatusView';

/** The part of a React Query result that decides what a screen shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Renders nothing while offline, which the screen's own banner explains. */
export function RefreshErrorBanner({
  error,
  refetch,
}: Omit<QueryState<unknown>, 'data'>): ReactNode {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return (
    Boolean(error) &&
    !isOffline && (
      <Banner
        isFullWidth
        tone="warning"
        message={t('common.refreshFailed')}
        action={{label: t('common.retry'), onPress: () => refetch()}}
      />
    )
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is any, cached too; otherwise the loading or error state. */
export function QueryView<Data>({
  query: {data, error, refetch},
  children,
}: QueryViewProps<Data>): ReactNode {
  if (data === undefined || hasErrorCode(error, 'not_found')) {
    return error ? (
      <ErrorView error={error} onRetry={refetch} />
    ) : (
      <LoadingView />
    );
  }
  return (
    <>
      <RefreshErrorBanner error={error} refetch={refetch} />
      {children(data)}
    </>
  );
}
