import {collaborations} from '../../server/src/database/schema';
import {updateRow} from '../support/fixtures';
import {expect, inviteNewContact, postItem, restartApp, test} from './support';

function getRow(page, name) {
  return page.getByRole('button', {name: new RegExp(`^${name}, `)});
}

async function swipeLeft(row) {
  const {mouse} = row.page();
  await row.hover();
  const {x, y, height} = await row.boundingBox();
  await mouse.down();
  await mouse.move(x, y + height / 2, {steps: 10});
  await mouse.up();
}

test('acceptance check 2: a phone-only contact is invited by SMS and listed as Invited', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone(await stack.createAgent());
  await page.getByRole('button', {name: 'Invite a client'}).click();
  await page.getByRole('button', {name: 'Add a new contact'}).click();
  await page.getByRole('textbox', {name: 'Name'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Dana Lee');
  await page.getByRole('textbox', {name: 'Phone'}).fill('(206) 555-0171');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Invite', exact: true}).click();

  await expect(page.getByRole('radio', {name: 'SMS'})).toBeChecked();
  await page.getByRole('button', {name: 'Send invite'}).click();
  await expect(page.getByRole('button', {name: 'Open board'})).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(getRow(page, 'Dana Lee')).toContainText('Invited');
  expect(stack.senders.sms.messages).toMatchObject([{to: '+12065550171'}]);
});

test('a join changes the row from Invited to Member without a reload', async ({
  stack,
  openPhone,
}) => {
  const agent = await stack.createAgent();
  const client = await stack.createClient({name: 'Dana Lee'});
  const {inviteUrl} = await inviteNewContact(agent, {
    name: 'Dana Lee',
    phone: '+12065550172',
  });
  const row = getRow(await openPhone(agent), 'Dana Lee');
  await expect(row).toContainText('Invited');

  const clientPage = await openPhone(client, {link: inviteUrl});
  await clientPage.getByRole('button', {name: 'Join'}).click();

  await expect(row).toContainText('Member');
});

test('acceptance check 10: a deleted collaboration disappears for both members and is restored with its history', async ({
  stack,
  openPhone,
}) => {
  const board = await stack.createBoard();
  await postItem(board.agent, board, {text: 'Tour at noon'});
  await postItem(board.client, board, {text: 'See you there'});
  const agentPage = await openPhone(board.agent);
  const clientPage = await openPhone(board.client);
  const agentRow = getRow(agentPage, board.client.user.name);
  const clientRow = getRow(clientPage, board.agent.user.name);
  await clientPage.getByRole('tab', {name: 'Boards'}).click();
  await expect(clientRow).toBeVisible();

  await swipeLeft(agentRow);
  await agentPage.getByText('Delete').click();
  const dialog = agentPage.getByRole('alertdialog');
  await expect(dialog).toContainText('Only support can restore this');
  await dialog.getByRole('button', {name: 'Delete'}).click();
  await expect(agentPage.getByText('Start your first board')).toBeVisible();
  await expect(clientRow).toBeHidden();

  await updateRow(stack, collaborations, board.id, {deletedAt: null});
  for (const row of [agentRow, clientRow]) {
    await restartApp(row.page());
    await row.page().getByRole('tab', {name: 'Boards'}).click();
    await row.click();
    await expect(row.page().getByText('Tour at noon')).toBeVisible();
  }
});
