import {setReaction} from '@core/sync';
import {screen} from '@testing-library/react-native';
import {BOARD_ID, buildErrorResponse} from '../../support';
import {pressButton, renderBoard, sendMessage} from './boardSupport';

describe('a refused message', () => {
  let app;
  let acceptItem;

  beforeEach(async () => {
    app = await renderBoard();
    acceptItem = app.server.responses.createBoardItem;
    app.server.responses.createBoardItem = buildErrorResponse('forbidden');
    await sendMessage('Offer by 5?');
    await screen.findByText('Not sent. Your account can’t do that.');
  });

  test('is sent by Retry', async () => {
    app.server.responses.createBoardItem = acceptItem;

    await pressButton('Retry');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  test('is copied by Copy', async () => {
    await pressButton('Copy');

    expect(app.device.clipboard.text).toBe('Offer by 5?');
  });

  test('is removed by Delete after a confirmation', async () => {
    app.server.responses.deleteBoardItem = buildErrorResponse('not_found');

    await pressButton('Delete');
    await screen.findByText('Delete what wasn’t sent?');
    await pressButton('Delete');

    expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
  });
});

test("a deleted board's unsent text stays reachable", async () => {
  const {server, setOnline} = await renderBoard();
  await setOnline(false);
  await sendMessage('Are you there?');
  await screen.findByText('Pending');
  for (const endpointName of [
    'listBoardChanges',
    'listBoardItems',
    'createBoardItem',
  ]) {
    server.responses[endpointName] = buildErrorResponse('not_found');
  }

  await setOnline(true);
  await screen.findByText('This board is no longer available');
  await pressButton('See what wasn’t sent');

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
});

test('the Unsent screen lists a failed entry that is not a board item', async () => {
  const {runtime} = await renderBoard({
    responses: {setReaction: buildErrorResponse('not_found')},
  });
  await setReaction(runtime.getSyncContext(), {
    listingId: '1',
    value: 'like',
    source: 'board',
    collaborationId: BOARD_ID,
  });

  await pressButton('Back');
  await pressButton('Review');

  expect(
    await screen.findByText(/^Reaction to a home · To Carl Client/),
  ).toBeOnTheScreen();
});
