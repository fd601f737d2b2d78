import pg from 'pg';

/** SQLSTATE classes: connection exception, deadlock, insufficient resources, shutdown. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

/** pg reports a dropped connection and a pool timeout with a message but no code. */
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|not queryable|trying to connect/;

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

/** True when the same request can succeed later. */
export function isTransientDatabaseError(error: Error): boolean {
  if (error instanceof AggregateError) return error.errors.some(isTransientDatabaseError);
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  const isSocketError = 'syscall' in error;
  return isSocketError || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
