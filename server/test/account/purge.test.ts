import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { expectConservation } from '../support/conservation.ts';
import { useTestServer } from '../support/testServer.ts';
import { createActiveUser, PERSONAL_DATA } from './activeUser.ts';

const server = useTestServer();

// Fragments also match the other notations: the national phone number, and the folded text of a search column.
const PERSONAL_FRAGMENTS = ['Kaptano', 'zumrut', '5467778899', '546 777 88 99', 'meli ', '77/5', PERSONAL_DATA.iban];

/** Searches every row of every schema, including the job queue's, and returns "table: text" for each match. */
async function findInTables(texts) {
  const pool = server.database.$client;
  const { rows: tables } = await pool.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const matches = [];
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `select distinct text from unnest($1::text[]) as text, ${name} as record where record::text ilike '%' || text || '%'`,
      [texts],
    );
    matches.push(...rows.map((row) => `${name}: ${row.text}`));
  }
  return matches;
}

async function findMediaPaths(mediaIds) {
  const paths = await readdir(server.dependencies.config.mediaDirectory, { recursive: true });
  return paths.filter((path) => mediaIds.some((id) => path.includes(id)));
}

describe('deleting a user who has used every feature', () => {
  it('leaves their name, email, phone, street, IBAN and device token in no table', async () => {
    const { user, deviceToken } = await createActiveUser(server);
    const texts = [...PERSONAL_FRAGMENTS, deviceToken];
    expect(await findInTables(texts)).toEqual(
      expect.arrayContaining(['public.users: zumrut', 'public.order_documents: 77/5', 'public.orders: 5467778899']),
    );

    await user.api.delete('/me').expect(200, { status: 'deleted' });

    expect(await findInTables(texts)).toEqual([]);
  });

  it('leaves their id in no table once the waiting jobs have run', async () => {
    const { user } = await createActiveUser(server);

    await user.api.delete('/me').expect(200);
    await server.runJobs();

    expect(await findInTables([user.id])).toEqual([]);
  });

  it('leaves their photos in no file after the next sweep', async () => {
    const { user, uploadIds } = await createActiveUser(server);
    expect(await findMediaPaths(uploadIds)).not.toEqual([]);

    await user.api.delete('/me').expect(200);
    await server.advanceMinutes(1);

    expect(await findMediaPaths(uploadIds)).toEqual([]);
  });

  it('leaves their personal data in no log entry', async () => {
    const { user } = await createActiveUser(server);

    await user.api.delete('/me').expect(200);

    const logText = JSON.stringify(server.logEntries);
    expect(PERSONAL_FRAGMENTS.filter((fragment) => logText.includes(fragment))).toEqual([]);
  });

  it('keeps their orders readable for staff, with stock and money conserved', async () => {
    const { user, staff } = await createActiveUser(server);

    await user.api.delete('/me').expect(200);

    const { items } = (await staff.api.get('/staff/orders?filter=all').expect(200)).body;
    expect(items.map((order) => order.status).sort()).toEqual(['cancelled', 'delivered', 'returned']);
    for (const order of items) await staff.api.get(`/staff/orders/${order.id}`).expect(200);
    await expectConservation(server.database.$client);
  });

  it('lowers the likeCount of the videos they liked', async () => {
    const { user, video } = await createActiveUser(server);

    await user.api.delete('/me').expect(200);

    expect((await server.guest.get(`/videos/${video.id}`)).body.likeCount).toBe(0);
  });
});

describe('GET /me/export', () => {
  it('has a record of every kind for a user who has used every feature', async () => {
    const { user } = await createActiveUser(server);
    await server.runJobs();

    const { body } = await user.api.get('/me/export').expect(200);

    expect(Object.keys(body).filter((name) => body[name].length === 0)).toEqual([]);
    expect(body).toMatchObject({
      user: { email: PERSONAL_DATA.email, phone: PERSONAL_DATA.phone },
      addresses: [{ line: PERSONAL_DATA.street }],
      orders: { length: 3 },
      spots: [{ photoUrls: [expect.stringContaining(server.url)] }, { status: 'pending' }],
    });
  });

  it("has none of another user's data", async () => {
    const { staff } = await createActiveUser(server);

    const { text } = await staff.api.get('/me/export').expect(200);

    expect(PERSONAL_FRAGMENTS.filter((fragment) => text.includes(fragment))).toEqual([]);
  });
});
