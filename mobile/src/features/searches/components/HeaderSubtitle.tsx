import {ThemedText} from '@shared/components';
import {COMPACT_FONT_SCALE} from '@shared/constants/theme.config';
import {joinParts} from '@features/listings';
import type {ReactNode} from 'react';

interface HeaderSubtitleProps {
  parts: unknown[];
}

export function HeaderSubtitle({parts}: HeaderSubtitleProps): ReactNode {
  return (
    <ThemedText
      variant="caption"
      color="textMuted"
      accessibilityLiveRegion="polite"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {joinParts(parts)}
    </ThemedText>
  );
}
