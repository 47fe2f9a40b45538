import {expect, onTestFinished, test} from 'vitest';
import {createTemporaryDatabase} from '../../../dev/postgres';
import {connectDatabase} from '../../../server/src/database/connection';

test('a transaction whose connection drops before BEGIN frees its pool slot', async () => {
  const {url, drop} = await createTemporaryDatabase();
  onTestFinished(drop);
  const database = await connectDatabase(url);
  database.$client.once('acquire', client => client.end());

  await expect(database.transaction(async () => {})).rejects.toThrow();

  expect(database.$client.totalCount).toBe(0);
});
