import pg from 'pg';

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/**
 * A pool whose `connect` callback receives a `release` that ignores a second call. graphile-worker releases its LISTEN
 * client twice when that query fails while the runner stops, and pg's error for that would terminate the process.
 */
export class IdempotentReleasePool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | void {
    if (!callback) return super.connect();
    super.connect((connectError, client, release) => {
      let isReleased = false;
      callback(connectError, client, (queryError?: Error) => {
        if (isReleased) return;
        isReleased = true;
        release(queryError);
      });
    });
  }
}
