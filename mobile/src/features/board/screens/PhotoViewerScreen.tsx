import {QueryView, Screen, StatusView} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PhotoViewer} from '../components/PhotoViewer';
import {useBoardItem} from '../hooks/useBoardItem';

export function PhotoViewerScreen({
  route,
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const {t} = useTranslation();
  const query = useBoardItem(route.params.collaborationId, route.params.itemId);

  if (query.data && !query.data.deletedAt) {
    return <PhotoViewer item={query.data} />;
  }
  return (
    <Screen title={t('board.item.photo')}>
      <QueryView query={query}>
        {() => (
          <StatusView
            icon="image-off-outline"
            title={t('board.item.deleted')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
