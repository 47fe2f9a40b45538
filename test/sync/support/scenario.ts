import {listItems, postMessages} from '../../support/boardActions';
import {createBoard} from '../../support/fixtures';
import {startPhone} from './phone';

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

export async function listStoredTexts(board) {
  const {items} = await listItems(board.agent, board, {limit: 200});
  return items.map(item => item.text);
}
