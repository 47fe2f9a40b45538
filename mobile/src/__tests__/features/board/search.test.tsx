import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildMessages,
  pressButton,
  renderBoard,
  typeText,
} from './boardSupport';

const FIELD_LABEL = 'Search messages, notes and files';
const ITEMS = buildMessages(200);
ITEMS[9].text = 'The old café closed';
ITEMS[198].text = 'Meet at the Café';

let app;

function buildPage(item, hasMore = false) {
  return {items: [item], boardRevision: ITEMS.length, hasMore};
}

function listQuerystrings() {
  return app.server
    .getRequests('listBoardItems')
    .map(({querystring}) => querystring)
    .filter(({query, kind}) => query ?? kind);
}

beforeEach(async () => {
  app = await renderBoard({items: ITEMS});
  await pressButton('Search this board');
  app.server.responses.listBoardItems = buildPage(ITEMS[198]);
});

test('several keystrokes make one request', async () => {
  const field = await screen.findByLabelText(FIELD_LABEL);

  ['c', 'ca', 'cafe '].forEach(text => fireEvent.changeText(field, text));

  await screen.findByText('Meet at the Café');
  expect(listQuerystrings()).toEqual([{query: 'cafe', limit: 50}]);
});

test('a chip filters by kind', async () => {
  fireEvent.press(await screen.findByRole('radio', {name: 'Messages'}));

  await screen.findByText('Meet at the Café');
  expect(listQuerystrings()).toEqual([{kind: 'message', limit: 50}]);
});

test('the next page starts before the oldest result', async () => {
  app.server.responses.listBoardItems = ({querystring}) =>
    querystring.beforeSequenceNumber === 199
      ? buildPage(ITEMS[9])
      : buildPage(ITEMS[198], true);

  await typeText('cafe', FIELD_LABEL);

  expect(await screen.findByText('The old café closed')).toBeOnTheScreen();
});

test.each([
  ['inside the loaded range opens on the board', ITEMS[198], 'Carl Client'],
  [
    'outside the loaded range opens an excerpt',
    ITEMS[9],
    'Earlier on this board',
  ],
])('a result %s', async (_description, item, expectedTitle) => {
  app.server.responses.listBoardItems = buildPage(item);
  await typeText('cafe', FIELD_LABEL);

  fireEvent.press(await screen.findByText(item.text));

  expect(
    await screen.findByRole('heading', {name: expectedTitle}),
  ).toBeOnTheScreen();
});

test('an offline search covers the loaded items and says so', async () => {
  await app.setOnline(false);

  await typeText('cafe', FIELD_LABEL);

  await screen.findByText('Meet at the Café');
  expect(screen.getByText(/Searching only what’s saved/)).toBeOnTheScreen();
  expect(screen.queryByText('The old café closed')).toBeNull();
});
