import { describe, expect, it } from 'vitest';
import { createTestShopper } from '../builders/orders.ts';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';
import { createFixture, OPERATIONS, prepareRequest, sendOperation } from './operations.ts';

const server = useTestServer();

const listOperations = (...accesses) => OPERATIONS.filter((operation) => accesses.includes(operation.access));

/** Sends each operation without valid input, and returns the names of those that answer with another status. */
async function findOperationsNotAnswering(expectedStatus, operations, user) {
  const responses = await Promise.all(operations.map((operation) => sendOperation(server, operation, { user })));
  return operations.filter((_operation, index) => responses[index].status !== expectedStatus).map(({ name }) => name);
}

/** Every row, of any table, that holds the id of the user or of one of their orders. */
async function loadUserRows(user) {
  const pool = server.database.$client;
  const { rows: tables } = await pool.query("select tablename from pg_tables where schemaname = 'public' order by 1");
  const selects = tables.map(({ tablename }) => `select to_jsonb(source) as row from "${tablename}" source`);
  const { rows } = await pool.query(
    `select row from (${selects.join(' union all ')}) all_rows
     where row::text like any (select '%' || id || '%' from (select $1::uuid union select id from orders where user_id = $1) ids (id))
     order by row::text`,
    [user.id],
  );
  return rows.map(({ row }) => row);
}

describe('access', () => {
  it('marks every route under /staff as staff only', () => {
    const staffPathOperations = OPERATIONS.filter((operation) => operation.path.startsWith('/staff'));

    expect(listOperations('staff')).toEqual(staffPathOperations);
  });

  it('returns 401 to a guest on every user and staff route', async () => {
    expect(await findOperationsNotAnswering(401, listOperations('user', 'staff'))).toEqual([]);
  });

  it('returns 403 to a shopper on every staff route', async () => {
    const shopper = await createTestUser(server);

    expect(await findOperationsNotAnswering(403, listOperations('staff'), shopper)).toEqual([]);
  });
});

describe("a user's request, sent by another user", () => {
  it.for(listOperations('user', 'optional'))(
    "$name neither reveals nor changes the owner's data",
    async (operation) => {
      const request = await prepareRequest(operation, await createFixture(server));
      const otherUser = await createTestShopper(server, { displayName: 'Mert Demir' });
      const rowsBefore = await loadUserRows(request.user);

      const response = await sendOperation(server, operation, { ...request, user: otherUser });

      // An error message may repeat an id of the request.
      const disclosedText = response.ok ? (response.text ?? '') : '';
      const ownerIds = rowsBefore.map((row) => row.id).filter((id) => typeof id === 'string');
      expect(ownerIds.filter((id) => disclosedText.includes(id))).toEqual([]);
      expect(await loadUserRows(request.user)).toEqual(rowsBefore);
    },
  );
});
