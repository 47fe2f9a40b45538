import {useCurrentUser} from '@core/session';
import {ReactionButtons} from '@features/listings';
import type {ReactionValue} from '@porchnote/contracts';
import {Glyph, ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface ReactionGlyphProps {
  value: ReactionValue;
}

export function ReactionGlyph({value}: ReactionGlyphProps): ReactNode {
  return value === 'like' ? (
    <Glyph name="heart" size={16} color="primary" />
  ) : (
    <Glyph name="thumb-down" size={16} />
  );
}

interface HomeReactionProps {
  collaborationId: string;
  listingId: string;
  postedValue: ReactionValue | null;
}

/** The client gets the reaction buttons. The agent sees `postedValue`, the reaction that was posted to this board. */
export function HomeReaction({
  postedValue,
  ...props
}: HomeReactionProps): ReactNode {
  const {t} = useTranslation();
  if (useCurrentUser().role === 'client') {
    return <ReactionButtons {...props} source="board" />;
  }
  return (
    postedValue && (
      <View style={styles.tag}>
        <ReactionGlyph value={postedValue} />
        <ThemedText variant="label">
          {t(`board.reaction.${postedValue}`)}
        </ThemedText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
});
