import { expect, it } from 'vitest';
import { createReleasedDatabase } from '../support/releasedDatabase.ts';

it('counts the idle period of released sessions and the retention of released inbox entries from the upgrade', async () => {
  const { client, upgrade } = await createReleasedDatabase();
  await client.query(`
    insert into users (email, created_at) values ('deniz@example.com', '2020-01-01');
    insert into sessions (token_hash, user_id, created_at) select 'hash', id, created_at from users;
    insert into notifications (user_id, topic, title, body, sent_at) select id, 'orders', '{}', '{}', created_at from users`);

  await upgrade();

  const { rows } = await client.query(`
    select round(extract(epoch from now() - last_used_at) / 86400)::int as "idleDayCount",
      round(extract(epoch from expires_at - now()) / 86400)::int as "remainingDayCount"
    from sessions, notifications`);
  expect(rows).toEqual([{ idleDayCount: 0, remainingDayCount: 365 }]);
});
