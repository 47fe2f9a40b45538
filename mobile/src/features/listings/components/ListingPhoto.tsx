import {Glyph, ThemedText} from '@shared/components';
import {palette, space} from '@shared/constants/theme.config';
import {useIsOffline} from '@shared/hooks/useIsOffline';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface ListingPhotoProps {
  url: string | undefined;
  /** Leaves out the placeholder's caption. */
  isThumbnail?: boolean;
  style: StyleProp<ViewStyle>;
}

export function ListingPhoto({
  url,
  isThumbnail = false,
  style,
}: ListingPhotoProps): ReactNode {
  const {t} = useTranslation();
  // A recycled row and a reconnect each start a new attempt.
  const attemptKey = `${url} ${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const markFailed = useCallback(
    () => setFailedAttemptKey(attemptKey),
    [attemptKey],
  );

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url && attemptKey !== failedAttemptKey ? (
        <Image
          key={url}
          source={{uri: url}}
          style={StyleSheet.absoluteFill}
          onError={markFailed}
        />
      ) : (
        <>
          <Glyph
            name="home-outline"
            size={isThumbnail ? 32 : 48}
            color="primary"
          />
          {!isThumbnail && (
            <ThemedText variant="detail" color="textMuted">
              {t(url ? 'listings.brokenPhoto' : 'listings.noPhoto')}
            </ThemedText>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    backgroundColor: palette.primaryTint,
  },
});
