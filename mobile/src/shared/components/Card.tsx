import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {boxShadow, palette, radius, space} from '../constants/theme.config';
import {ThemedText} from './ThemedText';

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({title, style, children, ...props}: CardProps): ReactNode {
  return (
    <View style={[cardStyles.surface, cardStyles.content, style]} {...props}>
      {title !== undefined && (
        <ThemedText variant="title" role="heading">
          {title}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  surface: {
    borderRadius: radius.card,
    backgroundColor: palette.surface,
    boxShadow: boxShadow.card,
  },
  content: {padding: space.lg, gap: space.md},
});
