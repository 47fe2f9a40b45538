import {useDevice} from '@core/device';
import {Banner, Card} from '@shared/components';
import {palette, radius} from '@shared/constants/theme.config';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface ListingVideoProps {
  url: string;
}

export function ListingVideo({url}: ListingVideoProps): ReactNode {
  const {t} = useTranslation();
  const {VideoPlayer} = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Card title={t('listings.detail.video')}>
      {hasFailed ? (
        <Banner
          tone="warning"
          message={t('listings.detail.videoFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => setHasFailed(false),
          }}
        />
      ) : (
        <View style={styles.frame}>
          <VideoPlayer url={url} onError={() => setHasFailed(true)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: palette.mediaBackground,
  },
});
