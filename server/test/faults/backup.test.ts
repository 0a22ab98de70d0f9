import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.ts';
import { connectClient } from '../../src/db/connect.ts';
import { createTestVariant } from '../builders/catalog.ts';
import { createTestImage } from '../builders/media.ts';
import { createTestShop, getOrder, placeTestOrder, toLine } from '../builders/orders.ts';
import { expectConservation } from '../support/conservation.ts';
import { useTestServer } from '../support/testServer.ts';
import { startServerProcess } from './startServerProcess.ts';

const server = useTestServer();
const executeFile = promisify(execFile);

/** Runs the commands of docs/deployment.md, and returns the variables of the restored shop. */
async function backUpAndRestore({ databaseUrl, mediaDirectory }) {
  const cwd = await mkdtemp(path.join(tmpdir(), 'rampa-backup-'));
  const restored = { DATABASE_URL: `${databaseUrl}_restored`, MEDIA_DIRECTORY: path.join(cwd, 'media') };
  onTestFinished(() => Promise.all([dropDatabase(restored.DATABASE_URL), rm(cwd, { recursive: true })]));

  await executeFile('pg_dump', ['--format=custom', '--file=rampa.dump', databaseUrl], { cwd });
  await executeFile('tar', ['-cf', 'media.tar', '-C', mediaDirectory, '.'], { cwd });

  await createDatabaseIfMissing(restored.DATABASE_URL);
  await mkdir(restored.MEDIA_DIRECTORY);
  await executeFile(
    'pg_restore',
    ['--no-owner', '--exit-on-error', `--dbname=${restored.DATABASE_URL}`, 'rampa.dump'],
    { cwd },
  );
  await executeFile('tar', ['-xf', 'media.tar', '-C', restored.MEDIA_DIRECTORY], { cwd });
  return restored;
}

it('restores a backup to a shop that searches, serves images, keeps its orders and takes new ones', async () => {
  const { shopper, staff } = await createTestShop(server);
  const image = await createTestImage(server, staff);
  const variant = await createTestVariant(server, {}, { title: 'Kilim Zımpara', imageIds: [image.id] });
  const order = await placeTestOrder(shopper, [toLine(variant)]);

  const variables = await backUpAndRestore(server.dependencies.config);

  const restoredShopper = (await startServerProcess(server, variables)).connectUser(shopper);
  const searchResponse = await restoredShopper.api.get('/products').query({ query: 'zimpra' });
  expect(searchResponse.body.items).toMatchObject([{ id: variant.productId }]);
  await restoredShopper.api.get(image.url).expect(200);
  expect(await getOrder(restoredShopper, order)).toEqual(order);
  await placeTestOrder(restoredShopper, [toLine(variant)]);
  const client = await connectClient(variables.DATABASE_URL);
  await expectConservation(client).finally(() => client.end());
});
