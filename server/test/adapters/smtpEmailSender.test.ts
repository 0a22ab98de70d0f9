import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSmtpEmailSender } from '../../src/adapters/email/smtpEmailSender.ts';
import { createCertificate } from './certificate.ts';
import { FAULTY_SERVERS, listenOnLoopback } from './loopback.ts';

const MESSAGE = { recipient: 'deniz@example.com', subject: 'Rampa 123456', text: 'Rampa giriş kodun: 123456' };

const createSenderForUrl = (url, options) => createSmtpEmailSender({ url, from: 'Rampa <shop@rampa.test>' }, options);
const createSender = (port, timeoutMs) => createSenderForUrl(`smtp://shop:secret@127.0.0.1:${port}`, { timeoutMs });

async function startMailServer(options = {}) {
  const mails = [];
  const logins = [];
  const mailServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, callback) {
      logins.push({ isEncrypted: secure });
      callback(null, { user: `${username}:${password}` });
    },
    async onData(stream, { user, envelope }, callback) {
      mails.push({ user, recipients: envelope.rcptTo.map(({ address }) => address), source: await readText(stream) });
      callback();
    },
    ...options,
  });
  // A client that refuses the certificate resets its connection.
  mailServer.on('error', () => undefined);
  // listenOnLoopback would destroy the sockets beneath this server's TLS sockets, which crashes Node 20.
  await once(mailServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => mailServer.close());
  return { mails, logins, port: mailServer.server.address().port };
}

describe('createSmtpEmailSender', () => {
  it("delivers to the recipient with the URL's credentials", async () => {
    const { mails, port } = await startMailServer();

    await createSender(port).send(MESSAGE);

    expect(mails).toMatchObject([{ user: 'shop:secret', recipients: ['deniz@example.com'] }]);
  });

  it('encodes the text as UTF-8', async () => {
    const { mails, port } = await startMailServer();

    await createSender(port).send(MESSAGE);

    expect(mails[0].source).toContain('Rampa giri=C5=9F kodun: 123456');
  });

  it('does not turn a line break in the subject into a header', async () => {
    const { mails, port } = await startMailServer();

    await createSender(port).send({ ...MESSAGE, subject: 'Rampa\r\nBcc: other@example.com' });

    expect(mails[0].source).not.toMatch(/^Bcc:/m);
  });

  it('rejects a refusal with its status code and without the recipient', async () => {
    const { port } = await startMailServer({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} is unknown`)),
    });

    await expect(createSender(port).send(MESSAGE)).rejects.toThrow(
      /^SMTP delivery failed with code EENVELOPE, responseCode 550$/,
    );
  });

  it('rejects when the server never acknowledges the data', async () => {
    const { port } = await startMailServer({ onData: (stream) => stream.resume() });

    await expect(createSender(port, 500).send(MESSAGE)).rejects.toThrow('ETIMEDOUT');
  });

  it.each(Object.entries(FAULTY_SERVERS))('rejects when the server %s', async (_fault, createFaultyServer) => {
    const port = await listenOnLoopback(createFaultyServer());

    await expect(createSender(port, 200).send(MESSAGE)).rejects.toThrow('SMTP delivery failed');
  });
});

describe.each([
  ['smtps', { secure: true }],
  ['smtp', { disabledCommands: [] }],
])('SMTP over TLS with a %s:// URL', (scheme, serverOptions) => {
  const certificate = createCertificate('IP:127.0.0.1');
  const sendMessage = (port, ca) =>
    createSenderForUrl(`${scheme}://shop:secret@127.0.0.1:${port}`, { ca }).send(MESSAGE);

  it('authenticates and delivers over an encrypted connection', async () => {
    const { mails, logins, port } = await startMailServer({ ...serverOptions, ...certificate });

    await sendMessage(port, certificate.cert);

    expect([logins, mails.length]).toEqual([[{ isEncrypted: true }], 1]);
  });

  it('sends no password to a server with an untrusted certificate', async () => {
    const { logins, port } = await startMailServer({ ...serverOptions, ...certificate });

    await expect(sendMessage(port)).rejects.toThrow('self-signed');

    expect(logins).toEqual([]);
  });

  it("sends no password to a server with another host's certificate", async () => {
    const otherCertificate = createCertificate('DNS:other.test');
    const { logins, port } = await startMailServer({ ...serverOptions, ...otherCertificate });

    await expect(sendMessage(port, otherCertificate.cert)).rejects.toThrow('does not match');

    expect(logins).toEqual([]);
  });
});

it('sends no password to a remote server that lacks STARTTLS', async () => {
  const { logins, port } = await startMailServer();
  // This IPv4-mapped address reaches the loopback server, and isLoopbackUrl counts it as remote.
  const sender = createSenderForUrl(`smtp://shop:secret@[::ffff:127.0.0.1]:${port}`);

  await expect(sender.send(MESSAGE)).rejects.toThrow('ETLS');

  expect(logins).toEqual([]);
});
