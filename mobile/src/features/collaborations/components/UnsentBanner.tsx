import {selectFailedEntries} from '@core/sync';
import {useNavigation} from '@react-navigation/native';
import {Banner} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

export function UnsentBanner(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectFailedEntries).length;
  return (
    count > 0 && (
      <Banner
        isFullWidth
        tone="error"
        message={t('collaborations.unsent', {count})}
        action={{
          label: t('collaborations.reviewUnsent'),
          onPress: () => navigation.navigate('Unsent'),
        }}
      />
    )
  );
}
