import {selectLocalReadCursors} from '@core/sync';
import {act, screen, waitFor} from '@testing-library/react-native';
import {
  AGENT_ID,
  BOARD_ID,
  buildBoardItem,
  buildErrorResponse,
} from '../../support';
import {
  buildMessages,
  installFakeTimeouts,
  pressButton,
  renderBoard,
  restartOnBoard,
} from './boardSupport';

function getReadCursor({runtime}) {
  return selectLocalReadCursors(runtime.store.getState())[BOARD_ID];
}

function waitForReadCursor(app, expectedSequenceNumber) {
  return waitFor(() => expect(getReadCursor(app)).toBe(expectedSequenceNumber));
}

afterEach(() => jest.useRealTimers());

// FlashList's Jest layout shows nine rows: the divider and eight items.
test.each([
  ['inside', 170],
  ['before', 60],
])(
  'with the first unread item %s the newest page, only the visible items are read',
  async (_position, lastReadSequenceNumber) => {
    const app = await renderBoard({
      items: buildMessages(200),
      collaboration: {lastReadSequenceNumber},
    });

    await waitForReadCursor(app, lastReadSequenceNumber + 8);

    expect(screen.getByText('New messages')).toBeOnTheScreen();
    expect(
      await screen.findByLabelText(
        `Jump to newest, ${192 - lastReadSequenceNumber} unread`,
      ),
    ).toBeOnTheScreen();
  },
);

test('a board opens at an unread item that precedes a page of own items', async () => {
  const app = await renderBoard({
    items: buildMessages(100).map(item =>
      item.sequenceNumber > 21 ? {...item, authorId: AGENT_ID} : item,
    ),
    collaboration: {lastReadSequenceNumber: 20, unreadCount: 1},
  });

  await waitForReadCursor(app, 28);

  expect(screen.getByText('New messages')).toBeOnTheScreen();
});

test('with more than 1,000 unread items, the divider says that more are above', async () => {
  const app = await renderBoard({
    items: buildMessages(1100),
    collaboration: {lastReadSequenceNumber: 0},
  });

  await waitForReadCursor(app, 108);

  expect(screen.getByText('More new messages above')).toBeOnTheScreen();
});

describe('when the page with the first unread item fails to load', () => {
  const items = buildMessages(100);
  let app;

  beforeEach(async () => {
    app = await renderBoard({
      items,
      collaboration: {lastReadSequenceNumber: 20},
      responses: {
        listBoardItems: ({querystring}) =>
          querystring.beforeSequenceNumber
            ? buildErrorResponse('unavailable')
            : {items: items.slice(50), boardRevision: 100, hasMore: true},
      },
    });
    await screen.findByText(/Couldn’t load all new messages/);
  });

  test('the divider says that more unread items are above', () => {
    expect(screen.getByText('More new messages above')).toBeOnTheScreen();
  });

  test('reading starts at that item after a reconnect', async () => {
    await app.setOnline(false);
    installFakeTimeouts();
    act(() => app.device.lifecycle.setActive(false));
    act(() => app.device.lifecycle.setActive(true));
    act(() => jest.advanceTimersByTime(1000));
    jest.useRealTimers();
    app.server.responses.listBoardItems = {
      items: items.slice(0, 50),
      boardRevision: 100,
      hasMore: false,
    };

    await app.setOnline(true);

    await waitForReadCursor(app, 28);
  });
});

test('an item from the catch-up after a cached open gets the divider', async () => {
  const app = await renderBoard({items: buildMessages(1)});
  const {server} = app;
  server.responses.listBoardChanges = {
    items: [buildBoardItem({sequenceNumber: 2})],
    boardRevision: 2,
  };
  const releaseCatchUp = server.holdResponses('listBoardChanges');
  await restartOnBoard(app);
  await screen.findByText('Message 1');

  releaseCatchUp();

  expect(await screen.findByText('New messages')).toBeOnTheScreen();
});

describe('on a board that is read to its end', () => {
  const arrivingItem = buildBoardItem({sequenceNumber: 2});
  let app;

  beforeEach(async () => {
    app = await renderBoard({items: buildMessages(1)});
    await waitForReadCursor(app, 1);
  });

  test('an item that arrives in view is read without a divider', async () => {
    app.server.emitEvent('board:item', arrivingItem);

    await waitForReadCursor(app, 2);
    expect(screen.queryByText('New messages')).toBeNull();
  });

  test('an item that arrives while the app is inactive is read only on its return', async () => {
    act(() => app.device.lifecycle.setActive(false));
    installFakeTimeouts();
    act(() => app.server.emitEvent('board:item', arrivingItem));
    act(() => jest.advanceTimersByTime(1000));
    jest.useRealTimers();
    expect(getReadCursor(app)).toBe(1);

    app.device.lifecycle.setActive(true);

    await waitForReadCursor(app, 2);
  });
});

test.each([
  ['Retry', () => pressButton(/Retry/)],
  [
    'a reconnect',
    async app => {
      await app.setOnline(false);
      await app.setOnline(true);
    },
  ],
])('%s loads an older page that failed', async (_trigger, retryLoad) => {
  const items = buildMessages(60);
  const app = await renderBoard({
    items,
    collaboration: {lastReadSequenceNumber: 10},
    responses: {
      listBoardItems: ({querystring}) =>
        querystring.beforeSequenceNumber
          ? buildErrorResponse('unavailable')
          : {items: items.slice(10), boardRevision: 60, hasMore: true},
    },
  });
  await waitForReadCursor(app, 18);
  await screen.findByText(/Couldn’t load earlier messages/);
  app.server.responses.listBoardItems = {
    items: items.slice(0, 10),
    boardRevision: 60,
    hasMore: false,
  };

  await retryLoad(app);

  expect(await screen.findByText('Message 10')).toBeOnTheScreen();
});
