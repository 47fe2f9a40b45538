import {normalizeLine, type BoardItem} from '@porchnote/contracts';
import {i18n} from '@shared/i18n';

type DescribedItem = Pick<BoardItem, 'kind'> &
  Partial<Pick<BoardItem, 'text' | 'media' | 'reactionValue' | 'deletedAt'>>;

/** Summarizes an item in one line. */
export function describeItem(item: DescribedItem): string {
  if (item.deletedAt) {
    return i18n.t('collaborations.item.deleted');
  }
  if (item.kind === 'feedback') {
    return i18n.t(`collaborations.item.${item.reactionValue ?? 'deleted'}`);
  }
  const fileName = item.kind === 'file' ? item.media?.fileName : undefined;
  const text = normalizeLine(item.text || fileName || '');
  if (item.kind === 'message') {
    return text;
  }
  const label = i18n.t(`collaborations.item.${item.kind}`);
  return text ? i18n.t('collaborations.item.withText', {label, text}) : label;
}

export function describeLastItem(
  item: BoardItem | null,
  userId: string,
): string {
  if (!item) {
    return i18n.t('collaborations.noItems');
  }
  const text = describeItem(item);
  return item.authorId === userId
    ? i18n.t('collaborations.ownItem', {text})
    : text;
}
