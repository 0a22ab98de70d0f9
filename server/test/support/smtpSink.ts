import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that accepts every message and records its recipient. */
export async function startSmtpSink() {
  const recipients = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      recipients.push(session.envelope.rcptTo[0].address);
      stream.resume().on('end', callback);
    },
  });
  // A killed client resets its connection.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, recipients, stop: () => smtpServer.close() };
}
