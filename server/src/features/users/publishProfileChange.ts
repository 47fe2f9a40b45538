import type {ServerContext} from '../../context';
import {collaborations} from '../../database/schema';
import {publishCollaborationUpdate} from '../collaborations/events';
import {isOpenBoardOf} from '../collaborations/membership';

/** The other members' list rows show the user's name and phone. */
export async function publishProfileChange(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const rows = await context.database
    .select()
    .from(collaborations)
    .where(isOpenBoardOf(userId));
  for (const collaboration of rows) {
    publishCollaborationUpdate(context, collaboration);
  }
}
