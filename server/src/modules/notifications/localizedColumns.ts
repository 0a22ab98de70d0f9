import { sql } from 'drizzle-orm';
import { users } from '../users/tables.ts';
import { notifications } from './tables.ts';

const recipientLanguage = sql`(select ${users.language} from ${users} where ${users.id} = ${notifications.userId})`;

/** An entry's texts in the language that its recipient has now. */
export const localizedColumns = {
  title: sql<string>`${notifications.title} ->> ${recipientLanguage}`,
  body: sql<string>`${notifications.body} ->> ${recipientLanguage}`,
};
