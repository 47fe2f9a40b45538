import type {TimelineItem} from '@core/sync';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {startOfDay} from 'date-fns/startOfDay';

const MAX_GROUP_GAP_MINUTES = 5;

export type TimelineRow = {key: string} & (
  | {type: 'day'; timestamp: string}
  | {type: 'unreadDivider'; hasUnreadAbove: boolean}
  | {type: 'feedback'; items: TimelineItem[]}
  | {type: 'item'; item: TimelineItem; isGroupEnd: boolean}
);

interface RowOptions {
  hasOlderItems: boolean;
  dividerSequenceNumber?: number;
  hasUnreadAbove?: boolean;
}

function getDayStart(item: TimelineItem): number {
  return startOfDay(item.createdAt).getTime();
}

function isSameGroup(first: TimelineItem, second: TimelineItem): boolean {
  return (
    first.authorId === second.authorId &&
    differenceInMinutes(second.createdAt, first.createdAt) <
      MAX_GROUP_GAP_MINUTES
  );
}

function appendItem(rows: TimelineRow[], item: TimelineItem): void {
  const lastRow = rows.at(-1);
  if (item.kind !== 'feedback') {
    if (lastRow?.type === 'item') {
      lastRow.isGroupEnd = !isSameGroup(lastRow.item, item);
    }
    rows.push({type: 'item', key: item.id, item, isGroupEnd: true});
  } else if (lastRow?.type === 'feedback') {
    lastRow.items.push(item);
    lastRow.key = item.id;
  } else {
    rows.push({type: 'feedback', key: item.id, items: [item]});
  }
}

/**
 * FlashList anchors the scroll position to the first visible row, so an older page must change
 * neither the key nor the height of any row. Hence a feedback run has the key of its last item,
 * a group is marked at its end, and the oldest loaded day has no separator until it is complete.
 */
export function buildTimelineRows(
  items: TimelineItem[],
  {hasOlderItems, dividerSequenceNumber, hasUnreadAbove = false}: RowOptions,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let currentDayStart = hasOlderItems && items[0] ? getDayStart(items[0]) : 0;
  for (const item of items) {
    if (item.kind === 'feedback' && item.deletedAt) {
      continue;
    }
    const dayStart = getDayStart(item);
    // A pending item can have an earlier time than the stored items above it.
    if (dayStart > currentDayStart) {
      currentDayStart = dayStart;
      rows.push({
        type: 'day',
        key: `day/${dayStart}`,
        timestamp: item.createdAt,
      });
    }
    if (item.sequenceNumber === dividerSequenceNumber) {
      rows.push({
        type: 'unreadDivider',
        key: `unreadDivider/${item.id}`,
        hasUnreadAbove,
      });
    }
    appendItem(rows, item);
  }
  return rows;
}

export function getSequenceNumbers(row: TimelineRow | undefined): number[] {
  if (row?.type === 'item' || row?.type === 'feedback') {
    const items = row.type === 'item' ? [row.item] : row.items;
    return items.flatMap(item => item.sequenceNumber ?? []);
  }
  return [];
}

/** Returns -1 if no row shows the item. */
export function findRowIndex(
  rows: readonly TimelineRow[],
  sequenceNumber: number,
): number {
  return rows.findIndex(row =>
    getSequenceNumbers(row).includes(sequenceNumber),
  );
}

export function getRowKey(row: TimelineRow): string {
  return row.key;
}

/** FlashList recycles a view only for a row of the same type, and estimates heights per type. */
export function getRowType(row: TimelineRow): string {
  return row.type === 'item' ? row.item.kind : row.type;
}
