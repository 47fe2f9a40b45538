import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

/** Returns the driver's error. Drizzle's wrapper holds the query's parameters, which must not reach a log. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the name of the constraint or unique index that a failed query violated. */
export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

/** True when the same request can succeed later without a change. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE.test(cause.code ?? '');
  }
  // pg reports socket failures and pool timeouts as plain errors, without a SQLSTATE.
  const {code, message} = cause as NodeJS.ErrnoException;
  return /ECONN|EPIPE|ETIMEDOUT|Connection terminated|not queryable|trying to connect/.test(
    `${code} ${message}`,
  );
}
