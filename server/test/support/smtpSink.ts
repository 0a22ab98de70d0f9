import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/**
 * A loopback SMTP server that accepts every message and records its recipient. It acknowledges message number N after
 * N times `responseIntervalMs`.
 */
export async function startSmtpSink({ responseIntervalMs = 0 } = {}) {
  const recipients = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      recipients.push(session.envelope.rcptTo[0].address);
      const delayMs = recipients.length * responseIntervalMs;
      stream.resume().on('end', () => setTimeout(callback, delayMs));
    },
  });
  // A killed client resets its connection.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, recipients, stop: () => smtpServer.close() };
}
