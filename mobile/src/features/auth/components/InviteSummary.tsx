import {UNPERSISTED_QUERY, useEndpointQuery} from '@core/api';
import {endpoints} from '@porchnote/contracts';
import {Banner, Card, LoadingView, ThemedText} from '@shared/components';
import {hasErrorCode} from '@shared/utils/CodedError';
import {describeError} from '@shared/utils/describeError';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface InviteSummaryProps {
  inviteToken: string;
  /** Shown below the message for an expired or used invite. */
  expiredAction?: ReactNode;
}

/** Names the inviting agent and says what they will see. */
export function InviteSummary({
  inviteToken,
  expiredAction,
}: InviteSummaryProps): ReactNode {
  const {t} = useTranslation();
  const {data, error, refetch} = useEndpointQuery(
    endpoints.getInvite,
    {params: {inviteToken}},
    UNPERSISTED_QUERY,
  );

  if (error) {
    const isExpired = hasErrorCode(error, 'invite_expired');
    return (
      <>
        <Banner
          tone="error"
          message={describeError(error)}
          action={
            isExpired
              ? undefined
              : {label: t('common.retry'), onPress: () => refetch()}
          }
        />
        {isExpired && expiredAction}
      </>
    );
  }
  return data ? (
    <Card title={t('collaborations.invitedBy', data)}>
      <ThemedText variant="detail" color="textMuted">
        {t('collaborations.activityNotice', data)}
      </ThemedText>
    </Card>
  ) : (
    <LoadingView />
  );
}
