import {openLink, restartApp} from './phone';

export function getBoardLink(board) {
  return `porchnote://board/${board.id}`;
}

export function getTimeline(page) {
  return page.getByTestId('timeline');
}

export function getTimelineText(page, text) {
  return getTimeline(page).getByText(text, {exact: true});
}

export function getComposer(page) {
  return page.getByRole('textbox', {name: 'Message'});
}

export async function sendMessage(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

export async function restartOnBoard(page, board) {
  await restartApp(page);
  await page.getByRole('tab', {name: 'Profile'}).waitFor();
  await openLink(page, getBoardLink(board));
}
