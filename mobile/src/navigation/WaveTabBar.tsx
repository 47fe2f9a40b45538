import {useTotalUnreadCount} from '@features/collaborations';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {
  CountBadge,
  Glyph,
  ThemedText,
  Touchable,
  type GlyphName,
} from '@shared/components';
import {
  COMPACT_FONT_SCALE,
  palette,
  space,
} from '@shared/constants/theme.config';
import type {TabRoutes} from '@shared/types/navigation';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {TabWave} from './TabWave';

const TAB_ICONS: Record<keyof TabRoutes, GlyphName> = {
  Feed: 'home-heart',
  Collaborations: 'forum-outline',
  Contacts: 'account-multiple-outline',
  Search: 'map-search-outline',
  SavedSearches: 'bookmark-outline',
  Profile: 'account-circle-outline',
};

export function WaveTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const {width} = useSafeAreaFrame();
  const totalUnreadCount = useTotalUnreadCount();

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <TabWave tabIndex={state.index} tabWidth={width / state.routes.length} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`tabs.${name}`);
        const count = name === 'Collaborations' ? totalUnreadCount : 0;
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryPressed' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              count > 0 ? t('tabs.withUnread', {label, count}) : label
            }
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <Glyph name={TAB_ICONS[name]} color={color} />
            <ThemedText
              variant={isSelected ? 'tag' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </ThemedText>
            <CountBadge count={count} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: {
    flex: 1,
    height: 70,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
  },
  badge: {position: 'absolute', top: space.sm, left: '55%'},
});
