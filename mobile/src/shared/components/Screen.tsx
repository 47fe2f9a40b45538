import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {palette} from '../constants/theme.config';
import {useIsOffline} from '../hooks/useIsOffline';
import {Banner} from './Banner';
import {
  ScreenHeader,
  useIsTabScreen,
  type ScreenHeaderProps,
} from './ScreenHeader';

interface ScreenLayoutProps extends ScreenHeaderProps {
  /** Replaces the offline banner's text; null hides the banner. */
  offlineMessage?: string | null;
  children: ReactNode;
}

/** The header, the offline banner and the safe areas of every screen. */
export function Screen({
  offlineMessage,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactNode {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const {left, right, bottom} = useSafeAreaInsets();
  // The tab bar covers the bottom inset.
  const paddingBottom = useIsTabScreen() ? 0 : bottom;

  return (
    <View
      style={[
        styles.screen,
        {paddingLeft: left, paddingRight: right, paddingBottom},
      ]}>
      <ScreenHeader {...headerProps} />
      {isOffline && offlineMessage !== null && (
        <Banner
          isFullWidth
          tone="warning"
          icon="cloud-off-outline"
          message={offlineMessage ?? t('common.offline')}
        />
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: palette.page},
  content: {flex: 1},
});
