import pLimit from 'p-limit';
import type { Logger } from 'pino';

/** Processes the rows of a sweep. A row that fails is logged and does not block the others; the call then rejects. */
export async function processRows<Row extends { id: string }>(
  logger: Logger,
  rows: Row[],
  processRow: (row: Row) => Promise<unknown>,
  concurrency = 1,
): Promise<void> {
  let failureCount = 0;
  await pLimit(concurrency).map(rows, (row) =>
    processRow(row).catch((error: unknown) => {
      logger.error({ err: error, rowId: row.id }, 'processing a row failed');
      failureCount += 1;
    }),
  );
  if (failureCount > 0) throw new Error(`${failureCount} of ${rows.length} rows failed`);
}
