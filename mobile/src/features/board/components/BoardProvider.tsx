import type {TimelineItem} from '@core/sync';
import {describeItem} from '@features/collaborations';
import {ActionSheet, type SheetAction} from '@shared/components';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {BoardContextProvider} from '../hooks/useBoardContext';
import {useCopyText} from '../hooks/useCopyText';

interface BoardProviderProps {
  otherMemberName: string;
  revealItem: (sequenceNumber: number) => void;
  /** Without it the rows are read-only. */
  getWriteActions?: (item: TimelineItem) => SheetAction[];
  children: ReactNode;
}

/** Supplies what every row needs, and hosts the long-press menu. */
export function BoardProvider({
  otherMemberName,
  revealItem,
  getWriteActions,
  children,
}: BoardProviderProps): ReactNode {
  const {t} = useTranslation();
  const copyText = useCopyText();
  const [menu, setMenu] = useState({
    isVisible: false,
    title: '',
    actions: [] as SheetAction[],
  });

  const context = useMemo(() => {
    function getItemActions(item: TimelineItem): SheetAction[] {
      const {text} = item;
      const copyActions: SheetAction[] = text
        ? [
            {
              label: t('common.copy'),
              icon: 'content-copy',
              onPress: () => copyText(text),
            },
          ]
        : [];
      return [...copyActions, ...(getWriteActions?.(item) ?? [])];
    }

    function showItemMenu(item: TimelineItem): void {
      const actions = getItemActions(item);
      Keyboard.dismiss();
      setMenu({
        isVisible: actions.length > 0,
        title: describeItem(item),
        actions,
      });
    }

    return {otherMemberName, revealItem, getItemActions, showItemMenu};
  }, [otherMemberName, revealItem, getWriteActions, copyText, t]);

  return (
    <BoardContextProvider value={context}>
      {children}
      <ActionSheet
        {...menu}
        onClose={() => setMenu({...menu, isVisible: false})}
      />
    </BoardContextProvider>
  );
}
