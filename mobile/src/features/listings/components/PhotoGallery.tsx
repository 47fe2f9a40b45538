import {ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ListingPhoto} from './ListingPhoto';

const SWIPE_THRESHOLD = 10;
const MOUNTED_PHOTO_COUNT = 5;

/** Leaves vertical drags to the scroll view around the gallery. */
function restrictToHorizontalSwipes(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

interface PhotoGalleryProps {
  photos: string[];
}

export function PhotoGallery({photos}: PhotoGalleryProps): ReactNode {
  const {t} = useTranslation();
  const carouselRef = useRef<CarouselRef>(null);
  const [photoIndex, setPhotoIndex] = useState(0);
  const insets = useSafeAreaInsets();
  // Without a known width, the carousel stays blank until it has measured itself.
  const photoWidth = useWindowDimensions().width - insets.left - insets.right;

  if (photos.length <= 1) {
    return <ListingPhoto url={photos[0]} style={styles.frame} />;
  }
  const positionText = t('listings.photoPosition', {
    position: photoIndex + 1,
    total: photos.length,
  });
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('listings.photos')}
      aria-valuetext={positionText}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) =>
        nativeEvent.actionName === 'increment'
          ? carouselRef.current?.next()
          : carouselRef.current?.prev()
      }
      style={styles.frame}>
      <Carousel
        ref={carouselRef}
        data={photos}
        itemSize={photoWidth}
        renderWindowSize={MOUNTED_PHOTO_COUNT}
        renderItem={({item}) => <ListingPhoto url={item} style={styles.fill} />}
        onConfigurePanGesture={restrictToHorizontalSwipes}
        onSnapToItem={setPhotoIndex}
        style={styles.fill}
      />
      <View style={styles.counter}>
        <ThemedText variant="tag" color="onPrimary">
          {positionText}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {aspectRatio: 3 / 2},
  fill: {width: '100%', height: '100%'},
  counter: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
});
