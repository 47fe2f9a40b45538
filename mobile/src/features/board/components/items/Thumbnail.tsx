import type {TimelineItem} from '@core/sync';
import {Glyph} from '@shared/components';
import {palette} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useThumbnail} from '../../hooks/useThumbnail';

interface ThumbnailProps {
  item: TimelineItem;
  aspectRatio: number;
}

/** Fills its parent's width, and has its final height before the photo loads. */
export function Thumbnail({item, aspectRatio}: ThumbnailProps): ReactNode {
  const {uri, isError} = useThumbnail(item);
  return (
    <View style={[styles.frame, {aspectRatio}]}>
      <Glyph name={isError ? 'cloud-off-outline' : 'image-outline'} size={32} />
      {/* Without the key, a recycled row shows its previous photo until this one is decoded. */}
      {uri && (
        <Image
          key={item.id}
          testID="thumbnail"
          source={{uri}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.border,
  },
});
