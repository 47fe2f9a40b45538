import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {
  BOARD_ID,
  buildAgent,
  buildBoardItem,
  buildCollaboration,
  buildListing,
  buildNotification,
  buildPushMessage,
  createTestDevice,
  pressControl,
  renderApp,
} from '../../support';
import {renderBoard} from '../board/boardSupport';

const listing = buildListing({description: 'A porch that faces west.'});
const listingAlert = buildNotification({
  type: 'listing_alert',
  refType: 'listing',
  refId: listing.id,
  title: 'Ballard',
});

async function openNotificationList(device) {
  const app = await renderApp({
    user: buildAgent(),
    device,
    responses: {
      listNotifications: {notifications: [listingAlert], nextCursor: null},
      markNotificationRead: null,
      getListingBatch: {listings: [listing]},
    },
  });
  await pressControl(/^Notifications/);
  return app;
}

test('the list works without the notification permission', async () => {
  const device = createTestDevice();
  device.permissions.states.notifications = 'blocked';

  await openNotificationList(device);

  expect(
    await screen.findByRole('button', {name: /^Unread, Ballard/}),
  ).toBeOnTheScreen();
});

test('a listing alert opens its listing', async () => {
  await openNotificationList();

  await pressControl(/Ballard/);

  expect(await screen.findByText(listing.description)).toBeOnTheScreen();
});

test('opening a listing alert marks it as read', async () => {
  const {server} = await openNotificationList();

  await pressControl(/Ballard/);

  await waitFor(() =>
    expect(server.getRequests('markNotificationRead')).toEqual([
      {params: {notificationId: listingAlert.id}},
    ]),
  );
});

test('a tap that launches the app opens its board', async () => {
  const device = createTestDevice();
  device.notificationTray.pressNotification(
    buildPushMessage({refId: BOARD_ID}),
  );

  await renderApp({
    user: buildAgent(),
    device,
    responses: {
      getCollaboration: buildCollaboration(),
      listBoardItems: {
        items: [buildBoardItem({text: 'Offer by 5?'})],
        boardRevision: 1,
        hasMore: false,
      },
    },
  });

  expect(await screen.findByText('Offer by 5?')).toBeOnTheScreen();
});

test('opening a board marks only its own join notification as read', async () => {
  const notifications = [randomUUID(), BOARD_ID].map(refId =>
    buildNotification({id: randomUUID(), type: 'invite_joined', refId}),
  );

  const {server} = await renderBoard({
    responses: {
      listNotifications: {notifications, nextCursor: null},
      markNotificationRead: null,
    },
  });

  await waitFor(() =>
    expect(server.getRequests('markNotificationRead')).toEqual([
      {params: {notificationId: notifications[1].id}},
    ]),
  );
});
