import type {endpoints, User} from '@porchnote/contracts';
import {and, eq, isNull, sql} from 'drizzle-orm';
import type {z} from 'zod';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/connection';
import {passwordResets, users} from '../../database/schema';
import {ApiError, requireRow} from '../../errors';
import {rethrowAccountConflict, userColumns} from '../auth/accounts';
import {verifyPassword} from '../auth/passwords';
import {publishProfileChange} from './publishProfileChange';

type ProfileChanges = z.output<typeof endpoints.updateCurrentUser.schema.body>;

/** Whoever controls the email can reset the password, so a session alone cannot change it. */
async function prepareEmailChange(
  database: Database,
  userId: string,
  {email, password}: ProfileChanges,
): Promise<void> {
  const [stored] = await database
    .select()
    .from(users)
    .where(eq(users.id, userId));
  if (!stored?.passwordHash || stored.email === email) {
    return;
  }
  if (!password || !(await verifyPassword(stored.passwordHash, password))) {
    // A 401 would tell the app that its session has ended.
    throw new ApiError(
      'invalid_request',
      'A change of email requires the current password',
      {
        password: password ? 'wrong_password' : 'required',
      },
    );
  }
  await database
    .delete(passwordResets)
    .where(eq(passwordResets.userId, userId));
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  const {name, email, phone, notificationSettings = {}} = changes;
  if (email) {
    await prepareEmailChange(context.database, userId, changes);
  }
  const [user] = await context.database
    .update(users)
    .set({
      name,
      email,
      phone,
      notificationSettings: sql`${users.notificationSettings} || ${JSON.stringify(notificationSettings)}::jsonb`,
    })
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning(userColumns)
    .catch(rethrowAccountConflict);
  if (name !== undefined || phone !== undefined) {
    await publishProfileChange(context, userId);
  }
  return requireRow(user, `User ${userId}`);
}
