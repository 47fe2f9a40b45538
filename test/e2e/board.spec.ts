import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {boardItems} from '../../server/src/database/schema';
import {updateRow} from '../support/fixtures';
import {
  chooseFiles,
  expect,
  listDisplayedNotifications,
  postItem,
  pressNotification,
  setOnline,
  test,
} from './support';
import {
  getBoardLink,
  getComposer,
  getTimeline,
  getTimelineText,
  restartOnBoard,
  sendMessage,
} from './support/board';

let board;
let clientPage;

test.beforeEach(async ({stack, openPhone}) => {
  board = await stack.createBoard();
  clientPage = await openPhone(board.client, {link: getBoardLink(board)});
  await expect(clientPage.getByText('Start the conversation')).toBeVisible();
});

async function attachFile(actionName, file) {
  await clientPage.getByRole('button', {name: 'Add to the board'}).click();
  await chooseFiles(clientPage.getByRole('button', {name: actionName}), file);
}

test.describe('with the board open on both phones', () => {
  let agentPage;

  test.beforeEach(async ({openPhone}) => {
    agentPage = await openPhone(board.agent, {link: getBoardLink(board)});
  });

  test('a typed message appears for the other member and is marked read', async () => {
    await sendMessage(agentPage, 'Offer by 5?');

    await expect(getTimelineText(clientPage, 'Offer by 5?')).toBeVisible();
    await expect(getTimelineText(agentPage, 'Read')).toBeVisible();
  });

  test("typing shows in the other member's header", async () => {
    await expect(async () => {
      await getComposer(agentPage).press('a');
      expect(await clientPage.getByText('typing…').isVisible()).toBe(true);
    }).toPass();
  });

  test('a photo arrives with its caption and aspect ratio', async () => {
    const buffer = await sharp({
      create: {width: 800, height: 400, channels: 3, background: 'teal'},
    })
      .jpeg()
      .toBuffer();
    await attachFile('Choose photos', {
      name: 'porch.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });
    await clientPage
      .getByRole('textbox', {name: 'Add a caption'})
      .fill('The porch');
    await clientPage.getByRole('button', {name: 'Send', exact: true}).click();

    await expect(getTimelineText(agentPage, 'The porch')).toBeVisible();
    const image = getTimeline(agentPage).locator('img');
    await expect
      .poll(() =>
        image.evaluate(element => element.naturalWidth / element.naturalHeight),
      )
      .toBe(2);
  });

  test('a file arrives byte for byte with its name', async () => {
    const name = 'Résumé of repairs.pdf';
    const buffer = randomBytes(100_000);
    await attachFile('Send a file', {
      name,
      mimeType: 'application/pdf',
      buffer,
    });

    const [download] = await Promise.all([
      agentPage.waitForEvent('download'),
      getTimelineText(agentPage, name).click(),
    ]);

    expect(buffer.equals(await readFile(await download.path()))).toBe(true);
  });
});

test.describe('with a message queued offline', () => {
  const text = 'Can we see it today?';
  let agentPage;

  test.beforeEach(async ({openPhone}) => {
    agentPage = await openPhone(board.agent, {link: getBoardLink(board)});
    await expect(agentPage.getByText('Connected')).toBeVisible();
    await agentPage.getByRole('button', {name: 'Back'}).click();
    await setOnline(clientPage, false);
    await sendMessage(clientPage, text);
    await expect(getTimelineText(clientPage, 'Pending')).toBeVisible();
  });

  async function expectDeliveryWithOnePush(stack) {
    await expect(getTimelineText(clientPage, 'Sent')).toBeVisible();
    await expect
      .poll(() => listDisplayedNotifications(agentPage))
      .toMatchObject([{type: 'board_update', body: text}]);
    expect(
      stack.senders.push.messages.filter(push => push.body === text),
    ).toHaveLength(1);
    await pressNotification(agentPage, 'board_update');
    await expect(getTimelineText(agentPage, text)).toHaveCount(1);
  }

  test('acceptance check 11: a pending message posts on reconnect and pushes to the agent', async ({
    stack,
  }) => {
    await setOnline(clientPage, true);

    await expectDeliveryWithOnePush(stack);
  });

  test('acceptance check 11: a pending message survives an offline restart', async ({
    stack,
  }) => {
    await restartOnBoard(clientPage, board);
    await expect(getTimelineText(clientPage, 'Pending')).toBeVisible();
    await setOnline(clientPage, true);

    await expectDeliveryWithOnePush(stack);
  });
});

test.describe('in UTC-8, with items on both sides of midnight UTC', () => {
  test.beforeEach(async ({stack}) => {
    await setOnline(clientPage, false);
    for (const time of ['15:59', '16:01']) {
      const {id} = await postItem(board.client, board, {text: time});
      await updateRow(stack, boardItems, id, {
        createdAt: new Date(`2025-01-15T${time}-08:00`),
      });
    }
    await clientPage.clock.install({time: '2025-01-15T23:50-08:00'});
    await setOnline(clientPage, true);
    await expect(getTimelineText(clientPage, '16:01')).toBeVisible();
  });

  test('the items share one day separator', async () => {
    await expect(getTimeline(clientPage).getByRole('heading')).toHaveText([
      'Today',
    ]);
  });

  test('the separator changes to Yesterday at local midnight', async () => {
    await clientPage.clock.fastForward('11:00');

    await expect(getTimeline(clientPage).getByRole('heading')).toHaveText([
      'Yesterday',
    ]);
  });
});
