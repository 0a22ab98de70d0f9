import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/testServer.ts';
import { createFixture, openApiDocument, OPERATIONS, prepareRequest, sendOperation } from './operations.ts';

const server = useTestServer();

const SEED = 20_270_110;
const VALUE_COUNT_PER_FIELD = 8;

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000001';

const MALFORMED_VALUES = [
  ...[null, true, '', ' ', [], {}, [[]], [null], { length: 1e9 }],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, '1e999', '99999999999999999999'],
  ...['a\0b', 'a'.repeat(5000), '%_\\', "'; select 1; --", '../..', '🛹', '__proto__', 'constructor'],
  ...[UNKNOWN_ID, [UNKNOWN_ID, UNKNOWN_ID], '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2027-02-30', '0000-01-01'],
];
const MALFORMED_CURSORS = [
  'not-a-cursor',
  ...[[], [1e308], [2 ** 53, UNKNOWN_ID], ['0000-01-01T00:00:00Z', UNKNOWN_ID], ['a\0b', 'a\0b'], {}].map(encodeCursor),
];
const MALFORMED_BODIES = ['{', 'null', '[]', '"text"', `${'['.repeat(40_000)}${']'.repeat(40_000)}`];

function listSchemaFields(schema = {}) {
  if (schema.$ref) return listSchemaFields(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  return [...Object.keys(schema.properties ?? {}), ...(schema.oneOf ?? schema.anyOf ?? []).flatMap(listSchemaFields)];
}

function listNestedPaths(value, path) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [`${path}.${key}`, ...listNestedPaths(value[key], `${path}.${key}`)]);
}

/** Each field that the document declares, and each nested field of the example, as in "body.lines.0.qty". */
function listFieldPaths({ definition }, request) {
  const parameterPaths = (definition.parameters ?? []).map(
    ({ name, in: location }) => `${location === 'path' ? 'params' : 'query'}.${name}`,
  );
  const bodySchema = request.file ? undefined : Object.values(definition.requestBody?.content ?? {})[0]?.schema;
  const bodyPaths = listSchemaFields(bodySchema).map((name) => `body.${name}`);
  return [...new Set([...parameterPaths, ...bodyPaths, ...listNestedPaths(request.body, 'body')])];
}

function replaceValue(container, [key, ...remainingKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingKeys.length === 0 ? value : replaceValue(copy[key], remainingKeys, value);
  return copy;
}

function listMalformedRequests(operation, request) {
  const fieldPaths = listFieldPaths(operation, request);
  const sampleOptions = { minLength: VALUE_COUNT_PER_FIELD, maxLength: VALUE_COUNT_PER_FIELD };
  const seed = SEED + OPERATIONS.indexOf(operation);
  const samples = fc.sample(fc.subarray(MALFORMED_VALUES, sampleOptions), { seed, numRuns: fieldPaths.length });
  const fieldCases = fieldPaths.flatMap((fieldPath, index) =>
    (fieldPath === 'query.cursor' ? MALFORMED_CURSORS : samples[index]).map((value) => ({
      description: `${fieldPath} = ${JSON.stringify(value).slice(0, 60)}`,
      request: replaceValue(request, fieldPath.split('.'), value),
    })),
  );
  const bodyCases = (operation.definition.requestBody ? MALFORMED_BODIES : []).map((body) => ({
    description: `body = ${body.slice(0, 20)}`,
    request: { ...request, file: undefined, body },
  }));
  return [...bodyCases, ...fieldCases];
}

describe('malformed input', () => {
  const operationsWithInput = OPERATIONS.filter(({ definition }) => definition.parameters || definition.requestBody);

  it.for(operationsWithInput)('$name never returns a server error', async (operation) => {
    const validRequest = await prepareRequest(operation, await createFixture(server));
    const failedCases = [];

    for (const { description, request } of listMalformedRequests(operation, validRequest)) {
      const response = await sendOperation(server, operation, request);
      if (response.status >= 500) failedCases.push(description);
    }

    expect(failedCases).toEqual([]);
  });
});
