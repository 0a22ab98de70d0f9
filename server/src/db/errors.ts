import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Connection failures, a deadlock, shutdown and too many connections: the same request can succeed later.
const UNAVAILABLE_CODE = /^(08...|40P01|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg reports these connection failures without a code.
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

const unwrapQueryError = (error: unknown) => (error instanceof DrizzleQueryError ? error.cause : error);

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

export function isTransientFailure(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return ('code' in cause && UNAVAILABLE_CODE.test(String(cause.code))) || UNAVAILABLE_MESSAGE.test(cause.message);
}
