import {useApi} from '@core/api';
import {setCurrentUser, useCurrentUser} from '@core/session';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  emailSchema,
  endpoints,
  formatPhone,
  profileSchema,
} from '@porchnote/contracts';
import {
  Button,
  FormError,
  PasswordField,
  ProfileFields,
  Screen,
  ScrollContent,
  UnsavedChangesGuard,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {setFormError} from '@shared/utils/formErrors';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {z} from 'zod';

const formSchema = profileSchema.extend({
  password: z.string().transform(password => password || undefined),
});

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactNode {
  const {t} = useTranslation();
  const api = useApi();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: user.name,
      email: user.email ?? '',
      phone: user.phone ? formatPhone(user.phone) : '',
      password: '',
    },
  });
  const {isDirty, isSubmitting} = form.formState;
  const submitForm = form.handleSubmit(async body => {
    try {
      dispatch(
        setCurrentUser(
          await api.callEndpoint(endpoints.updateCurrentUser, {body}),
        ),
      );
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setFormError(form, error);
    }
  });
  const needsPassword =
    user.authProvider === 'password' &&
    emailSchema.safeParse(form.watch('email')).data !== user.email;

  return (
    <Screen title={t('profile.edit')} offlineMessage={t('common.saveOffline')}>
      <FormProvider {...form}>
        <ScrollContent>
          <ProfileFields />
          {needsPassword && (
            <PasswordField
              control={form.control}
              name="password"
              label={t('profile.currentPassword')}
              hint={t('profile.currentPasswordHint')}
              autoComplete="current-password"
            />
          )}
          <FormError control={form.control} />
          <Button
            label={t('common.save')}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </ScrollContent>
      </FormProvider>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
