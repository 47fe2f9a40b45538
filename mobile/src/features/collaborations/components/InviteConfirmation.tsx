import {StackActions, useNavigation} from '@react-navigation/native';
import {
  Avatar,
  Banner,
  Button,
  Card,
  LoadingView,
  QueryView,
  ScrollContent,
  StatusView,
  ThemedText,
} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {describeError} from '@shared/utils/describeError';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useInvite} from '../hooks/useInvite';

interface InviteConfirmationProps {
  inviteToken: string;
  onPasteAnother: () => void;
}

export function InviteConfirmation({
  inviteToken,
  onPasteAnother,
}: InviteConfirmationProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {query, join, isExpired} = useInvite(inviteToken);
  const collaborationId = join.data?.id;

  useEffect(() => {
    if (collaborationId) {
      navigation.dispatch(StackActions.replace('Board', {collaborationId}));
    }
  }, [navigation, collaborationId]);

  if (isExpired) {
    return join.isError ? (
      <StatusView
        icon="link-variant-off"
        title={t('collaborations.inviteUnusable')}
        message={t('errors.invite_expired')}
        action={{
          label: t('collaborations.pasteAnother'),
          onPress: onPasteAnother,
        }}
      />
    ) : (
      <LoadingView />
    );
  }
  return (
    <QueryView query={query}>
      {({agentName}) => (
        <ScrollContent>
          <Card style={styles.card}>
            <Avatar name={agentName} size={72} />
            <ThemedText variant="title" role="heading" style={styles.text}>
              {t('collaborations.invitedBy', {agentName})}
            </ThemedText>
            <ThemedText color="textMuted" style={styles.text}>
              {t('collaborations.joinMessage')}
            </ThemedText>
          </Card>
          <Banner
            icon="eye-outline"
            message={t('collaborations.activityNotice', {agentName})}
          />
          {join.isError && (
            <Banner tone="error" message={describeError(join.error)} />
          )}
          <Button
            label={t('collaborations.join')}
            isBusy={join.isPending}
            onPress={() => join.mutate()}
          />
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: space.xl},
  text: {textAlign: 'center'},
});
