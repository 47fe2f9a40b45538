import {endpoints} from '@porchnote/contracts';
import {expect, test} from './support';

async function openNewSearch(page) {
  await page.getByRole('tab', {name: 'Saved'}).click();
  await page.getByRole('button', {name: 'New saved search'}).click();
}

test('acceptance check 4: a new saved search has Active and Coming Soon ticked and a name', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone(await stack.createAgent());

  await openNewSearch(page);

  await expect(page.getByRole('checkbox', {checked: true})).toHaveText([
    /Active/,
    /Coming Soon/,
  ]);
  await expect(page.getByLabel('Name')).toHaveValue('Search 1');
});

test('acceptance check 5: Preview lists the matches and posts nothing', async ({
  stack,
  openPhone,
}) => {
  const {agent, params} = await stack.createBoard();
  await stack.publishListing({ListPrice: 31_000_000});
  const page = await openPhone(agent);

  await openNewSearch(page);
  await page.getByLabel('Min price').fill('$30M');
  await page.getByRole('button', {name: 'Preview'}).click();

  await expect(page.getByRole('listitem')).toHaveText([/\$31,000,000/]);
  const {items} = await agent.callEndpoint(endpoints.listBoardItems, {
    params,
    querystring: {},
  });
  expect(items).toEqual([]);
});

test('acceptance check 12: a new match sends one alert push that opens the listing', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone(await stack.createClient());
  await openNewSearch(page);
  await page.getByLabel('Max price').fill('20k');
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(page.getByText('Alerts on')).toBeVisible();

  await stack.publishListing({
    ListPrice: 19_000,
    UnparsedAddress: '77 Alert Way',
  });
  await page.getByRole('button', {name: 'System banner'}).click();

  await expect(page.getByRole('heading', {name: '77 Alert Way'})).toBeVisible();
  expect(
    stack.senders.push.messages.filter(({title}) => title === '≤ $20k'),
  ).toHaveLength(1);
});
