import {useServerConfig} from '@core/api';
import type {StatusViewProps} from '@shared/components';
import {useTranslation} from 'react-i18next';

/** The empty state of a list of homes when the server has no listing feed; otherwise null. */
export function useUnconfiguredStatus(): StatusViewProps | null {
  const {t} = useTranslation();
  return useServerConfig()?.isListingFeedAvailable === false
    ? {
        icon: 'home-off-outline',
        title: t('listings.unconfiguredTitle'),
        message: t('listings.unconfiguredMessage'),
      }
    : null;
}
