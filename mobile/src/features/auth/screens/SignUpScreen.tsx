import {
  Button,
  FormError,
  PasswordField,
  ProfileFields,
  Screen,
  ScrollContent,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {InviteSummary} from '../components/InviteSummary';
import {RoleFields} from '../components/RoleFields';
import {SingleSignOnButton} from '../components/SingleSignOnButton';
import {usePendingInvite} from '../hooks/usePendingInvite';
import {useSignUpForm} from '../hooks/useSignUpForm';

export function SignUpScreen({
  navigation,
  route: {params: sso},
}: ScreenProps<'SignUp'>): ReactNode {
  const {t} = useTranslation();
  const {inviteToken, clearInvite} = usePendingInvite();
  const {form, submitForm, isIdTokenRefused} = useSignUpForm(sso);
  // An invite link skips the Sign-in screen, so its user may already have an account.
  const isSignInOfferedFirst = inviteToken !== undefined && !sso;
  const signInButton = (
    <Button
      variant="link"
      label={t('auth.signInPrompt')}
      onPress={() => navigation.popTo('SignIn')}
    />
  );

  return (
    <Screen title={t(sso ? 'auth.confirmTitle' : 'auth.signUp')}>
      <FormProvider {...form}>
        <ScrollContent>
          {inviteToken !== undefined && (
            <InviteSummary
              inviteToken={inviteToken}
              expiredAction={
                <Button
                  variant="link"
                  label={t('auth.skipInvite')}
                  onPress={clearInvite}
                />
              }
            />
          )}
          {!sso && <SingleSignOnButton />}
          {isSignInOfferedFirst && signInButton}
          <ProfileFields />
          {!sso && (
            <PasswordField
              control={form.control}
              name="password"
              label={t('auth.password')}
              hint={t('auth.passwordHint')}
              autoComplete="new-password"
            />
          )}
          {inviteToken === undefined && <RoleFields />}
          <FormError control={form.control} />
          {isIdTokenRefused ? (
            <SingleSignOnButton />
          ) : (
            <Button
              label={t('auth.signUp')}
              isBusy={form.formState.isSubmitting}
              onPress={submitForm}
            />
          )}
          {!isSignInOfferedFirst && signInButton}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
