import { onTestFinished } from 'vitest';
import { IyzicoMock } from '../support/IyzicoMock.ts';
import { connectIyzicoMock } from '../support/connectIyzicoMock.ts';
import { ServerProcess } from '../support/ServerProcess.ts';
import { startSmtpSink } from '../support/smtpSink.ts';

export const POLL_OPTIONS = { timeout: 30_000 };

export async function startTestSmtpSink(options) {
  const smtpSink = await startSmtpSink(options);
  onTestFinished(smtpSink.stop);
  return smtpSink;
}

/** Starts the production entry on the data of `server`, until the test ends. */
export async function startServerProcess(server, variables = {}) {
  const SMTP_URL = variables.SMTP_URL ?? (await startTestSmtpSink()).url;
  const serverProcess = await new ServerProcess().start(server.dependencies, {
    SMTP_URL,
    MAX_OPEN_UNPAID_ORDERS: '1000',
    ...variables,
  });
  onTestFinished(() => serverProcess.stop());
  return serverProcess;
}

export async function startIyzicoMock(server) {
  const iyzicoMock = await new IyzicoMock().start();
  onTestFinished(() => iyzicoMock.stop());
  connectIyzicoMock(server, iyzicoMock);
  return iyzicoMock;
}

export async function listOrderIds(server) {
  const { rows } = await server.database.$client.query('select id from orders');
  return rows.map((row) => row.id);
}
