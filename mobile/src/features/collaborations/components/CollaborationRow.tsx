import type {Collaboration} from '@porchnote/contracts';
import {cardStyles, Glyph, ThemedText} from '@shared/components';
import {palette, radius, space} from '@shared/constants/theme.config';
import {memo, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {CollaborationSummary} from './CollaborationSummary';
import {SwipeablePressable} from './SwipeablePressable';
import {UndeliveredInviteButton} from './UndeliveredInviteButton';

interface CollaborationRowProps {
  collaboration: Collaboration;
  today: number;
  /** Without it the row does not swipe. */
  onDelete?: (collaboration: Collaboration) => void;
}

export const CollaborationRow = memo(function SwipeableRow({
  collaboration,
  today,
  onDelete,
}: CollaborationRowProps): ReactNode {
  const {id, memberState, inviteDeliveryState} = collaboration;
  const {t} = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  // A recycled row must not stay open.
  useEffect(() => swipeable.current?.reset(), [id]);

  function requestDeletion(): void {
    swipeable.current?.close();
    onDelete?.(collaboration);
  }

  // A screen reader uses the row's accessibility action instead.
  function renderDeleteButton(): ReactNode {
    return (
      <View aria-hidden>
        <SwipeablePressable
          onPress={requestDeletion}
          style={styles.deleteButton}>
          <Glyph name="trash-can-outline" color="onPrimary" />
          <ThemedText variant="tag" color="onPrimary">
            {t('common.delete')}
          </ThemedText>
        </SwipeablePressable>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={onDelete !== undefined}
      overshootRight={false}
      renderRightActions={onDelete && renderDeleteButton}
      containerStyle={cardStyles.surface}
      childrenContainerStyle={styles.content}>
      <CollaborationSummary
        collaboration={collaboration}
        today={today}
        onDelete={onDelete && requestDeletion}
      />
      {memberState === 'invited' && inviteDeliveryState !== 'sent' && (
        <UndeliveredInviteButton key={id} collaboration={collaboration} />
      )}
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  content: {backgroundColor: palette.surface},
  deleteButton: {
    flex: 1,
    justifyContent: 'center',
    margin: space.xs,
    borderRadius: radius.field,
    paddingHorizontal: space.xl,
    backgroundColor: palette.error,
  },
});
