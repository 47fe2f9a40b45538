import {ThemedText, Touchable} from '@shared/components';
import {COMPACT_FONT_SCALE, palette} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {OlderItems} from '../../hooks/useOlderItems';

export function OlderItemsHeader({
  hasOlderItems,
  isPending,
  isError,
  loadOlderPage,
}: OlderItems): ReactNode {
  const {t} = useTranslation();
  if (!hasOlderItems) {
    return (
      <View style={styles.header}>
        <ThemedText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('board.timeline.start')}
        </ThemedText>
      </View>
    );
  }
  return isPending ? (
    <ActivityIndicator
      color={palette.primary}
      aria-label={t('common.loading')}
      style={styles.header}
    />
  ) : (
    <Touchable style={styles.header} onPress={loadOlderPage}>
      <ThemedText
        variant="label"
        color="primary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(
          isError
            ? 'board.timeline.loadOlderFailed'
            : 'board.timeline.loadOlder',
        )}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // FlashList does not correct the scroll position when its header's height changes.
  header: {height: 52, alignItems: 'center', justifyContent: 'center'},
});
