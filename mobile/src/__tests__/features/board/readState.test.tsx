import {selectLocalReadCursors} from '@core/sync';
import {act, screen, waitFor} from '@testing-library/react-native';
import {BOARD_ID, buildBoardItem, buildErrorResponse} from '../../support';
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
