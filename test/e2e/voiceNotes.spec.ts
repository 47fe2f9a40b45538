/* eslint-env browser */
import {FAKE_FIELDS, FAKE_TRANSCRIPT} from '../fakes/transcriber';
import {expect, test} from './support';

async function startRecording({stack, openPhone}) {
  const {agent, client} = await stack.createBoard();
  const page = await openPhone(agent);
  await page.getByRole('tab', {name: 'Contacts'}).click();
  await page.getByRole('button', {name: client.user.email}).click();
  await page.getByRole('button', {name: 'Record voice note'}).click();
  await page.getByRole('button', {name: 'Record', exact: true}).click();
  await expect(page.getByRole('button', {name: 'Stop'})).toBeVisible();
  return page;
}

/** Returns a function that releases the uploads. */
async function holdUploads(page) {
  let releaseUploads;
  const release = new Promise(resolve => (releaseUploads = resolve));
  await page.route(/\/media\?kind=audio/, route =>
    release.then(() => route.continue()),
  );
  return releaseUploads;
}

test('acceptance check 9: a 30-second note passes through uploading, transcribing and done', async ({
  stack,
  openPhone,
}) => {
  const page = await startRecording({stack, openPhone});
  const releaseUploads = await holdUploads(page);

  await page.evaluate(() => window.device.audioRecorder.advanceTime(30_000));
  await page.getByRole('button', {name: 'Stop'}).click();

  await expect(page.getByText('Uploading')).toBeVisible();
  releaseUploads();
  await expect(page.getByText('Transcribing')).toBeVisible();
  await expect(page.getByText('Done')).toBeVisible();
  await expect(page.getByLabel('Transcript')).toHaveValue(FAKE_TRANSCRIPT);
  await expect(page.getByLabel('Budget')).toHaveValue(FAKE_FIELDS.budget);
});

test("saving a note shows its fields in the contact's preferences", async ({
  stack,
  openPhone,
}) => {
  const page = await startRecording({stack, openPhone});
  await page.getByRole('button', {name: 'Stop'}).click();

  await page.getByRole('button', {name: 'Save to contact'}).click();

  await expect(page.getByText('Ballard, Green Lake')).toBeVisible();
});
