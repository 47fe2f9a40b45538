import type {TimelineItem} from '@core/sync';
import type {SheetAction} from '@shared/components';
import {createRequiredContext} from '@shared/utils/createRequiredContext';

interface BoardContext {
  otherMemberName: string;
  getItemActions: (item: TimelineItem) => SheetAction[];
  showItemMenu: (item: TimelineItem) => void;
  revealItem: (sequenceNumber: number) => void;
}

/** Every row reads this context, so its value must not change with the items or the draft. */
export const [BoardContextProvider, useBoardContext] =
  createRequiredContext<BoardContext>('BoardProvider');
