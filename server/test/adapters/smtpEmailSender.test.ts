import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it } from 'vitest';
import { createSmtpEmailSender } from '../../src/adapters/email/smtpEmailSender.ts';
import { FAULTY_SERVERS, listenOnLoopback } from './loopback.ts';

const MESSAGE = { recipient: 'deniz@example.com', subject: 'Rampa 123456', text: 'Rampa giriş kodun: 123456' };

function createSender(port, timeoutMs) {
  const config = { url: `smtp://shop:secret@127.0.0.1:${port}`, from: 'Rampa <shop@rampa.test>' };
  return createSmtpEmailSender(config, timeoutMs);
}

async function startMailServer(options = {}) {
  const mails = [];
  const mailServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) => callback(null, { user: `${username}:${password}` }),
    async onData(stream, { user, envelope }, callback) {
      mails.push({ user, recipients: envelope.rcptTo.map(({ address }) => address), source: await readText(stream) });
      callback();
    },
    ...options,
  });
  return { mails, port: await listenOnLoopback(mailServer.server) };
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
