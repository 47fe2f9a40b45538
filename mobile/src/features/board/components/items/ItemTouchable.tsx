import type {TimelineItem} from '@core/sync';
import {Touchable, type TouchableProps} from '@shared/components';
import {durationMs} from '@shared/constants/theme.config';
import type {LabeledAction} from '@shared/types/actions';
import type {ReactNode} from 'react';
import {useBoardContext} from '../../hooks/useBoardContext';

interface ItemTouchableProps extends TouchableProps {
  item: TimelineItem;
  /** For controls inside this one, which a screen reader cannot focus. */
  nestedActions?: LabeledAction[];
}

/** A part of a bubble. It offers the item's actions on a long press and as accessibility actions. */
export function ItemTouchable({
  item,
  nestedActions = [],
  ...props
}: ItemTouchableProps): ReactNode {
  const {getItemActions, showItemMenu} = useBoardContext();
  const actions = [...nestedActions, ...getItemActions(item)];
  return (
    <Touchable
      delayLongPress={durationMs.long}
      onLongPress={() => showItemMenu(item)}
      accessibilityActions={actions.map(({label}) => ({name: label, label}))}
      onAccessibilityAction={({nativeEvent}) =>
        actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
      }
      {...props}
    />
  );
}
