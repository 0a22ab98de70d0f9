import { DrizzleQueryError } from 'drizzle-orm';
import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps only the type, message, code and stack frames. Other error properties can hold request bodies or row values,
 * and a DrizzleQueryError's message holds the bound parameters.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes standard output in batches, at least once a second and at exit, instead of one system call per request. */
export function createBufferedDestination(): DestinationStream {
  return createDestination({ sync: false, minLength: 8192, periodicFlush: 1000 });
}

/** Log an error as `logger.error({ err: error }, 'message')`; without a message, pino prints `error.message`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
