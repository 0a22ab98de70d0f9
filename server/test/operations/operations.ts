import { readFileSync } from 'node:fs';
import { createTestVariant } from '../builders/catalog.ts';
import { createTestShopper } from '../builders/orders.ts';
import { createTestSettings } from '../builders/settings.ts';
import { createTestStaff } from '../builders/users.ts';
import { accountExamples } from './accountExamples.ts';
import { catalogExamples } from './catalogExamples.ts';
import { communityExamples } from './communityExamples.ts';
import { orderExamples } from './orderExamples.ts';

export const openApiDocument = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/**
 * By operation name, a function that takes a fixture, creates the rows it needs, and returns a valid request:
 * `{ params, query, body, file, user }`. The user defaults to the fixture's staff or shopper, by the route's access.
 */
export const EXAMPLES = { ...accountExamples, ...catalogExamples, ...communityExamples, ...orderExamples };

function getAccess({ security }) {
  if (security.length === 0) return 'public';
  if (security.length > 1) return 'optional';
  return security[0].bearerToken.includes('staff') ? 'staff' : 'user';
}

/** Every operation of openapi.json. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, definitionsByMethod]) =>
  Object.entries(definitionsByMethod).map(([method, definition]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method,
    path,
    definition,
    access: getAccess(definition),
    isForm: 'application/x-www-form-urlencoded' in (definition.requestBody?.content ?? {}),
    successStatus: Number(Object.keys(definition.responses)[0]),
  })),
);

export async function createFixture(server) {
  await createTestSettings(server);
  return {
    server,
    staff: await createTestStaff(server),
    shopper: await createTestShopper(server),
    variant: await createTestVariant(server, { stock: 1000, deckWidthMils: 8000 }),
  };
}

export async function prepareRequest(operation, fixture) {
  const user = { public: undefined, staff: fixture.staff }[operation.access] ?? fixture.shopper;
  return { user, ...(await EXAMPLES[operation.name](fixture)) };
}

/** `target` is anything with `createClient`. Returns the supertest request. */
export function sendOperation(target, operation, { user, params = {}, query = {}, body, file }) {
  const path = operation.path.replaceAll(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  const request = target.createClient(user?.token)[operation.method](path).query(query);
  if (file) return request.attach('file', file, 'photo.jpg');
  return body === undefined ? request : request.type(operation.isForm ? 'form' : 'json').send(body);
}
