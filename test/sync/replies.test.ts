import {deleteItem, sendItem} from '@core/sync';
import {expect, test} from 'vitest';
import {listItems} from '../support/boardActions';
import {startTestServer} from '../support/testServer';
import {answerWithError} from './support/faultProxy';
import {openClientBoard} from './support/scenario';

const server = await startTestServer();

test.each([
  [
    'is deleted before its first attempt',
    (phone, original) => deleteItem(phone.sync, original),
  ],
  [
    'is refused',
    phone =>
      phone.proxy.injectFaults(
        'createBoardItem',
        answerWithError('invalid_request'),
      ),
  ],
])(
  'a reply to a pending text that %s is stored without its quote',
  async (_description, preventOriginal) => {
    const {board, phone} = await openClientBoard(server);
    phone.setOnline(false);
    await phone.sendTexts(board, 'Original');
    const original = phone.getLastItemReference(board);
    await sendItem(phone.sync, board.id, {
      kind: 'message',
      text: 'Reply',
      replyToItemId: original.itemId,
    });
    await preventOriginal(phone, original);

    phone.setOnline(true);

    await expect
      .poll(async () => (await listItems(board.agent, board)).items)
      .toMatchObject([{text: 'Reply', replyToItemId: null}]);
  },
);
