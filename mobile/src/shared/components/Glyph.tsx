import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps, ReactNode} from 'react';
import {palette, type ColorName} from '../constants/theme.config';

export type GlyphName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the label. */
export function Glyph({
  name,
  size = 24,
  color = 'textMuted',
}: GlyphProps): ReactNode {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={palette[color]}
      aria-hidden
    />
  );
}
