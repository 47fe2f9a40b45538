import {loadOlderItems, selectHasOlderItems} from '@core/sync';
import {expect} from 'vitest';

// Longer than the longest backoff, so that the phones must converge without help.
export const CONVERGENCE_TIMEOUT_MS = 90_000;

export async function selectItemRows({database}, board) {
  const {rows} = await database.$client.query(
    'select id, text, revision, sequence_number as "sequenceNumber" from board_items where collaboration_id = $1 order by sequence_number',
    [board.id],
  );
  return rows;
}

/** Counts from the items themselves, independently of the server's counters. */
async function countUnreadItems({database}, board, userId) {
  const {rows} = await database.$client.query(
    `select count(*)::integer from board_items join board_members using (collaboration_id)
     where collaboration_id = $1 and user_id = $2 and author_id <> $2
       and deleted_at is null and sequence_number > last_read_sequence_number`,
    [board.id, userId],
  );
  return rows[0].count;
}

/** Compares what the users typed with what the database holds. */
export function countViolations(actors, storedItems) {
  const itemsById = new Map(storedItems.map(item => [item.id, item]));
  const sends = actors.flatMap(actor => actor.sends);
  const sentIds = new Set(sends.map(send => send.itemId));
  const reorderedSends = actors.flatMap(actor =>
    actor.sends
      .flatMap(send => itemsById.get(send.itemId)?.sequenceNumber ?? [])
      .filter(
        (sequenceNumber, index, sequenceNumbers) =>
          sequenceNumber < sequenceNumbers[index - 1],
      ),
  );
  return {
    // A lost edit or deletion counts too. A send that was deleted before its first attempt has no row.
    lostCount: sends.filter(
      send => (itemsById.get(send.itemId)?.text ?? null) !== send.text,
    ).length,
    duplicatedCount: storedItems.filter(item => !sentIds.has(item.id)).length,
    reorderedCount: reorderedSends.length,
  };
}

export async function expectPhoneToMatchDatabase(
  server,
  {phone, board},
  storedItems,
) {
  async function loadWholeTimeline() {
    while (phone.select(selectHasOlderItems, board.id)) {
      await loadOlderItems(phone.sync, board.id);
    }
    return phone
      .getTimeline(board)
      .map(({id, text, revision, sequenceNumber}) => ({
        id,
        text,
        revision,
        sequenceNumber,
      }));
  }

  async function getUnreadCountError() {
    return (
      phone.getUnreadCount() -
      (await countUnreadItems(server, board, phone.sync.userId))
    );
  }

  await expect
    .poll(loadWholeTimeline, {timeout: CONVERGENCE_TIMEOUT_MS})
    .toEqual(storedItems);
  await expect
    .poll(getUnreadCountError, {timeout: CONVERGENCE_TIMEOUT_MS})
    .toBe(0);
  expect(phone.reportedErrors).toEqual([]);
}
