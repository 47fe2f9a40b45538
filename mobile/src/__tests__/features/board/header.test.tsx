import {act, screen, waitFor} from '@testing-library/react-native';
import {
  BOARD_ID,
  buildBoardItem,
  buildErrorResponse,
  createTestDevice,
} from '../../support';
import {
  chooseSheetAction,
  expectRequestBodies,
  installFakeTimeouts,
  pressButton,
  renderBoard,
  restartOnBoard,
  sendMessage,
  typeText,
} from './boardSupport';

afterEach(() => jest.useRealTimers());

test('the header shows a lost connection', async () => {
  const {setOnline} = await renderBoard();
  await screen.findByText('Connected');

  await setOnline(false);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test("the call button dials the other member's number", async () => {
  const {device} = await renderBoard({
    collaboration: {otherMember: {phone: '+12065550142'}},
  });

  await pressButton('Call Carl Client');

  expect(device.links.openedUrls).toEqual(['tel:+12065550142']);
});

test('there is no call button without a number', async () => {
  await renderBoard();

  expect(screen.queryByLabelText('Call Carl Client')).toBeNull();
});

async function muteBoard() {
  await pressButton('Board options');
  await chooseSheetAction('Mute this board');
}

test('the header shows that a board is muted', async () => {
  await renderBoard({collaboration: {isMuted: true}});

  expect(await screen.findByText('Connected · Muted')).toBeOnTheScreen();
});

test('mute shows before the server answers', async () => {
  const {server} = await renderBoard();
  server.holdResponses('setBoardMuted');

  await muteBoard();

  await pressButton('Board options');
  expect(await screen.findByText('Unmute this board')).toBeOnTheScreen();
  await expectRequestBodies(server, 'setBoardMuted', [{isMuted: true}]);
});

test('a failed mute is reverted with an error', async () => {
  await renderBoard({
    responses: {setBoardMuted: buildErrorResponse('unavailable')},
  });

  await muteBoard();

  await screen.findByText(/briefly unavailable/);
  await pressButton('Board options');
  expect(await screen.findByText('Mute this board')).toBeOnTheScreen();
});

test('a note says that an invited client has not joined', async () => {
  await renderBoard({collaboration: {memberState: 'invited'}});

  expect(screen.getByText(/Carl Client hasn’t joined yet/)).toBeOnTheScreen();
});

test('a denied notification permission is not requested again', async () => {
  const device = createTestDevice();
  device.permissions.states.notifications = 'denied';
  device.permissions.answers.notifications = 'denied';
  const app = await renderBoard({device});
  await waitFor(() =>
    expect(device.permissions.prompts).toEqual(['notifications']),
  );

  const nextApp = await restartOnBoard(app);
  await screen.findByText('Start the conversation');

  expect(nextApp.device.permissions.prompts).toEqual([]);
});

describe('typing', () => {
  function countTypingEvents(server) {
    return server.socketEvents.filter(({name}) => name === 'board:typing')
      .length;
  }

  test('the indicator expires', async () => {
    const {server} = await renderBoard();
    installFakeTimeouts();
    act(() => server.emitEvent('board:typing', {collaborationId: BOARD_ID}));
    expect(screen.getByText('typing…')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('the arriving message clears the indicator', async () => {
    const {server} = await renderBoard();
    server.emitEvent('board:typing', {collaborationId: BOARD_ID});
    await screen.findByText('typing…');

    await act(async () => server.emitEvent('board:item', buildBoardItem()));

    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('keystrokes within the throttle interval emit one event for each message', async () => {
    const {server} = await renderBoard();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

    await typeText('H');
    await sendMessage('Hi');
    await typeText('S');
    await typeText('So');
    clock.mockRestore();

    expect(countTypingEvents(server)).toBe(2);
  });
});
