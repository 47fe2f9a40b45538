import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField, keyboardPresets} from './FormField';

/** The user's own name, email and phone, inside a FormProvider. */
export function ProfileFields(): ReactNode {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<{
    name: string;
    email: string;
    phone: string;
  }>();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
        {...keyboardPresets.name}
      />
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
        {...keyboardPresets.email}
      />
      <FormField
        control={control}
        name="phone"
        label={t('auth.phone')}
        autoComplete="tel"
        {...keyboardPresets.phone}
      />
    </>
  );
}
