import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COMPACT_FONT_SCALE, palette, space} from '../constants/theme.config';
import {IconButton} from './IconButton';
import {ThemedText} from './ThemedText';

export interface ScreenHeaderProps {
  title: string;
  /** A line below the title. */
  subtitle?: ReactNode;
  headerActions?: ReactNode;
}

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function ScreenHeader({
  title,
  subtitle,
  headerActions,
}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFirstRoute =
    useRoute().key === useNavigationState(state => state.routes[0]?.key);
  const hasBackButton = !useIsTabScreen() && !isFirstRoute;

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.titles, !hasBackButton && styles.indented]}>
        <ThemedText
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </ThemedText>
        {subtitle}
      </View>
      {headerActions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
  titles: {flex: 1, minHeight: 56, justifyContent: 'center', padding: space.xs},
  indented: {paddingLeft: space.md},
});
