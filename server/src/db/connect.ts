import pg from 'pg';
import { StartupError } from '../config.ts';

/** Opens one connection, or throws a StartupError that names DATABASE_URL without its password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${message || code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/rampa',
      { cause: error },
    );
  }
}
