import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette, radius, space} from '../constants/theme.config';
import {IconButton} from './IconButton';
import {Overlay, type OverlayProps} from './Overlay';
import {ThemedText} from './ThemedText';

interface BottomSheetProps extends Omit<OverlayProps, 'alignment'> {
  title: string;
  /** Takes the full height, with the page's background, as a QueryList needs. Otherwise the sheet fits its content. */
  isFullHeight?: boolean;
}

/** Content that can overflow brings its own scroll view. */
export function BottomSheet({
  title,
  isFullHeight = false,
  children,
  ...overlayProps
}: BottomSheetProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay alignment="flex-end" {...overlayProps}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          {paddingBottom: insets.bottom + space.sm},
        ]}>
        <View style={styles.header}>
          <ThemedText
            variant="title"
            role="heading"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </ThemedText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => overlayProps.onClose()}
          />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: palette.surface,
  },
  fullHeight: {flex: 1, backgroundColor: palette.page},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: {flex: 1},
});
