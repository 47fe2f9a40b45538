import type {Collaboration} from '@porchnote/contracts';
import {useNavigation} from '@react-navigation/native';
import {Glyph, ThemedText, useToast} from '@shared/components';
import {space, tones} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useInviteSender} from '../hooks/useInviteSender';
import {SwipeablePressable} from './SwipeablePressable';

interface UndeliveredInviteButtonProps {
  collaboration: Collaboration;
}

export function UndeliveredInviteButton({
  collaboration: {contactId, inviteChannel, inviteDeliveryState},
}: UndeliveredInviteButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showError} = useToast();
  const {invite} = useInviteSender(contactId);
  const hasFailed = inviteDeliveryState === 'failed';
  const {color, backgroundColor} = tones[hasFailed ? 'error' : 'warning'];
  const idleLabel = t(
    hasFailed ? 'collaborations.sendFailed' : 'collaborations.notSent',
  );
  const label = invite.isPending ? t('collaborations.sending') : idleLabel;

  function retryInvite(): void {
    invite.mutate(inviteChannel, {
      onError: showError,
      onSuccess(result) {
        // The Invite screen offers the other channel and the link.
        if (result.inviteDeliveryState === 'failed' && navigation.isFocused()) {
          navigation.navigate('Invite', {contactId});
        }
      },
    });
  }

  return (
    <SwipeablePressable
      accessibilityLabel={label}
      disabled={invite.isPending}
      onPress={retryInvite}
      style={[styles.button, {backgroundColor}]}>
      <Glyph name="alert-circle-outline" size={18} color={color} />
      <ThemedText variant="label" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </SwipeablePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  label: {flexShrink: 1},
});
