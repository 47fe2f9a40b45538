import type {PickedFile} from '@core/device';
import {Glyph, Touchable, UnsavedChangesGuard} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';

const PREVIEW_SIZE = 104;

interface PhotoPreviewsProps {
  photos: PickedFile[];
  onRemove: (photo: PickedFile) => void;
}

/** Part of the composer and not a modal, which iOS would refuse while the picker is still closing. */
export function PhotoPreviews({
  photos,
  onRemove,
}: PhotoPreviewsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}>
        {photos.map((photo, index) => (
          <View key={photo.uri}>
            <Image source={{uri: photo.uri}} style={styles.photo} />
            <Touchable
              aria-label={t('board.composer.removePhoto', {
                position: index + 1,
              })}
              style={styles.removeButton}
              onPress={() => onRemove(photo)}>
              <View style={styles.removeIcon}>
                <Glyph name="close" size={16} color="onPrimary" />
              </View>
            </Touchable>
          </View>
        ))}
      </ScrollView>
      <UnsavedChangesGuard hasUnsavedChanges />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.sm, padding: space.sm, paddingBottom: space.xs},
  photo: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radius.card,
    backgroundColor: palette.page,
  },
  removeButton: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    alignItems: 'center',
  },
  removeIcon: {
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.scrim,
  },
});
