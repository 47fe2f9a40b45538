import type {StatusViewProps} from '@shared/components';
import {i18n} from '@shared/i18n';

export function getNoMatchesStatus(): StatusViewProps {
  return {
    icon: 'home-search-outline',
    title: i18n.t('searches.noMatchesTitle'),
    message: i18n.t('searches.noMatchesMessage'),
  };
}
