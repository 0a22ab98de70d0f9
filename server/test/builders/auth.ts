/** The 6-digit code in the newest outbox message. */
export function readLatestCode(server) {
  return /\b\d{6}\b/.exec(server.outbox[0].text.split('\n')[0])[0];
}

export function createIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** `identifier` is `{ email }` or `{ phone }`. */
export async function requestTestCode(server, identifier) {
  await server.guest.post('/auth/request-code').send(identifier).expect(200);
  return readLatestCode(server);
}

/** Returns the response of POST /auth/verify. */
export async function signInWithCode(server, identifier) {
  const code = await requestTestCode(server, identifier);
  return server.guest.post('/auth/verify').send({ ...identifier, code });
}
