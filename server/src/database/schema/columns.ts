import {sql} from 'drizzle-orm';
import {customType} from 'drizzle-orm/pg-core';

/** A time that code sees as the API's ISO 8601 string. Millisecond precision lets it round-trip in a cursor. */
export const isoTimestamp = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const NOW = sql<string>`now()`;
