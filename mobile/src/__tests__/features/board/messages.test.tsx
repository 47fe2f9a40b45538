import {useBoardItem} from '@features/board/hooks/useBoardItem';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AGENT_ID, BOARD_ID, CLIENT_ID, renderAppHook} from '../../support';
import {
  buildItems,
  buildMessages,
  chooseItemAction,
  expectRequestBodies,
  pressButton,
  renderBoard,
  sendMessage,
  typeText,
  withinTimeline,
} from './boardSupport';

function listActionLabels(labelPattern) {
  return screen
    .getByLabelText(labelPattern)
    .props.accessibilityActions.map(({label}) => label);
}

async function editMessage(text, newText) {
  await chooseItemAction(text, 'Edit');
  await typeText(newText, 'Edit message');
  await pressButton('Save');
  await screen.findByLabelText('Message');
}

async function deleteMessage(text) {
  await chooseItemAction(text, 'Delete');
  await screen.findByText('Delete this?');
  await pressButton('Delete');
}

test('a message goes from pending to sent to read', async () => {
  const {server} = await renderBoard();
  const releaseResponse = server.holdResponses('createBoardItem');

  await sendMessage('Offer by 5?');
  await screen.findByText('Pending');
  releaseResponse();
  await screen.findByText('Sent');
  server.emitEvent('board:read', {
    collaborationId: BOARD_ID,
    userId: CLIENT_ID,
    lastReadSequenceNumber: 1,
  });

  expect(await screen.findByText('Read')).toBeOnTheScreen();
});

test('a tapped map link has both coordinates and no full stop', async () => {
  const url = 'https://maps.example.com/@40.1,-75.2';
  const {device} = await renderBoard({
    items: buildItems({text: `Meet at ${url}.`}),
  });

  fireEvent.press(screen.getByRole('link'));

  expect(device.links.openedUrls).toEqual([url]);
});

test('Arabic text that ends in punctuation and an emoji has a right-to-left base direction', async () => {
  const text = 'مرحبا! 🎉';
  await renderBoard({items: buildItems({text})});

  expect(screen.getByText(text)).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
});

test('only an own message offers Edit and Delete', async () => {
  await renderBoard({items: buildItems({}, {authorId: AGENT_ID})});

  expect(listActionLabels(/^Carl Client: Message 1/)).toEqual([
    'Copy',
    'Reply',
  ]);
  expect(listActionLabels(/^You: Message 2/)).toEqual([
    'Copy',
    'Reply',
    'Edit',
    'Delete',
  ]);
});

test('the Copy accessibility action copies the text', async () => {
  const {device} = await renderBoard({items: buildMessages(1)});

  fireEvent(screen.getByText('Message 1'), 'accessibilityAction', {
    nativeEvent: {actionName: 'Copy'},
  });

  expect(device.clipboard.text).toBe('Message 1');
});

describe('offline', () => {
  beforeEach(async () => {
    const {setOnline} = await renderBoard({
      items: buildItems({authorId: AGENT_ID}),
    });
    await setOnline(false);
  });

  test('an edit shows at once and is marked as edited', async () => {
    await editMessage('Message 1', 'Corrected');

    expect(withinTimeline().getByText('Corrected')).toBeOnTheScreen();
    expect(screen.getByText(/Edited/)).toBeOnTheScreen();
  });

  test('an edit preserves the draft', async () => {
    await typeText('Half a thought');

    await editMessage('Message 1', 'Corrected');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Half a thought',
    );
  });

  test('a message cannot be edited to blank text', async () => {
    await chooseItemAction('Message 1', 'Edit');

    await typeText('', 'Edit message');

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('a pending message can be edited', async () => {
    await sendMessage('At 4');

    await editMessage('At 4', 'At 5');

    expect(withinTimeline().getByText('At 5')).toBeOnTheScreen();
  });

  test('a deletion replaces the text at once', async () => {
    await deleteMessage('Message 1');

    await screen.findByText('This was deleted');
    expect(screen.queryByText('Message 1')).toBeNull();
  });

  test('a deleted pending message leaves no row', async () => {
    await sendMessage('Wrong board');

    await deleteMessage('Wrong board');

    await waitFor(() =>
      expect(screen.getAllByTestId('itemRow')).toHaveLength(1),
    );
  });
});

describe('replies', () => {
  test("a reply is sent with its original's id", async () => {
    const items = buildMessages(1);
    const {server} = await renderBoard({items});

    await chooseItemAction('Message 1', 'Reply');
    await screen.findByText('Replying to Carl Client');
    await sendMessage('Yes');

    await expectRequestBodies(server, 'createBoardItem', [
      {text: 'Yes', replyToItemId: items[0].id},
    ]);
  });

  test('originals that mount together are loaded by one request', async () => {
    const items = buildMessages(200);
    const originals = items.slice(38, 40);
    const {server, runtime} = await renderBoard({
      items,
      responses: {getBoardItemBatch: {items: originals, boardRevision: 200}},
    });

    const result = renderAppHook(runtime, () => [
      useBoardItem(BOARD_ID, originals[0].id).data,
      useBoardItem(BOARD_ID, originals[1].id).data,
    ]);

    await waitFor(() => expect(result.current).toEqual(originals));
    expect(server.getRequests('getBoardItemBatch')).toHaveLength(1);
  });

  test('an original outside the loaded range opens among read-only neighbors', async () => {
    const items = buildMessages(200);
    items[199].replyToItemId = items[39].id;
    await renderBoard({
      items,
      responses: {getBoardItemBatch: {items: [items[39]], boardRevision: 200}},
    });

    await pressButton(/Message 40/);

    await screen.findByText('Message 41');
    expect(listActionLabels(/^Carl Client: Message 40/)).toEqual(['Copy']);
  });
});
