import {buildTimelineRows} from '@features/board/utils/timelineRows';
import {AGENT_ID, TIMESTAMP} from '../../support';
import {buildItems} from './boardSupport';

const FEEDBACK = {kind: 'feedback', reactionValue: 'like'};

function buildRows(...fieldSets) {
  return buildTimelineRows(buildItems(...fieldSets), {hasOlderItems: true});
}

test('a group ends where the author changes', () => {
  expect(
    buildRows({}, {}, {authorId: AGENT_ID}).map(row => row.isGroupEnd),
  ).toEqual([false, true, true]);
});

test('a group ends at a gap of five minutes', () => {
  const rows = buildRows(
    {createdAt: '2025-06-02T10:00'},
    {createdAt: '2025-06-02T10:04'},
    {createdAt: '2025-06-02T10:09'},
  );

  expect(rows.map(row => row.isGroupEnd)).toEqual([false, true, true]);
});

test('a separator precedes the first item after local midnight', () => {
  const rows = buildRows(
    {createdAt: '2025-06-02T23:59'},
    {createdAt: '2025-06-03T00:01'},
  );

  expect(rows.map(row => row.type)).toEqual(['item', 'day', 'item']);
});

test('a pending item from an earlier day adds no separator', () => {
  const rows = buildRows(
    {createdAt: '2025-06-03T10:00'},
    {createdAt: '2025-06-02T10:00', sequenceNumber: null},
  );

  expect(rows.map(row => row.type)).toEqual(['item', 'item']);
});

test('a message ends a feedback run', () => {
  expect(
    buildRows(FEEDBACK, FEEDBACK, {}, FEEDBACK).map(row => row.items?.length),
  ).toEqual([2, undefined, 1]);
});

test('a deleted feedback item has no row', () => {
  expect(buildRows({...FEEDBACK, deletedAt: TIMESTAMP})).toEqual([]);
});

test('an older page changes no loaded row', () => {
  const items = buildItems({}, {}, {}, {});
  const loadedRows = buildTimelineRows(items.slice(2), {hasOlderItems: true});

  expect(
    buildTimelineRows(items, {hasOlderItems: false}).slice(-loadedRows.length),
  ).toEqual(loadedRows);
});
