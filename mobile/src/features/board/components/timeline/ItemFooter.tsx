import type {TimelineItem} from '@core/sync';
import {Glyph, ThemedText} from '@shared/components';
import {space} from '@shared/constants/theme.config';
import {formatTimeOfDay} from '@shared/utils/formatDate';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

const DELIVERY_ICONS = {
  pending: 'clock-outline',
  sent: 'check',
  read: 'check-all',
} as const;

interface ItemFooterProps {
  item: TimelineItem;
  isOwn: boolean;
  isRead: boolean;
}

export function ItemFooter({item, isOwn, isRead}: ItemFooterProps): ReactNode {
  const {t} = useTranslation();
  const storedState = isRead ? 'read' : 'sent';
  const deliveryState = item.queueEntry ? 'pending' : storedState;
  const color = deliveryState === 'read' ? 'primary' : 'textMuted';
  const hasDeliveryState =
    isOwn && (!item.deletedAt || deliveryState === 'pending');

  return (
    <View style={styles.footer}>
      <ThemedText variant="caption" color="textMuted">
        {formatTimeOfDay(item.createdAt)}
        {item.editedAt && !item.deletedAt && ` · ${t('board.item.edited')}`}
      </ThemedText>
      {hasDeliveryState && (
        <>
          <Glyph name={DELIVERY_ICONS[deliveryState]} size={14} color={color} />
          <ThemedText variant="tag" color={color}>
            {t(`board.item.${deliveryState}`)}
          </ThemedText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingTop: space.xs,
    paddingHorizontal: space.xs,
  },
});
