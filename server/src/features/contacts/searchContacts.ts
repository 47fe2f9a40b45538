import {
  idSchema,
  nameSchema,
  parsePhone,
  type Contact,
} from '@porchnote/contracts';
import {and, eq, or, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../database/connection';
import {createPage, parseCursor, type Page} from '../../database/pagination';
import {contacts, foldName} from '../../database/schema';
import {selectContacts} from './queries';

const sortKeySchema = z.tuple([nameSchema, idSchema]);

interface ContactSearch {
  query?: string;
  tag?: string;
  cursor?: string;
  limit: number;
}

// Unlike LIKE, strpos has no wildcard characters.
function matchSubstring(column: SQLWrapper, text: SQL | string): SQL {
  return sql`strpos(${column}, ${text}) > 0`;
}

/** Matches a whole number in any notation, or some of its digits. */
function matchPhone(query: string): SQL | undefined {
  const phone = parsePhone(query);
  const digits = /^[\d\s()+.\p{Pd}]+$/u.test(query) && query.replace(/\D/g, '');
  return or(
    phone ? eq(contacts.phone, phone) : undefined,
    digits ? matchSubstring(contacts.phone, digits) : undefined,
  );
}

function matchQuery(query: string): SQL | undefined {
  const wordConditions = query
    .split(' ')
    .map(word =>
      or(
        matchSubstring(contacts.foldedName, foldName(word)),
        matchSubstring(contacts.email, word.toLowerCase()),
      ),
    );
  return or(and(...wordConditions), matchPhone(query));
}

function matchTag(tag: string): SQL {
  return sql`lower(${tag}) in (select lower(unnest(${contacts.tags})))`;
}

export async function searchContacts(
  database: Database,
  agentId: string,
  {query, tag, cursor, limit}: ContactSearch,
): Promise<Page<Contact>> {
  const sortKey = parseCursor(cursor, sortKeySchema);
  const condition = and(
    eq(contacts.agentId, agentId),
    query ? matchQuery(query) : undefined,
    tag ? matchTag(tag) : undefined,
    sortKey &&
      sql`(${contacts.foldedName}, ${contacts.id}) > (${foldName(sortKey[0])}, ${sortKey[1]})`,
  );
  const rows = await selectContacts(database, condition, limit + 1);
  return createPage(rows, limit, contact => [contact.name, contact.id]);
}
