import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {
  boardItems,
  boardMembers,
  users,
} from '../../../server/src/database/schema';
import {unreadEmailJob} from '../../../server/src/features/notifications/unreadEmailJob';
import {
  createUnreadBoard,
  deleteBoard,
  deleteItem,
  insertFeedback,
  muteBoard,
  postItem,
  setReadCursor,
} from '../../support/boardActions';
import {createBoard, updateRow} from '../../support/fixtures';
import {PUBLIC_URL, startTestServer} from '../../support/testServer';

const TEXTS = ['Lockbox code'];

const server = await startTestServer();

/** Moves the board's times into the past, runs the job, and returns the emails of this run that link to the board. */
async function runJobAfter(minuteCount, board) {
  const {database, senders, context} = server;
  const shiftTime = column =>
    sql`${column} - make_interval(mins => ${minuteCount})`;
  await database
    .update(boardItems)
    .set({createdAt: shiftTime(boardItems.createdAt)})
    .where(eq(boardItems.collaborationId, board.id));
  await database
    .update(boardMembers)
    .set({lastEmailAttemptAt: shiftTime(boardMembers.lastEmailAttemptAt)})
    .where(eq(boardMembers.collaborationId, board.id));
  await unreadEmailJob.run(context);
  return senders.email.messages
    .splice(0)
    .filter(({text}) => text.includes(board.id));
}

test('a message that is unread for 5 minutes is announced with its sender and link', async () => {
  const board = await createUnreadBoard(server, TEXTS);

  expect(await runJobAfter(5, board)).toEqual([
    {
      to: board.client.email,
      subject: 'Ann Agent sent you a message on Porchnote',
      text: expect.stringContaining(`${PUBLIC_URL}/board/${board.id}`),
    },
  ]);
});

test('the email holds no message text', async () => {
  const [email] = await runJobAfter(5, await createUnreadBoard(server, TEXTS));

  expect(email.text).not.toContain('Lockbox');
});

test('no email is sent before 5 minutes', async () => {
  expect(await runJobAfter(4, await createUnreadBoard(server, TEXTS))).toEqual(
    [],
  );
});

test('a newer message does not postpone the email', async () => {
  const board = await createUnreadBoard(server, TEXTS);
  await runJobAfter(4, board);
  await postItem(board.agent, board);

  expect(await runJobAfter(1, board)).toHaveLength(1);
});

test('a message is announced once', async () => {
  const board = await createUnreadBoard(server, TEXTS);
  await runJobAfter(5, board);

  expect(await runJobAfter(120, board)).toEqual([]);
});

test.each([
  [59, 0],
  [60, 1],
])(
  '%i minutes after an email, a new message makes %i more',
  async (minuteCount, expectedCount) => {
    const board = await createUnreadBoard(server, TEXTS);
    await runJobAfter(5, board);
    await postItem(board.agent, board);

    expect(await runJobAfter(minuteCount, board)).toHaveLength(expectedCount);
  },
);

test('a refused email is sent again an hour later', async () => {
  const board = await createUnreadBoard(server, TEXTS);
  server.senders.email.isFailing = true;
  await runJobAfter(5, board);
  server.senders.email.isFailing = false;

  expect(await runJobAfter(60, board)).toHaveLength(1);
});

test.each([
  ['the message is read', board => setReadCursor(board.client, board, 1)],
  ['the message is deleted', board => deleteItem(board.agent, board.items[0])],
  ['the board is muted', board => muteBoard(board.client, board)],
  ['the board is deleted', deleteBoard],
  [
    'the user has no email address',
    ({client}) => updateRow(server, users, client.id, {email: null}),
  ],
  [
    'unreadEmails is off',
    ({client}) =>
      updateRow(server, users, client.id, {
        notificationSettings: {
          ...client.notificationSettings,
          unreadEmails: false,
        },
      }),
  ],
])('no email is sent when %s', async (_name, changeBoard) => {
  const board = await createUnreadBoard(server, TEXTS);

  await changeBoard(board);

  expect(await runJobAfter(5, board)).toEqual([]);
});

test('a feedback item is not announced', async () => {
  const board = await createBoard(server);
  await insertFeedback(server, board, 'alder', 'like');

  expect(await runJobAfter(5, board)).toEqual([]);
});
