import {
  deleteItem,
  selectUploadProgress,
  useSync,
  type ItemEntry,
  type SyncState,
} from '@core/sync';
import {IconButton, ThemedText, useToast} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

interface UploadProgressProps {
  entry: ItemEntry;
}

export function UploadProgress({entry}: UploadProgressProps): ReactNode {
  const {t} = useTranslation();
  const sync = useSync();
  const {showError} = useToast();
  const percent = useSelector((state: SyncState) =>
    Math.round(selectUploadProgress(state, entry.id) * 100),
  );

  return (
    <View style={styles.row}>
      <View accessible role="progressbar" style={styles.progress}>
        <ThemedText variant="caption" color="textMuted">
          {percent > 0
            ? t('board.item.uploading', {percent})
            : t('board.item.waitingToUpload')}
        </ThemedText>
        <View style={styles.track}>
          <View style={[styles.track, styles.fill, {width: `${percent}%`}]} />
        </View>
      </View>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('board.item.cancelUpload')}
        onPress={() => deleteItem(sync, entry).catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingLeft: space.md},
  progress: {flex: 1, gap: space.xs},
  track: {
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
  },
  fill: {backgroundColor: palette.primary},
});
