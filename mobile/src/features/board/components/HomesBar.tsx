import {useNavigation} from '@react-navigation/native';
import {Glyph, ThemedText, Touchable} from '@shared/components';
import {palette, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useBoardHomes} from '../hooks/useBoardHomes';

interface HomesBarProps {
  collaborationId: string;
}

export function HomesBar({collaborationId}: HomesBarProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const page = useBoardHomes(collaborationId).data?.pages[0];
  return (
    <Touchable
      style={styles.bar}
      onPress={() =>
        navigation.navigate('BoardSearch', {collaborationId, filter: 'homes'})
      }>
      <Glyph name="home-heart" size={20} color="primary" />
      <ThemedText variant="label" color="primary">
        {t('board.homes.title')}
      </ThemedText>
      <ThemedText
        variant="detail"
        color="textMuted"
        numberOfLines={1}
        style={styles.summary}>
        {page &&
          t('board.homes.summary', {
            count: page.homeCount,
            likedCount: page.likedCount,
          })}
      </ThemedText>
      <Glyph name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
  summary: {flex: 1},
});
