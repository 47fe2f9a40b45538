import type {JobHelpers} from 'graphile-worker';
import type {ServerContext} from '../context';

export interface JobDefinition {
  /** The task identifier that queued jobs store, so it must not change between releases. */
  name: string;
  /** A cron pattern. The runs of one scheduled job never overlap. */
  schedule?: string;
  run: (
    context: ServerContext,
    payload: unknown,
    helpers: JobHelpers,
  ) => Promise<void>;
}
