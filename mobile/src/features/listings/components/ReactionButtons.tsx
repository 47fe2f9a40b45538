import {useCurrentUser} from '@core/session';
import {reactionValueSchema} from '@porchnote/contracts';
import {IconButton} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReaction, type ReactionTarget} from '../hooks/useReaction';

const ICONS = {like: 'heart', dislike: 'thumb-down'} as const;

function ClientReactionButtons(target: ReactionTarget): ReactNode {
  const {t} = useTranslation();
  const {reaction, toggleReaction, boardChooserSheet} = useReaction(target);
  return (
    <View>
      <View style={styles.row}>
        {reactionValueSchema.options.map(value => {
          const isSelected = value === reaction;
          return (
            <IconButton
              key={value}
              icon={isSelected ? ICONS[value] : `${ICONS[value]}-outline`}
              label={t(`listings.reaction.${value}`)}
              color={isSelected ? 'onPrimary' : 'text'}
              aria-selected={isSelected}
              style={[styles.button, isSelected && styles[value]]}
              onPress={() => toggleReaction(value)}
            />
          );
        })}
      </View>
      {boardChooserSheet}
    </View>
  );
}

/** Renders nothing for an agent. */
export function ReactionButtons(target: ReactionTarget): ReactNode {
  return (
    useCurrentUser().role === 'client' && <ClientReactionButtons {...target} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.sm},
  button: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.pill,
    backgroundColor: palette.surface,
  },
  like: {borderColor: palette.primary, backgroundColor: palette.primary},
  dislike: {borderColor: palette.text, backgroundColor: palette.text},
});
