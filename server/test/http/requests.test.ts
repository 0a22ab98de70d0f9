import { describe, expect, it } from 'vitest';
import { createTestUser } from '../builders/users.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

describe('authentication', () => {
  it('returns 401 for an unknown bearer token', async () => {
    const response = await server.createClient('unknown').get('/me');

    expect([response.status, response.body.code]).toEqual([401, 'unauthenticated']);
  });

  it('returns 401 before parsing a malformed body', async () => {
    const response = await server.guest.patch('/me').type('json').send('{');

    expect(response.status).toBe(401);
  });
});

describe('request bodies', () => {
  it('returns 400 for malformed JSON without quoting it', async () => {
    const user = await createTestUser(server);

    const response = await user.api.patch('/me').type('json').send('{"cvc": x987');

    expect(response.status).toBe(400);
    expect(response.text).not.toContain('987');
  });

  it('returns 413 for a body over 100 KB', async () => {
    const user = await createTestUser(server);

    const response = await user.api.patch('/me').send({ displayName: 'a'.repeat(110_000) });

    expect([response.status, response.body.code]).toEqual([413, 'body_too_large']);
  });

  it.each(['Deniz\0', 'Deniz\ud800'])('returns 400 naming the field that contains %j', async (displayName) => {
    const user = await createTestUser(server);

    const response = await user.api.patch('/me').send({ displayName });

    expect(response.status).toBe(400);
    expect(response.body.details.fields).toMatchObject([{ path: 'displayName', reason: 'invalid_format' }]);
  });

  it('stores text that contains an emoji', async () => {
    const user = await createTestUser(server);

    const response = await user.api.patch('/me').send({ displayName: 'Deniz 🛹' });

    expect(response.body.displayName).toBe('Deniz 🛹');
  });
});

describe('responses', () => {
  it('omits fields that the response schema does not declare', async () => {
    const user = await createTestUser(server);

    const response = await user.api.get('/me').expect(200);

    expect(response.body).not.toHaveProperty('deletionRequestedAt');
  });

  it('sets security headers', async () => {
    const response = await server.guest.get('/health');

    expect(response.headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'x-frame-options': 'SAMEORIGIN' });
  });

  it('returns a JSON 404 for an unknown path', async () => {
    const response = await server.guest.get('/unknown');

    expect([response.status, response.body.code]).toEqual([404, 'not_found']);
  });
});

describe('request log', () => {
  it('records the request id and route template, without the query string', async () => {
    const response = await server.guest.get('/health?email=deniz@example.com');

    await expect
      .poll(() => server.logEntries)
      .toMatchObject([{ requestId: response.headers['x-request-id'], route: '/health' }]);
    expect(JSON.stringify(server.logEntries)).not.toContain('deniz@example.com');
  });
});
