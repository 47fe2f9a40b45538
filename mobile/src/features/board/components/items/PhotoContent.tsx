import type {TimelineItem} from '@core/sync';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getAspectRatio} from '../../utils/media';
import {ItemTouchable} from './ItemTouchable';
import {Thumbnail} from './Thumbnail';

// A long screenshot or a panorama is cropped in the timeline; the viewer shows all of it.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 5 / 2;

interface PhotoContentProps {
  item: TimelineItem;
}

export function PhotoContent({item}: PhotoContentProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const aspectRatio = Math.min(
    Math.max(getAspectRatio(item), MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <ItemTouchable
      item={item}
      aria-label={t('board.item.photo')}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          collaborationId: item.collaborationId,
          itemId: item.id,
        })
      }>
      <Thumbnail item={item} aspectRatio={aspectRatio} />
    </ItemTouchable>
  );
}
