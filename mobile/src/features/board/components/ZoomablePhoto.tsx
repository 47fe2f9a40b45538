import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {fitContainer, ResumableZoom} from 'react-native-zoom-toolkit';

interface ZoomablePhotoProps {
  /** Drawn in order, so that the thumbnail shows until the original is decoded. */
  uris: string[];
  aspectRatio: number;
  onSwipeDown: () => void;
}

export function ZoomablePhoto({
  uris,
  aspectRatio,
  onSwipeDown,
}: ZoomablePhotoProps): ReactNode {
  const {t} = useTranslation();
  const [containerSize, setContainerSize] = useState({width: 0, height: 0});
  return (
    <View
      style={styles.container}
      onLayout={event => setContainerSize(event.nativeEvent.layout)}>
      <ResumableZoom
        extendGestures
        onSwipe={direction => direction === 'down' && onSwipeDown()}>
        <View
          accessible
          role="img"
          aria-label={t('board.item.photo')}
          style={fitContainer(aspectRatio, containerSize)}>
          {uris.map(uri => (
            // Android would otherwise decode a local file at the view's size, which blurs when zoomed.
            <Image
              key={uri}
              source={{uri}}
              resizeMethod="scale"
              style={StyleSheet.absoluteFill}
            />
          ))}
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
});
