import {sql} from 'drizzle-orm';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type Task,
} from 'graphile-worker';
import type {ServerContext} from '../context';
import {unwrapQueryError} from '../database/databaseErrors';
import {
  deleteExpiredRowsJob,
  sendPasswordResetJob,
} from '../features/auth/jobs';
import {mediaCleanupJob} from '../features/media/cleanupJob';
import {unreadEmailJob} from '../features/notifications/unreadEmailJob';
import {publishDeletionJob} from '../features/users/publishDeletionJob';
import {transcriptionJob} from '../features/voiceNotes/transcriptionJob';
import {listingJob} from '../features/listings/listingJob';
import type {JobDefinition} from './job';

const JOB_CONCURRENCY = 4;

const JOBS: JobDefinition[] = [
  listingJob,
  deleteExpiredRowsJob,
  sendPasswordResetJob,
  publishDeletionJob,
  transcriptionJob,
  mediaCleanupJob,
  unreadEmailJob,
];

function createTask(context: ServerContext, job: JobDefinition): Task {
  return (payload, helpers) =>
    job.run(context, payload, helpers).catch(error => {
      // The runner logs and stores the message of the error that it receives.
      throw unwrapQueryError(error);
    });
}

/** A deployment is one process, so a lock that exists at start-up is a killed process's. It would otherwise last 4 hours. */
async function unlockOrphanedJobs({database}: ServerContext): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs where locked_by is not null`);
}

export async function startJobRunner(context: ServerContext): Promise<Runner> {
  await unlockOrphanedJobs(context);
  return run({
    pgPool: context.database.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Only with batching does stop() wait until the last job's result is stored.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: new Logger(
      () => (level, message) =>
        context.logger[level === 'error' ? 'error' : 'debug'](message),
    ),
    taskList: Object.fromEntries(
      JOBS.map(job => [job.name, createTask(context, job)]),
    ),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({name, schedule}) =>
        schedule
          ? [
              {
                task: name,
                match: schedule,
                options: {
                  backfillPeriod: 0,
                  maxAttempts: 1,
                  jobKey: name,
                  queueName: name,
                },
              },
            ]
          : [],
      ),
    ),
  });
}
