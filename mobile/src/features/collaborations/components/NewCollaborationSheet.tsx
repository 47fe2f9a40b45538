import {useNavigation} from '@react-navigation/native';
import {ActionSheet} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

interface NewCollaborationSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function NewCollaborationSheet(
  props: NewCollaborationSheetProps,
): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionSheet
      title={t('collaborations.inviteClient')}
      actions={[
        {
          icon: 'account-plus-outline',
          label: t('collaborations.addContact'),
          onPress: () => navigation.navigate('ContactEditor'),
        },
        {
          icon: 'cellphone-arrow-down',
          label: t('collaborations.importContacts'),
          onPress: () => navigation.navigate('ContactImport'),
        },
        {
          icon: 'account-multiple-outline',
          label: t('collaborations.chooseContact'),
          onPress: () => navigation.navigate('Tabs', {screen: 'Contacts'}),
        },
      ]}
      {...props}
    />
  );
}
