import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Report readiness; 503 while the database is unreachable',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle(_input, { database }) {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
