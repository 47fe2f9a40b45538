import {screen} from '@testing-library/react-native';
import {buildBoardItem} from '../../support';
import {
  buildMessages,
  expectRequestBodies,
  renderBoard,
  restartOnBoard,
  sendMessage,
  typeText,
} from './boardSupport';

function holdAllResponses(server) {
  Object.keys(server.responses).forEach(endpointName =>
    server.holdResponses(endpointName),
  );
}

/** Resolves the number of rows that a restarted app renders while no request is answered. */
async function countRowsOfCachedOpen(itemCount) {
  const app = await renderBoard({items: buildMessages(itemCount)});
  const {server} = app;
  holdAllResponses(server);
  const {stopApp} = await restartOnBoard(app);
  await screen.findByText(`Message ${itemCount}`);
  // The read cursor follows the list's last layout pass.
  await expectRequestBodies(server, 'setReadCursor', [
    {lastReadSequenceNumber: itemCount},
  ]);
  const rowCount = screen.getAllByTestId('itemRow').length;
  stopApp();
  return rowCount;
}

/** Each render of a row gives its root view a new props object. */
function listRowProps() {
  return screen.getAllByTestId('itemRow').map(row => row.props);
}

async function countRenderedRows(changeBoard) {
  const {server} = await renderBoard({items: buildMessages(5)});
  await screen.findByText('Message 1');
  const initialProps = listRowProps();
  await changeBoard(server);
  return listRowProps().filter(props => !initialProps.includes(props)).length;
}

test('a cached board awaits no request and renders as many rows for 50,000 items as for 50', async () => {
  const rowCount = await countRowsOfCachedOpen(50);

  expect(rowCount).toBeLessThan(20);
  expect(await countRowsOfCachedOpen(50_000)).toBe(rowCount);
});

test('a pending bubble awaits no request', async () => {
  const {server} = await renderBoard();
  holdAllResponses(server);

  await sendMessage('Offer by 5?');

  expect(await screen.findByText('Offer by 5?')).toBeOnTheScreen();
});

test('typing a character renders no row', async () => {
  expect(await countRenderedRows(() => typeText('a'))).toBe(0);
});

test.each([
  [
    'starts a group renders only its row',
    {createdAt: '2025-06-02T17:10:00.000Z'},
    1,
  ],
  ['joins a group also renders the previous end of the group', {}, 2],
])(
  'an arriving item that %s',
  async (_description, fields, expectedRowCount) => {
    const rowCount = await countRenderedRows(server => {
      server.emitEvent(
        'board:item',
        buildBoardItem({sequenceNumber: 6, ...fields}),
      );
      return screen.findByText('Message 6');
    });

    expect(rowCount).toBe(expectedRowCount);
  },
);
