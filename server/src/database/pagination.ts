import {z} from 'zod';
import {ApiError} from '../errors';

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** Cuts `rows`, which were queried with `limit + 1`, to one page whose cursor holds the last row's sort key. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[],
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}

/** Returns the sort key in `cursor`, or undefined for the first page. */
export function parseCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError(
      'invalid_request',
      'cursor is not a nextCursor of this route',
      {cursor: 'invalid_cursor'},
    );
  }
}
