import {StackActions, useNavigation} from '@react-navigation/native';
import {Button} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

export function ManualEntryButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('contacts.addManually')}
      onPress={() => navigation.dispatch(StackActions.replace('ContactEditor'))}
    />
  );
}
