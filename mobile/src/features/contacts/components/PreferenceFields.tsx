import type {Preferences} from '@porchnote/contracts';
import {FormField} from '@shared/components';
import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LabelListField} from './LabelListField';

interface PreferenceFieldsProps {
  /** The path of a `createPreferenceValues` result in the enclosing FormProvider. */
  name: string;
}

export function PreferenceFields({name}: PreferenceFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {control} = useFormContext();

  function getFieldProps(key: keyof Preferences): {
    name: string;
    label: string;
  } {
    return {name: `${name}.${key}`, label: t(`contacts.preference.${key}`)};
  }

  return (
    <>
      <FormField control={control} {...getFieldProps('budget')} />
      <LabelListField
        placeholder={t('contacts.areaPlaceholder')}
        {...getFieldProps('areas')}
      />
      <FormField control={control} {...getFieldProps('bedrooms')} />
      <FormField control={control} {...getFieldProps('timeline')} />
      <FormField control={control} multiline {...getFieldProps('other')} />
    </>
  );
}
