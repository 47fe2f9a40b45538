import {endpoints} from '@porchnote/contracts';
import {expect, postItem, setOnline, test} from './support';
import {
  getBoardLink,
  getComposer,
  getTimeline,
  getTimelineText,
  restartOnBoard,
  sendMessage,
} from './support/board';

const ITEM_COUNT = 160;
const OLDER_PAGE_URL = /beforeSequenceNumber/;

let board;
let items;

async function postMessages(count) {
  for (let index = 0; index < count; index++) {
    items.push(
      await postItem(board.client, board, {
        text: `Message ${items.length + 1}`,
      }),
    );
  }
}

async function openBoard(openPhone, lastReadSequenceNumber) {
  await board.agent.callEndpoint(endpoints.setReadCursor, {
    params: board.params,
    body: {lastReadSequenceNumber},
  });
  return openPhone(board.agent, {link: getBoardLink(board)});
}

/** Resolves the element's top once two consecutive readings agree. */
async function getSettledTop(locator) {
  const readings = [];
  await expect(async () => {
    readings.unshift((await locator.boundingBox()).y);
    expect(readings[0]).toBe(readings[1]);
  }).toPass({intervals: [250], timeout: 20_000});
  return readings[0];
}

async function scrollUpTo(page, text) {
  const target = getTimelineText(page, text);
  await getTimeline(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(target).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  return target;
}

/** Delays the matching requests until the returned function is called. */
async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(urlPattern, route => release.then(() => route.continue()));
  return releaseRequests;
}

test.beforeEach(async ({stack}) => {
  board = await stack.createBoard();
  items = [];
  await postMessages(ITEM_COUNT);
});

test('a board opens at a first unread item that is older than the newest page', async ({
  openPhone,
}) => {
  const page = await openBoard(openPhone, 70);

  await expect(getTimelineText(page, 'Message 71')).toBeInViewport();
  const dividerTop = await getSettledTop(getTimelineText(page, 'New messages'));
  expect(dividerTop - (await getTimeline(page).boundingBox()).y).toBeCloseTo(
    12,
    0,
  );
});

test.describe('opened at the newest item', () => {
  let page;

  test.beforeEach(async ({openPhone}) => {
    page = await openBoard(openPhone, ITEM_COUNT);
    await expect(getTimelineText(page, 'Message 160')).toBeInViewport();
    await expect(page.getByText('Connected')).toBeVisible();
  });

  test('the list follows arriving items', async () => {
    await postMessages(8);

    await expect(getTimelineText(page, 'Message 168')).toBeInViewport({
      ratio: 1,
    });
  });

  test('a catch-up after a cached open stops at its first item', async () => {
    await setOnline(page, false);
    await postMessages(60);
    const releaseCatchUp = await holdRequests(page, /afterRevision/);
    await setOnline(page, true);
    await restartOnBoard(page, board);
    await getSettledTop(getTimelineText(page, 'Message 160'));

    releaseCatchUp();

    await expect(
      page.getByRole('button', {name: /^Jump to newest, 4\d unread/}),
    ).toBeVisible();
    await expect(getTimelineText(page, 'New messages')).toBeInViewport();
    await expect(getTimelineText(page, 'Message 161')).toBeInViewport();
  });

  test('an arriving item does not move the visible item', async () => {
    const visibleItem = await scrollUpTo(page, 'Message 60');
    const initialTop = await getSettledTop(visibleItem);

    await postMessages(1);

    await expect(
      page.getByRole('button', {name: 'Jump to newest, 1 unread'}),
    ).toBeVisible();
    expect(await getSettledTop(visibleItem)).toBeCloseTo(initialTop, 0);
  });

  test('an older page does not move the visible item', async () => {
    const releaseOlderPage = await holdRequests(page, OLDER_PAGE_URL);
    const visibleItem = await scrollUpTo(page, 'Message 111');
    const initialTop = await getSettledTop(visibleItem);

    releaseOlderPage();

    await expect(getTimelineText(page, 'Message 110')).toBeAttached();
    expect(
      Math.abs((await getSettledTop(visibleItem)) - initialTop),
    ).toBeLessThanOrEqual(1);
  });

  test('the jump button returns to the newest item', async () => {
    await scrollUpTo(page, 'Message 125');

    await page.getByRole('button', {name: 'Jump to newest'}).click();

    await expect(getTimelineText(page, 'Message 160')).toBeInViewport({
      ratio: 1,
    });
    await expect(
      page.getByRole('button', {name: 'Jump to newest'}),
    ).toBeHidden();
  });

  test('sending scrolls to the end', async () => {
    await scrollUpTo(page, 'Message 125');

    await sendMessage(page, 'On my way');

    await expect(getTimelineText(page, 'Sent')).toBeInViewport({ratio: 1});
  });

  test('the newest item stays above a growing composer', async () => {
    await getComposer(page).fill('One\nTwo\nThree\nFour\nFive');

    await getSettledTop(getTimelineText(page, 'Message 160'));
    await expect(getTimelineText(page, 'Message 160')).toBeInViewport({
      ratio: 1,
    });
  });

  test('tapping a reply scrolls to its loaded original', async () => {
    await postItem(board.client, board, {
      text: 'About this',
      replyToItemId: items[114].id,
    });
    await getSettledTop(getTimelineText(page, 'About this'));

    await getTimeline(page)
      .getByRole('button', {name: /Message 115/})
      .click();

    const original = page.getByRole('article', {name: /Message 115/});
    await getSettledTop(original);
    await expect(original).toBeInViewport({ratio: 1});
  });
});
