import {
  Glyph,
  IconButton,
  ThemedText,
  type GlyphName,
} from '@shared/components';
import {palette, space} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ComposerModeProps {
  icon: GlyphName;
  title: string;
  detail: string;
  cancelLabel: string;
  onCancel: () => void;
}

/** Says that the text is a reply, a note or an edit. */
export function ComposerMode({
  icon,
  title,
  detail,
  cancelLabel,
  onCancel,
}: ComposerModeProps): ReactNode {
  return (
    <View style={styles.mode}>
      <Glyph name={icon} size={20} color="primary" />
      <View style={styles.lines}>
        <ThemedText variant="tag" color="primary" numberOfLines={1}>
          {title}
        </ThemedText>
        <ThemedText variant="detail" color="textMuted" numberOfLines={1}>
          {detail}
        </ThemedText>
      </View>
      <IconButton
        icon="close"
        color="textMuted"
        label={cancelLabel}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mode: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 2,
    paddingLeft: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  lines: {flex: 1, paddingVertical: space.sm, paddingLeft: space.md},
});
