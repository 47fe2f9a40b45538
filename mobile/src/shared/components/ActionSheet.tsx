import {useRef, type ReactNode} from 'react';
import {Platform, ScrollView} from 'react-native';
import type {LabeledAction} from '../types/actions';
import {BottomSheet} from './BottomSheet';
import {Glyph, type GlyphName} from './Glyph';
import {ListRow} from './ListRow';

export interface SheetAction extends LabeledAction {
  icon: GlyphName;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** Closes itself when an action is chosen. Keep it mounted while it closes. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactNode {
  const chosenAction = useRef<SheetAction>(null);

  function runChosenAction(): void {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    sheetProps.onClose();
    // iOS cannot present a picker or dialog until this modal is gone, so it waits for onDismiss.
    if (Platform.OS !== 'ios') {
      runChosenAction();
    }
  }

  return (
    <BottomSheet {...sheetProps} onDismiss={runChosenAction}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled">
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            aria-label={action.label}
            leading={
              <Glyph
                name={action.icon}
                color={action.isDestructive ? 'error' : 'primary'}
              />
            }
            onPress={() => chooseAction(action)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
