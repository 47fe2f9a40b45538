import {sendItem, updateDraft} from '@core/sync';
import {describeItem} from '@features/collaborations';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  BOARD_ID,
  buildAgent,
  buildBoardItem,
  buildClient,
  buildCollaboration,
  buildErrorResponse,
  buildNotification,
  CONTACT_ID,
  pressControl,
  renderApp,
} from '../../support';

function buildPage(...collaborations) {
  return {collaborations, nextCursor: null, totalUnreadCount: 0};
}

function renderList(fields = {}, responses = {}, user = buildAgent()) {
  return renderApp({
    user,
    responses: {
      listCollaborations: buildPage(buildCollaboration(fields)),
      ...responses,
    },
  });
}

function findRow() {
  return screen.findByLabelText(/^Carl Client, /);
}

async function requestDeletion() {
  fireEvent(await findRow(), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
}

test('the row label holds the state, unread count, mute setting, time and last item', async () => {
  await renderList({unreadCount: 2, isMuted: true, lastItem: buildBoardItem()});

  expect(await findRow()).toHaveAccessibleName(
    /^Carl Client, Member, 2 unread, Muted, Jun \d, 2025, Message 1$/,
  );
});

test('a draft replaces the last item', async () => {
  const {runtime} = await renderList({lastItem: buildBoardItem()});

  updateDraft(runtime.getSyncContext(), BOARD_ID, {text: 'Offer\nby 5?'});

  expect(await screen.findByText('Draft: Offer by 5?')).toBeOnTheScreen();
});

test('the bell counts unread notifications', async () => {
  const notifications = [buildNotification(), buildNotification()];
  await renderList({}, {listNotifications: {notifications, nextCursor: null}});

  expect(
    await screen.findByLabelText('Notifications, 2 unread'),
  ).toBeOnTheScreen();
});

test('a failed queue entry shows the unsent banner', async () => {
  const {runtime} = await renderList(
    {},
    {createBoardItem: buildErrorResponse('forbidden')},
  );

  await sendItem(runtime.getSyncContext(), BOARD_ID, {
    kind: 'message',
    text: 'Hello',
  });

  expect(await screen.findByText('1 item couldn’t be sent.')).toBeOnTheScreen();
});

test('the delete accessibility action asks for confirmation', async () => {
  await renderList();

  await requestDeletion();

  expect(
    await screen.findByText(/Only support can restore this/),
  ).toBeOnTheScreen();
});

test('a failed deletion shows its error in the dialog', async () => {
  await renderList(
    {},
    {deleteCollaboration: buildErrorResponse('unavailable')},
  );

  await requestDeletion();
  await pressControl('Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /briefly unavailable/,
  );
});

test('a client has no delete action', async () => {
  await renderList({}, {}, buildClient());
  await pressControl('Boards', 'tab');

  expect((await findRow()).props.accessibilityActions).toBeUndefined();
  expect(
    screen.queryByText('Delete', {includeHiddenElements: true}),
  ).toBeNull();
});

test('Retry resends a failed invite on its channel', async () => {
  const invited = {memberState: 'invited', inviteChannel: 'sms'};
  const {server} = await renderList(
    {...invited, inviteDeliveryState: 'failed'},
    {inviteContact: buildCollaboration(invited)},
  );

  await pressControl('Send failed · Retry');

  await waitFor(() =>
    expect(server.getRequests('inviteContact')).toEqual([
      {params: {contactId: CONTACT_ID}, body: {channel: 'sms'}},
    ]),
  );
});

test.each([
  [{kind: 'message', text: 'Line 1\nLine 2'}, 'Line 1 Line 2'],
  [{kind: 'photo', text: null}, 'Photo'],
  [{kind: 'photo', text: 'Porch'}, 'Photo: Porch'],
  [{kind: 'file', media: {fileName: 'offer.pdf'}}, 'File: offer.pdf'],
  [{kind: 'feedback', reactionValue: 'like'}, 'Liked a home'],
  [{kind: 'photo', deletedAt: '2025-06-02T17:00:00.000Z'}, 'Deleted'],
])('describeItem(%j) is %s', (item, expectedText) => {
  expect(describeItem(item)).toBe(expectedText);
});
