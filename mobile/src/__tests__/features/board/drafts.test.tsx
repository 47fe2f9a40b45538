import {randomUUID} from 'node:crypto';
import {fireEvent, screen} from '@testing-library/react-native';
import {buildCollaboration, buildPushMessage} from '../../support';
import {
  buildCollaborationList,
  chooseAttachAction,
  expectRequestBodies,
  pressButton,
  renderBoard,
  restartOnBoard,
  sendMessage,
  typeText,
} from './boardSupport';

function getComposer() {
  return screen.getByLabelText('Message');
}

test('a double tap during a slow queue write sends once and keeps later text', async () => {
  const {server, device} = await renderBoard();
  await typeText('a');
  device.storage.writeDelayMs = 300;

  const sendButton = screen.getByLabelText('Send');
  fireEvent.press(sendButton);
  fireEvent.press(sendButton);
  fireEvent.changeText(getComposer(), `${getComposer().props.value}b`);

  await screen.findByText('Sent');
  await expectRequestBodies(server, 'createBoardItem', [{text: 'a'}]);
  expect(getComposer()).toHaveDisplayValue('b');
});

test('a failed queue write returns the text to the composer with an error', async () => {
  const {device} = await renderBoard();
  device.storage.maxTotalBytes = 0;

  await sendMessage('Keep me');

  await screen.findByText(/Couldn’t save to this phone/);
  expect(getComposer()).toHaveDisplayValue('Keep me');
});

test('a draft stays on its board when a notification opens another', async () => {
  const otherBoard = buildCollaboration({
    id: randomUUID(),
    otherMember: {name: 'Dana Lee'},
  });
  const {device} = await renderBoard({
    responses: {
      listCollaborations: buildCollaborationList(
        buildCollaboration(),
        otherBoard,
      ),
    },
  });
  await typeText('For Carl');

  device.notificationTray.pressNotification(
    buildPushMessage({refId: otherBoard.id}),
  );
  await screen.findByRole('heading', {name: 'Dana Lee'});
  expect(getComposer()).toHaveDisplayValue('');
  await pressButton('Back');

  expect(await screen.findByDisplayValue('For Carl')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const app = await renderBoard();
  await typeText('Unfinished');

  await restartOnBoard(app);

  expect(await screen.findByDisplayValue('Unfinished')).toBeOnTheScreen();
});

test('a sent draft does not return after a restart', async () => {
  const app = await renderBoard();
  await sendMessage('Finished');
  await screen.findByText('Sent');

  await restartOnBoard(app);

  await screen.findByText('Finished');
  expect(getComposer()).toHaveDisplayValue('');
});

test('note mode applies to one item', async () => {
  const {server} = await renderBoard();

  await chooseAttachAction('Write a note');
  await typeText('Lockbox is on the gate', 'Note');
  await pressButton('Send');
  await sendMessage('See the note');

  await expectRequestBodies(server, 'createBoardItem', [
    {kind: 'note'},
    {kind: 'message'},
  ]);
});
