import {emailSchema} from '@porchnote/contracts';
import {eq} from 'drizzle-orm';
import {readConfig} from './config';
import {users} from './database/schema';
import {StartupError} from './errors';
import {deleteAccount} from './features/users/deleteAccount';
import {publishDeletionJob} from './features/users/publishDeletionJob';
import {enqueueJob} from './jobs/enqueueJob';
import {runCommand} from './runCommand';
import {runProgram} from './runProgram';

const MAX_JOB_ATTEMPTS = 3;

await runProgram(async () => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) {
    throw new StartupError('Usage: npm run delete-account -- <email>');
  }
  await runCommand(readConfig(process.env), async context => {
    const [user] = await context.database
      .select({id: users.id})
      .from(users)
      .where(eq(users.email, email));
    if (!user) {
      throw new StartupError(`No account has the email ${email}.`);
    }
    await deleteAccount(context, user.id);
    await enqueueJob(
      context.database,
      publishDeletionJob,
      {userId: user.id},
      MAX_JOB_ATTEMPTS,
    );
  });
  console.log(`The account ${email} is deleted.`);
});
