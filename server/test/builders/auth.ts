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

/** Returns the code that is sent to the user's new `identifier`. */
export async function requestNewIdentifierCode(server, user, identifier) {
  await user.api.post('/me/identifiers/request-code').send(identifier).expect(200);
  return readLatestCode(server);
}

/** Returns the code, sent to the user's current `identifier`, that authorizes the replacement of `kind`. */
export async function requestReauthenticationCode(server, user, kind, identifier) {
  await user.api.post(`/me/identifiers/${kind}/reauthentication/request-code`).send(identifier).expect(200);
  return readLatestCode(server);
}

export async function createReauthenticationToken(server, user, kind, identifier = { [kind]: user[kind] }) {
  const code = await requestReauthenticationCode(server, user, kind, identifier);
  const response = await user.api
    .post(`/me/identifiers/${kind}/reauthentication`)
    .send({ ...identifier, code })
    .expect(200);
  return response.body.reauthenticationToken;
}
