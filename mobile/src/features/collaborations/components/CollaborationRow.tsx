import type {Collaboration} from '@porchnote/contracts';
import {cardStyles, Glyph, ThemedText} from '@shared/components';
import {palette, space} from '@shared/constants/theme.config';
import {memo, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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
  const {id, otherMember, memberState, inviteDeliveryState} = collaboration;
  const {t} = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  // A recycled row must not stay open.
  useEffect(() => swipeable.current?.reset(), [id]);

  function requestDeletion(): void {
    swipeable.current?.close();
    onDelete?.(collaboration);
  }

  function renderDeleteButton(): ReactNode {
    return (
      <SwipeablePressable
        accessibilityLabel={t('collaborations.deleteBoard', {
          name: otherMember.name,
        })}
        onPress={requestDeletion}
        style={styles.deleteButton}>
        <Glyph name="trash-can-outline" color="onPrimary" />
        <ThemedText variant="tag" color="onPrimary">
          {t('common.delete')}
        </ThemedText>
      </SwipeablePressable>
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
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: palette.error,
  },
});
