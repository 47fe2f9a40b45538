import {sql} from 'drizzle-orm';
import {expect, onTestFinished, test} from 'vitest';
import {startJobRunner} from '../../../server/src/jobs/jobRunner';
import {createFakeTranscriber} from '../../fakes/transcriber';
import {createAgent} from '../../support/fixtures';
import {startTestServer} from '../../support/testServer';
import {addVoiceNote, getVoiceNote} from '../voiceNotes/helpers';

const server = await startTestServer({
  integrations: {transcriber: createFakeTranscriber()},
});

test('a job that a killed process had locked runs after a restart', async () => {
  const agent = await createAgent(server);
  const note = await addVoiceNote(agent);
  await server.database.execute(
    sql`update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now()`,
  );

  const runner = await startJobRunner(server.context);
  onTestFinished(() => runner.stop());

  await expect
    .poll(() => getVoiceNote(agent, note))
    .toMatchObject({state: 'done'});
});
