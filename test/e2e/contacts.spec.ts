/* eslint-env browser */
import {expect, test} from './support';

const NAMES = ['Amara Nwosu', 'Ben Castellanos', 'Chloé Dubois'];

async function importEntries(page) {
  await page.getByRole('button', {name: 'Import', exact: true}).click();
  for (const name of NAMES) {
    await page.getByRole('checkbox', {name}).click();
  }
  await page.getByRole('button', {name: 'Import 3 contacts'}).click();
}

test('acceptance check 1: three entries are imported, and skipped the second time', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone(await stack.createAgent());
  await page.getByRole('tab', {name: 'Contacts'}).click();

  await importEntries(page);
  await expect(page.getByText('3 added, 0 skipped')).toBeVisible();
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(
    page.getByRole('button', {name: new RegExp(NAMES.join('|'))}),
  ).toHaveCount(3);

  await importEntries(page);
  await expect(page.getByText('0 added, 3 skipped')).toBeVisible();
});

test('an address book of 5,000 entries renders only the rows near the viewport', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone(await stack.createAgent());
  await page.evaluate(() => {
    window.device.addressBook.entries = Array.from(
      {length: 5000},
      (_value, index) => ({
        id: String(index),
        name: `Person ${1000 + index}`,
        company: null,
        emails: [],
        phones: [`(206) 555-${1000 + index}`],
      }),
    );
  });

  await page.getByRole('tab', {name: 'Contacts'}).click();
  await page.getByRole('button', {name: 'Import contacts'}).click();

  await expect(page.getByRole('checkbox', {name: 'Person 1000'})).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});
