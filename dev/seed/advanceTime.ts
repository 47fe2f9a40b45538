import {sql} from 'drizzle-orm';
import type {Database} from '../../server/src/database/connection';

const TIME_COLUMNS_BY_TABLE = {
  activity_events: ['at'],
  board_items: ['created_at', 'edited_at', 'deleted_at'],
  collaborations: ['invited_at', 'joined_at', 'last_activity_at'],
  notifications: ['read_at', 'updated_at'],
  voice_notes: ['created_at'],
};

/** The API takes no timestamps, so this moves all that has happened into the past by a PostgreSQL `interval`. */
export async function advanceTime(
  database: Database,
  interval: string,
): Promise<void> {
  for (const [table, columns] of Object.entries(TIME_COLUMNS_BY_TABLE)) {
    const assignments = columns
      .map(name => sql.identifier(name))
      .map(column => sql`${column} = ${column} - ${interval}::interval`);
    await database.execute(
      sql`update ${sql.identifier(table)} set ${sql.join(assignments, sql`, `)}`,
    );
  }
}
