/* eslint-env browser */
import {expect, restartApp, setOnline, test} from './support';

test('airplane mode survives a restart and ends on request', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone(await stack.createAgent());
  await setOnline(page, false);

  await restartApp(page);
  await expect(page.getByText('You’re offline')).toBeVisible();

  await setOnline(page, true);
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a stored file survives a restart', async ({openPhone}) => {
  const page = await openPhone();
  await page.evaluate(() => {
    const {files} = window.device;
    return files.importFile(
      files.createTemporaryFile(new Blob(['offer'])),
      'queue/offer é.txt',
    );
  });

  await restartApp(page);

  const text = await page.evaluate(async () =>
    (await fetch(window.device.files.getUri('queue/offer é.txt'))).text(),
  );
  expect(text).toBe('offer');
});
