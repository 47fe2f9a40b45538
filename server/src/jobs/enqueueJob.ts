import {sql} from 'drizzle-orm';
import type {QueryExecutor} from '../database/connection';
import type {JobDefinition} from './job';

/** In a transaction, the job is committed together with its data. */
export async function enqueueJob(
  executor: QueryExecutor,
  job: JobDefinition,
  payload: object,
  maxAttempts: number,
): Promise<void> {
  await executor.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts})`,
  );
}
