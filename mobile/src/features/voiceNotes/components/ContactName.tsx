import {useContact} from '@features/contacts';
import {ThemedText} from '@shared/components';
import {COMPACT_FONT_SCALE} from '@shared/constants/theme.config';
import type {ReactNode} from 'react';

interface ContactNameProps {
  contactId: string;
}

export function ContactName({contactId}: ContactNameProps): ReactNode {
  const contact = useContact(contactId).data;
  return (
    <ThemedText
      variant="caption"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {contact?.name}
    </ThemedText>
  );
}
