import {expect, test} from 'vitest';
import {
  deleteItem,
  editItem,
  listItems,
  postItem,
  postMessages,
} from '../../support/boardActions';
import {createBoard} from '../../support/fixtures';
import {postMedia} from '../../support/mediaActions';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const textBoard = await createBoard(server);
await postMessages(textBoard.agent, textBoard, [
  'Meet at the Café',
  'Down 20% now',
  'lot_7',
  'C:\\plans',
  'ПРИВЕТ',
  'It’s the inspection\non Friday',
]);

async function searchTexts(board, querystring) {
  const {items} = await listItems(board.client, board, querystring);
  return items.map(item => item.text);
}

test.each([
  ['CAFE', 'Meet at the Café'],
  ['méet', 'Meet at the Café'],
  ['привет', 'ПРИВЕТ'],
  ['%', 'Down 20% now'],
  ['_', 'lot_7'],
  ['\\', 'C:\\plans'],
  ["it's", 'It’s the inspection\non Friday'],
  [' friday  inspect ', 'It’s the inspection\non Friday'],
])('query %j matches only %j', async (query, text) => {
  expect(await searchTexts(textBoard, {query})).toEqual([text]);
});

test('a query needs all of its words in one item', async () => {
  expect(await searchTexts(textBoard, {query: 'cafe friday'})).toEqual([]);
});

test('a file name matches, also after its caption is edited', async () => {
  const board = await createBoard(server);
  const item = await postMedia(board.agent, board, {name: 'Résumé.pdf'});
  await editItem(board.agent, item, 'Signed');

  expect(await searchTexts(board, {query: 'resume'})).toEqual(['Signed']);
});

test('an edited item no longer matches its old text', async () => {
  const board = await createBoard(server);
  const item = await postItem(board.agent, board, {text: 'Monday'});
  await editItem(board.agent, item, 'Tuesday');

  expect(await searchTexts(board, {query: 'monday'})).toEqual([]);
});

test.each([{query: 'hello'}, {kind: 'message'}])(
  'filter %j leaves out deleted items',
  async querystring => {
    const board = await createBoard(server);
    await deleteItem(board.agent, await postItem(board.agent, board));

    expect(await searchTexts(board, querystring)).toEqual([]);
  },
);

test('kind and query combine', async () => {
  const board = await createBoard(server);
  await postItem(board.agent, board, {text: 'Roof message'});
  await postItem(board.agent, board, {kind: 'note', text: 'Roof note'});
  await postItem(board.agent, board, {kind: 'note', text: 'Yard note'});

  expect(await searchTexts(board, {kind: 'note', query: 'roof'})).toEqual([
    'Roof note',
  ]);
});

test.each([
  [undefined, ['a2', 'a3'], true],
  [4, ['a1', 'a2'], false],
])(
  'matches before sequence number %s are %j with hasMore %s',
  async (beforeSequenceNumber, texts, hasMore) => {
    const board = await createBoard(server);
    await postMessages(board.agent, board, ['a1', 'b', 'a2', 'a3', 'b']);

    const page = await listItems(board.agent, board, {
      query: 'a',
      limit: 2,
      beforeSequenceNumber,
    });

    expect(page).toMatchObject({items: texts.map(text => ({text})), hasMore});
  },
);
