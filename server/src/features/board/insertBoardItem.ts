// A send is one prepared statement in four steps. As a transaction of separate queries it would
// hold the board's lock across several round trips, and take most of the server's time.
import type {BoardItem} from '@porchnote/contracts';
import {sql} from 'drizzle-orm';
import type {QueryExecutor} from '../../database/connection';
import {BOARD_ITEM_JSON} from '../../database/schema';
import {isOpenBoardOf} from '../collaborations/membership';
import {PUSH_JSON, type Push} from '../notifications/pushes';
import type {BoardChange} from './events';
import {formatNotificationBody, formatSearchText} from './itemText';
import {memoizeStatement} from './memoizeStatement';
import {refreshBoardHome} from './refreshBoardHome';

export const EMPTY_ITEM_CONTENT = {
  text: null,
  listingId: null,
  savedSearchId: null,
  mediaKey: null,
  mediaMime: null,
  media: null,
  replyToItemId: null,
  reactionValue: null,
};

export type ItemContent = Partial<
  Pick<BoardItem, keyof typeof EMPTY_ITEM_CONTENT>
>;
export type ItemIdentity = Pick<
  BoardItem,
  'id' | 'collaborationId' | 'authorId'
>;
export type ItemValues = ItemIdentity & Pick<BoardItem, 'kind'> & ItemContent;

const {placeholder} = sql;

const LOCK_BOARD = sql`
  select id, agent_id, client_user_id, board_revision, last_sequence_number
  from collaborations
  where id = ${placeholder('collaborationId')} and ${isOpenBoardOf(placeholder('authorId'))}
  for no key update
`;

// clock_timestamp() is read after the lock is held, so times do not decrease along the timeline.
const INSERT_ITEM = sql`
  insert into board_items (
    id, collaboration_id, author_id, kind,
    sequence_number, revision, created_at,
    text, search_text, reply_to_item_id,
    listing_id, saved_search_id, reaction_value,
    media_key, media_mime, media
  )
  select
    ${placeholder('id')}, board.id, ${placeholder('authorId')}, ${placeholder('kind')},
    board.last_sequence_number + 1, board.board_revision + 1, clock_timestamp(),
    ${placeholder('text')}, ${placeholder('searchText')}, ${placeholder('replyToItemId')},
    ${placeholder('listingId')}, ${placeholder('savedSearchId')}, ${placeholder('reactionValue')},
    ${placeholder('mediaKey')}, ${placeholder('mediaMime')}, ${placeholder('media')}
  from board
  on conflict (id) do nothing
  returning collaboration_id, author_id, sequence_number, revision, created_at,
    kind <> 'feedback' as is_alerting, ${BOARD_ITEM_JSON} as item_json
`;

// The counters follow the inserted row, so a repeated id advances none of them.
const UPDATE_COUNTERS = sql`
  update collaborations set
    board_revision = new_item.revision,
    last_sequence_number = new_item.sequence_number,
    last_activity_at = new_item.created_at,
    agent_unread_count = agent_unread_count + (new_item.author_id <> agent_id)::integer,
    client_unread_count = client_unread_count + (new_item.author_id = agent_id)::integer
  from new_item
  where collaborations.id = ${placeholder('collaborationId')}
`;

const UPSERT_NOTIFICATION = sql`
  insert into notifications (
    user_id, type, ref_type, ref_id, collaboration_id,
    title, body, alert_count, updated_at
  )
  select
    recipient.id, 'board_update', 'collaboration', board.id, board.id,
    author.name, ${placeholder('notificationBody')}, new_item.is_alerting::integer, new_item.created_at
  from board, new_item, users author, users recipient
  where author.id = new_item.author_id
    and recipient.id = case new_item.author_id when board.agent_id then board.client_user_id else board.agent_id end
    and recipient.deleted_at is null
  on conflict (user_id, collaboration_id) where type = 'board_update' do update set
    title = excluded.title,
    body = excluded.body,
    alert_count = notifications.alert_count + excluded.alert_count,
    updated_at = excluded.updated_at,
    read_at = null
  returning ${PUSH_JSON} as push
`;

const getInsertStatement = memoizeStatement(executor =>
  executor
    .with(
      executor.$with('board', {}).as(LOCK_BOARD),
      executor.$with('new_item', {}).as(INSERT_ITEM),
      executor.$with('counters', {}).as(UPDATE_COUNTERS),
      executor.$with('notification', {}).as(UPSERT_NOTIFICATION),
    )
    .select({
      item: sql<BoardItem>`new_item.item_json`,
      collaboration: {
        id: sql<string>`board.id`,
        agentId: sql<string>`board.agent_id`,
        clientUserId: sql<string | null>`board.client_user_id`,
      },
      push: sql<Push | null>`(select push from notification where new_item.is_alerting)`,
    })
    .from(sql`board, new_item`)
    .prepare('insert_board_item'),
);

/**
 * Stores an item with the board's counters and the recipient's notification. Returns undefined, and
 * changes nothing, if `values.id` exists or the author is not a member of an open board.
 * With a `values.listingId`, `executor` must be a transaction.
 */
export async function insertBoardItem(
  executor: QueryExecutor,
  values: ItemValues,
): Promise<BoardChange | undefined> {
  const [change] = await getInsertStatement(executor).execute({
    ...EMPTY_ITEM_CONTENT,
    ...values,
    searchText: formatSearchText(values),
    notificationBody: formatNotificationBody(values),
  });
  if (change && values.listingId) {
    await refreshBoardHome(executor, values.collaborationId, values.listingId);
  }
  return change;
}
