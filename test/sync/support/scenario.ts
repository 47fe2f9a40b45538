import {onTestFinished, vi} from 'vitest';
import {listItems, postMessages} from '../../support/boardActions';
import {createBoard} from '../../support/fixtures';
import {startPhone} from './phone';

const COLLABORATION_PAGE_SIZE = 50;

export function shiftClock(offsetMs) {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: Date.now() + offsetMs,
    shouldAdvanceTime: true,
  });
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

export function createTexts(count, prefix = '') {
  return Array.from({length: count}, (_, index) => `${prefix}${index + 1}`);
}

/** Returns a board that holds the agent's `texts`, and the client's phone with that board open. */
export async function openClientBoard(server, texts = []) {
  const board = await createBoard(server);
  const items = await postMessages(board.agent, board, texts);
  const phone = await startPhone(server, board.client);
  await phone.openBoard(board);
  return {board, items, phone};
}

/** Moves the client's existing boards to the second page of the list. */
export function createPageOfBoards(server, client) {
  return Promise.all(
    Array.from({length: COLLABORATION_PAGE_SIZE}, () =>
      createBoard(server, {client}),
    ),
  );
}

export async function listStoredTexts(board) {
  const {items} = await listItems(board.agent, board, {limit: 200});
  return items.map(item => item.text);
}
