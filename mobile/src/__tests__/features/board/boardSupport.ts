import {randomUUID} from 'node:crypto';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {
  BOARD_ID,
  buildAgent,
  buildBoardItem,
  buildCollaboration,
  renderApp,
} from '../../support';

const BOARD_LINK = `porchnote://board/${BOARD_ID}`;

/** Returns one item for each set of fields, numbered from 1. */
export function buildItems(...fieldSets) {
  return fieldSets.map((fields, index) =>
    buildBoardItem({sequenceNumber: index + 1, ...fields}),
  );
}

export function buildMessages(length) {
  return Array.from({length}, (_value, index) =>
    buildBoardItem({sequenceNumber: index + 1}),
  );
}

export function buildMediaFields(kind, media) {
  return {
    kind,
    text: null,
    mediaKey: randomUUID(),
    mediaMime: kind === 'photo' ? 'image/jpeg' : 'application/pdf',
    media: {byteCount: 2048, width: null, height: null, ...media},
  };
}

export function buildCollaborationList(...collaborations) {
  return {collaborations, nextCursor: null, totalUnreadCount: 0};
}

/** Opens a board that holds `items`, all read unless `collaboration` says otherwise. */
export async function renderBoard({
  items = [],
  user = buildAgent(),
  collaboration,
  responses,
  device,
} = {}) {
  let boardRevision = items.length;
  const app = await renderApp({
    user,
    device,
    link: BOARD_LINK,
    responses: {
      listCollaborations: buildCollaborationList(
        buildCollaboration({
          boardRevision,
          lastReadSequenceNumber: items.length,
          ...collaboration,
        }),
      ),
      listBoardItems({querystring: {limit, beforeSequenceNumber = Infinity}}) {
        const olderItems = items.slice(0, beforeSequenceNumber - 1);
        return {
          items: olderItems.slice(-limit),
          boardRevision,
          hasMore: olderItems.length > limit,
        };
      },
      createBoardItem: ({body}) =>
        buildBoardItem({
          ...body,
          authorId: user.id,
          sequenceNumber: ++boardRevision,
        }),
      ...responses,
    },
  });
  await screen.findByLabelText('Search this board');
  await (items.length > 0
    ? screen.findByTestId('timeline')
    : screen.findByText('Start the conversation'));
  return app;
}

export async function restartOnBoard(app) {
  const nextApp = await app.restartApp();
  nextApp.device.links.receiveUrl(BOARD_LINK);
  return nextApp;
}

export function withinTimeline() {
  return within(screen.getByTestId('timeline'));
}

/** Of several buttons with the name, presses the last: that of an open dialog or sheet. */
export async function pressButton(name) {
  fireEvent.press(
    (await screen.findAllByRole('button', {name, disabled: false})).at(-1),
  );
}

export async function typeText(text, label = 'Message') {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await screen.findByDisplayValue(text);
}

export async function sendMessage(text) {
  await typeText(text);
  await pressButton('Send');
}

export async function chooseSheetAction(name) {
  await pressButton(name);
  // Jest's Modal lacks the iOS event on which a sheet runs its action.
  for (const modal of screen.UNSAFE_getAllByType(Modal)) {
    fireEvent(modal, 'dismiss');
  }
}

export async function chooseItemAction(text, actionName) {
  fireEvent(await screen.findByText(text), 'longPress');
  await chooseSheetAction(actionName);
}

export async function chooseAttachAction(actionName) {
  await pressButton('Add to the board');
  await chooseSheetAction(actionName);
}

export function expectRequestBodies(server, endpointName, expectedBodies) {
  return waitFor(() =>
    expect(
      server.getRequests(endpointName).map(({body}) => body),
    ).toMatchObject(expectedBodies),
  );
}

/** React's scheduler and promises keep running. */
export function installFakeTimeouts() {
  jest.useFakeTimers({
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'performance',
      'Date',
    ],
  });
}
