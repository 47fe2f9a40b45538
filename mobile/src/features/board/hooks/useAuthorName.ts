import {useSync} from '@core/sync';
import {useTranslation} from 'react-i18next';

export function useAuthorName(
  authorId: string | undefined,
  otherMemberName: string,
): string {
  const {t} = useTranslation();
  return authorId === useSync().userId ? t('board.you') : otherMemberName;
}
