import {useDevice} from '@core/device';
import {useMediaUri, type TimelineItem} from '@core/sync';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {Banner, IconButton, ThemedText, useToast} from '@shared/components';
import {palette, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useThumbnail} from '../hooks/useThumbnail';
import {getAspectRatio, getMediaReference} from '../utils/media';
import {ZoomablePhoto} from './ZoomablePhoto';

interface PhotoViewerProps {
  item: TimelineItem;
}

export function PhotoViewer({item}: PhotoViewerProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {shareSheet} = useDevice();
  const {showError} = useToast();
  const thumbnail = useThumbnail(item);
  const original = useMediaUri(getMediaReference(item, 'original'));

  return (
    <SafeAreaView style={styles.viewer}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.toolbar}>
        <IconButton
          icon="close"
          color="onPrimary"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        {original.isLoading && (
          <ActivityIndicator
            color={palette.onPrimary}
            accessibilityLabel={t('common.loading')}
          />
        )}
        {/* Only the server's copy is shared, since it has no GPS data. */}
        <IconButton
          icon="share-variant-outline"
          color="onPrimary"
          label={t('board.viewer.share')}
          disabled={!original.data}
          onPress={() =>
            original.data &&
            shareSheet
              .shareFile(original.data, item.mediaMime ?? 'image/jpeg')
              .catch(showError)
          }
        />
      </View>
      {original.isError && (
        <Banner
          isFullWidth
          tone="warning"
          message={t('board.viewer.downloadFailed')}
          action={{label: t('common.retry'), onPress: () => original.refetch()}}
        />
      )}
      <ZoomablePhoto
        uris={[thumbnail.uri, original.data].filter(uri => uri !== undefined)}
        aspectRatio={getAspectRatio(item)}
        onSwipeDown={() => navigation.goBack()}
      />
      {item.text ? (
        <ThemedText color="onPrimary" numberOfLines={4} style={styles.caption}>
          {item.text}
        </ThemedText>
      ) : null}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: palette.mediaBackground},
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.xs,
  },
  caption: {padding: space.lg, textAlign: 'center'},
});
