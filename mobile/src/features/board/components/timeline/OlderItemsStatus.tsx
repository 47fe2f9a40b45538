import {ThemedText, Touchable} from '@shared/components';
import {
  boxShadow,
  palette,
  radius,
  space,
} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {OlderItems} from '../../hooks/useOlderItems';

interface OlderItemsStatusProps extends OlderItems {
  hasUnreadAbove: boolean;
}

/**
 * Floats over the list. The space of a list header would go to an older row that is not measured yet,
 * and FlashList would then anchor the scroll position to that row.
 */
export function OlderItemsStatus({
  isPending,
  isError,
  loadOlderPage,
  hasUnreadAbove,
}: OlderItemsStatusProps): ReactNode {
  const {t} = useTranslation();
  if (isPending) {
    return (
      <ActivityIndicator
        color={palette.primary}
        accessibilityLabel={t('common.loading')}
        style={styles.floating}
      />
    );
  }
  return (
    isError && (
      <Touchable style={styles.floating} onPress={loadOlderPage}>
        <ThemedText variant="label" color="primary" style={styles.label}>
          {t(
            hasUnreadAbove
              ? 'board.timeline.loadUnreadFailed'
              : 'board.timeline.loadOlderFailed',
          )}
        </ThemedText>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    padding: space.sm,
    borderRadius: radius.input,
    backgroundColor: palette.surface,
    boxShadow: boxShadow.floating,
  },
  label: {paddingHorizontal: space.sm, textAlign: 'center'},
});
