import type {SavedSearch, savedSearchFieldsSchema} from '@porchnote/contracts';
import {and, desc, eq, isNull, ne, or, sql, type SQL} from 'drizzle-orm';
import type {z} from 'zod';
import type {QueryExecutor} from '../../database/connection';
import {collaborations, savedSearches} from '../../database/schema';
import {requireRow} from '../../errors';
import type {AuthenticatedSession} from '../../plugins/authentication';
import {isOpenBoardOf} from '../collaborations/membership';

type SavedSearchFields = z.infer<typeof savedSearchFieldsSchema>;

const SAVED_SEARCH_COLUMNS = {
  id: savedSearches.id,
  ownerId: savedSearches.ownerId,
  collaborationId: savedSearches.collaborationId,
  name: savedSearches.name,
  filters: savedSearches.filters,
  areaLabel: savedSearches.areaLabel,
  alertsOn: savedSearches.alertsOn,
  lastCheckedAt: savedSearches.lastCheckedAt,
};

function isPrivateSearchOf(userId: string): SQL | undefined {
  return and(
    eq(savedSearches.ownerId, userId),
    isNull(savedSearches.collaborationId),
  );
}

/** A board's copy belongs to both members, and to neither once the board is deleted. */
function isAccessibleBy(userId: string): SQL | undefined {
  // Unlike IN, an array lets the planner use an index for each side of the OR.
  const boardIds = sql`array(select ${collaborations.id} from ${collaborations} where ${isOpenBoardOf(userId)})`;
  return or(
    isPrivateSearchOf(userId),
    sql`${savedSearches.collaborationId} = any(${boardIds})`,
  );
}

function matchAccessibleSearch(
  userId: string,
  savedSearchId: string,
): SQL | undefined {
  return and(eq(savedSearches.id, savedSearchId), isAccessibleBy(userId));
}

function findSavedSearches(
  executor: QueryExecutor,
  condition: SQL | undefined,
): Promise<SavedSearch[]> {
  return executor
    .select(SAVED_SEARCH_COLUMNS)
    .from(savedSearches)
    .where(condition)
    .orderBy(desc(savedSearches.createdAt), savedSearches.id);
}

export function listBoardSearches(
  executor: QueryExecutor,
  collaborationId: string,
): Promise<SavedSearch[]> {
  return findSavedSearches(
    executor,
    eq(savedSearches.collaborationId, collaborationId),
  );
}

/** An agent's list leaves out the copies, of which there is one on each board that a search was shared to. */
export function listUserSearches(
  executor: QueryExecutor,
  {userId, role}: AuthenticatedSession,
): Promise<SavedSearch[]> {
  return findSavedSearches(
    executor,
    role === 'agent' ? isPrivateSearchOf(userId) : isAccessibleBy(userId),
  );
}

export async function getSavedSearch(
  executor: QueryExecutor,
  userId: string,
  savedSearchId: string,
): Promise<SavedSearch> {
  const [savedSearch] = await findSavedSearches(
    executor,
    matchAccessibleSearch(userId, savedSearchId),
  );
  return requireRow(savedSearch, `Saved search ${savedSearchId}`);
}

export async function createSavedSearch(
  executor: QueryExecutor,
  ownerId: string,
  fields: SavedSearchFields,
): Promise<SavedSearch> {
  const [savedSearch] = await executor
    .insert(savedSearches)
    .values({...fields, ownerId})
    .returning(SAVED_SEARCH_COLUMNS);
  return requireRow(savedSearch, 'The inserted saved search');
}

export async function updateSavedSearch(
  executor: QueryExecutor,
  userId: string,
  savedSearchId: string,
  fields: Partial<SavedSearchFields>,
): Promise<SavedSearch> {
  // Turning alerts on or changing the filters must not alert for older listings; a rename must not lose an alert.
  const restartsAlerts = or(
    eq(savedSearches.alertsOn, false),
    fields.filters && ne(savedSearches.filters, fields.filters),
  );
  const [savedSearch] = await executor
    .update(savedSearches)
    .set({
      ...fields,
      lastCheckedAt: sql`case when ${restartsAlerts} then now() else ${savedSearches.lastCheckedAt} end`,
    })
    .where(matchAccessibleSearch(userId, savedSearchId))
    .returning(SAVED_SEARCH_COLUMNS);
  return requireRow(savedSearch, `Saved search ${savedSearchId}`);
}

export async function deleteSavedSearch(
  executor: QueryExecutor,
  userId: string,
  savedSearchId: string,
): Promise<void> {
  const [savedSearch] = await executor
    .delete(savedSearches)
    .where(matchAccessibleSearch(userId, savedSearchId))
    .returning({id: savedSearches.id});
  requireRow(savedSearch, `Saved search ${savedSearchId}`);
}
