import {useEndpointPages} from '@core/api';
import {endpoints, type Contact} from '@porchnote/contracts';
import {
  Banner,
  Button,
  Card,
  LoadingView,
  ThemedText,
} from '@shared/components';
import {useRefetchOnFocus} from '@shared/hooks/useRefetchOnFocus';
import {useToday} from '@shared/hooks/useToday';
import {describeError} from '@shared/utils/describeError';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityRow} from './ActivityRow';

const PAGE_SIZE = 20;

interface ActivityLogProps {
  contact: Contact;
}

export function ActivityLog({contact}: ActivityLogProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const query = useEndpointPages(
    endpoints.listActivityEvents,
    {params: {contactId: contact.id}, querystring: {limit: PAGE_SIZE}},
    {staleTime: 0},
  );
  useRefetchOnFocus(query.refetch);
  const events = query.data?.pages.flatMap(page => page.events);

  return (
    <Card title={t('contacts.activity.title')}>
      {query.isPending && <LoadingView />}
      {events?.length === 0 && (
        <ThemedText variant="detail" color="textMuted">
          {t(
            contact.userId
              ? 'contacts.activity.empty'
              : 'contacts.activity.emptyBeforeJoin',
          )}
        </ThemedText>
      )}
      {events?.map(event => (
        <ActivityRow
          key={event.id}
          event={event}
          collaborationId={contact.collaboration?.id}
          today={today}
        />
      ))}
      {query.isError && (
        <Banner
          tone="warning"
          message={describeError(query.error)}
          action={{label: t('common.retry'), onPress: () => query.refetch()}}
        />
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('contacts.activity.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Card>
  );
}
