import { loadDatabaseUrl, StartupError } from '../config.ts';
import { createDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { emailField } from '../http/fields.ts';
import { systemClock } from '../lib/clock.ts';
import { createLogger } from '../lib/logger.ts';
import { upsertStaff } from '../modules/users/manageStaff.ts';
import { runEntryPoint } from '../serve.ts';

await runEntryPoint(async () => {
  const emailArgument = process.argv[2] ?? '';
  const email = emailField.safeParse(emailArgument).data;
  if (!email) {
    throw new StartupError(
      `EMAIL must be an email address; received "${emailArgument}".\nUsage: npm run create-staff -- EMAIL`,
    );
  }
  const databaseUrl = loadDatabaseUrl();
  await migrateDatabase(databaseUrl);

  const database = createDatabase(databaseUrl, 1, createLogger('warn'));
  const user = await upsertStaff(database, email, systemClock.now());
  await database.$client.end();
  if (!user) throw new StartupError(`The account ${email} is being deleted; use another EMAIL.`);
  console.log(`${email} is a staff user. Sign in to the app with this address.`);
});
