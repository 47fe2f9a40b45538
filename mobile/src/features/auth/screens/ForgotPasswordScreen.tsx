import {useEndpointMutation, useServerConfig} from '@core/api';
import {zodResolver} from '@hookform/resolvers/zod';
import {endpoints} from '@porchnote/contracts';
import {
  Button,
  FormError,
  FormField,
  keyboardPresets,
  Screen,
  ScrollContent,
  StatusView,
  ThemedText,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {setFormError} from '@shared/utils/formErrors';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const {t} = useTranslation();
  const config = useServerConfig();
  const form = useForm({
    resolver: zodResolver(endpoints.requestPasswordReset.schema.body),
    defaultValues: {email: route.params?.email ?? ''},
  });
  const mutation = useEndpointMutation(endpoints.requestPasswordReset, {
    onError: error => setFormError(form, error),
  });
  const submitForm = form.handleSubmit(body => mutation.mutate({body}));

  function renderContent(): ReactNode {
    if (config?.isEmailAvailable === false) {
      return (
        <StatusView
          icon="email-off-outline"
          title={t('auth.resetUnavailableTitle')}
          message={t('auth.resetUnavailable', {
            support: config.supportEmail ?? t('auth.genericSupport'),
          })}
        />
      );
    }
    if (mutation.isSuccess) {
      return (
        <StatusView
          icon="email-check-outline"
          title={t('auth.resetSentTitle')}
          message={t('auth.resetSent', mutation.variables.body)}
          action={{
            label: t('common.done'),
            onPress: () => navigation.popToTop(),
          }}
        />
      );
    }
    return (
      <ScrollContent>
        <ThemedText color="textMuted">{t('auth.resetIntro')}</ThemedText>
        <FormField
          control={form.control}
          name="email"
          label={t('auth.email')}
          autoComplete="email"
          enterKeyHint="send"
          onSubmitEditing={submitForm}
          {...keyboardPresets.email}
        />
        <FormError control={form.control} />
        <Button
          label={t('auth.sendResetLink')}
          isBusy={mutation.isPending}
          onPress={submitForm}
        />
      </ScrollContent>
    );
  }

  return <Screen title={t('auth.resetTitle')}>{renderContent()}</Screen>;
}
