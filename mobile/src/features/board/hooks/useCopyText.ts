import {useDevice} from '@core/device';
import {useToast} from '@shared/components';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

export function useCopyText(): (text: string) => void {
  const {t} = useTranslation();
  const {clipboard} = useDevice();
  const {showToast} = useToast();
  return useCallback(
    text => {
      clipboard.writeText(text);
      showToast(t('common.copied'));
    },
    [clipboard, showToast, t],
  );
}
