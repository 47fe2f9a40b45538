import type {PickedFile} from '@core/device';
import {BottomSheet, IconButton} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';

interface PhotoPreviewSheetProps {
  photos: PickedFile[];
  onChangePhotos: (photos: PickedFile[]) => void;
  /** The caption's input and the Send button. */
  children: ReactNode;
}

export function PhotoPreviewSheet({
  photos,
  onChangePhotos,
  children,
}: PhotoPreviewSheetProps): ReactNode {
  const {t} = useTranslation();
  const isSingle = photos.length === 1;
  return (
    <BottomSheet
      isVisible
      title={t('board.composer.previewTitle', {count: photos.length})}
      onClose={() => onChangePhotos([])}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}>
        {photos.map((photo, index) => (
          <View
            key={photo.uri}
            style={[styles.cell, isSingle && styles.singleCell]}>
            <Image
              source={{uri: photo.uri}}
              resizeMode={isSingle ? 'contain' : 'cover'}
              style={styles.photo}
            />
            {!isSingle && (
              <IconButton
                icon="close"
                color="onPrimary"
                label={t('board.composer.removePhoto', {position: index + 1})}
                style={styles.removeButton}
                onPress={() =>
                  onChangePhotos(photos.filter(other => other !== photo))
                }
              />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={styles.caption}>{children}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.md},
  cell: {width: '50%', aspectRatio: 4 / 3, padding: space.xs},
  singleCell: {width: '100%'},
  photo: {flex: 1, borderRadius: radius.field, backgroundColor: palette.page},
  removeButton: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.scrim,
  },
  caption: {paddingTop: space.sm, paddingHorizontal: space.lg},
});
