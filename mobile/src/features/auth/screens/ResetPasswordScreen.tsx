import {useEndpointMutation} from '@core/api';
import {signIn} from '@core/session';
import {zodResolver} from '@hookform/resolvers/zod';
import {endpoints} from '@porchnote/contracts';
import {
  Button,
  FormError,
  PasswordField,
  Screen,
  ScrollContent,
  ThemedText,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {hasErrorCode} from '@shared/utils/CodedError';
import {setFormError} from '@shared/utils/formErrors';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({
    resolver: zodResolver(endpoints.confirmPasswordReset.schema.body),
    defaultValues: {resetToken: route.params.resetToken, password: ''},
  });
  const mutation = useEndpointMutation(endpoints.confirmPasswordReset, {
    onSuccess: session => dispatch(signIn(session)),
    onError: error => setFormError(form, error),
  });
  const submitForm = form.handleSubmit(body => mutation.mutate({body}));

  return (
    <Screen title={t('auth.newPasswordTitle')}>
      <ScrollContent>
        <ThemedText color="textMuted">{t('auth.newPasswordIntro')}</ThemedText>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <FormError control={form.control} />
        {hasErrorCode(mutation.error, 'reset_token_expired') ? (
          <Button
            label={t('auth.requestNewLink')}
            onPress={() => navigation.replace('ForgotPassword')}
          />
        ) : (
          <Button
            label={t('auth.savePassword')}
            isBusy={mutation.isPending}
            onPress={submitForm}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
