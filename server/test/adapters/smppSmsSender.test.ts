import smpp from 'smpp';
import { describe, expect, it, vi } from 'vitest';
import { createSmppSmsSender } from '../../src/adapters/sms/smppSmsSender.ts';
import { createCertificate } from './certificate.ts';
import { FAULTY_SERVERS, listenOnLoopback } from './loopback.ts';

const MESSAGE = { recipient: '+905320000000', text: 'Rampa giriş kodun: 123456' };

function createSenderForUrl(url, options, logger = { warn: vi.fn() }) {
  return createSmppSmsSender({ url, systemId: 'shop', password: 'secret', senderId: 'RAMPA' }, logger, options);
}

const createSender = (port, timeoutMs) => createSenderForUrl(`smpp://127.0.0.1:${port}`, { timeoutMs });

/** `statuses` maps a command to its command_status, or to null for no response. */
async function startGateway(statuses = {}, tlsOptions = {}) {
  const pdus = [];
  const gateway = smpp.createServer(tlsOptions, (session) => {
    session.on('error', () => undefined);
    session.on('pdu', (pdu) => {
      pdus.push(pdu);
      if (statuses[pdu.command] !== null) session.send(pdu.response({ command_status: statuses[pdu.command] ?? 0 }));
    });
  });
  const listParts = () => pdus.filter((pdu) => pdu.command === 'submit_sm').map((pdu) => pdu.short_message);
  return { pdus, listParts, port: await listenOnLoopback(gateway) };
}

describe('createSmppSmsSender', () => {
  it('binds, submits one UCS-2 part and unbinds', async () => {
    const { pdus, port } = await startGateway();

    await createSender(port).send(MESSAGE);

    expect(pdus).toMatchObject([
      { command: 'bind_transmitter', system_id: 'shop', password: 'secret', interface_version: 0x34 },
      {
        command: 'submit_sm',
        source_addr: 'RAMPA',
        destination_addr: '905320000000',
        data_coding: 8,
        short_message: { message: MESSAGE.text },
      },
      { command: 'unbind' },
    ]);
  });

  it('splits a long text into numbered parts without splitting an emoji', async () => {
    const { listParts, port } = await startGateway();

    await createSender(port).send({ ...MESSAGE, text: `${'ş'.repeat(66)}🛹 kargoda` });

    expect(listParts().map(({ message, udh }) => [message, ...udh[0].subarray(-2)])).toEqual([
      ['ş'.repeat(66), 2, 1],
      ['🛹 kargoda', 2, 2],
    ]);
  });

  it('sends a long Turkish text as concatenated parts of at most 67 characters', async () => {
    const { pdus, listParts, port } = await startGateway();
    const text =
      'Çağrı Işık, İğneada’daki ₺1.299,90 tutarındaki siparişin yola çıktı; ölçüsünü değiştirebilirsin. '.repeat(2);

    await createSender(port).send({ ...MESSAGE, text });

    const parts = listParts();
    const reference = parts[0].udh[0][2];
    expect(parts.map(({ message }) => message)).toEqual([text.slice(0, 67), text.slice(67, 134), text.slice(134)]);
    expect(parts.map(({ udh }) => [...udh[0]])).toEqual([1, 2, 3].map((index) => [0, 3, reference, 3, index]));
    expect(pdus.slice(1, -1)).toMatchObject(Array(3).fill({ data_coding: 8, esm_class: smpp.ESM_CLASS.UDH_INDICATOR }));
  });

  it('keeps one bind open at a time for concurrent messages', async () => {
    const { pdus, port } = await startGateway();
    const sender = createSender(port);

    await Promise.all([sender.send(MESSAGE), sender.send(MESSAGE)]);

    const sessionCommands = ['bind_transmitter', 'submit_sm', 'unbind'];
    expect(pdus.map((pdu) => pdu.command)).toEqual([...sessionCommands, ...sessionCommands]);
  });

  it.each([
    ['bind_transmitter', smpp.ESME_RINVPASWD, '0xe'],
    ['submit_sm', smpp.ESME_RTHROTTLED, '0x58'],
  ])('rejects with the status when %s is refused', async (command, status, expectedStatus) => {
    const { port } = await startGateway({ [command]: status });

    await expect(createSender(port).send(MESSAGE)).rejects.toThrow(
      `SMPP ${command} failed with command_status ${expectedStatus}`,
    );
  });

  it('rejects when submit_sm gets no response', async () => {
    const { port } = await startGateway({ submit_sm: null });

    await expect(createSender(port, 200).send(MESSAGE)).rejects.toThrow('timed out');
  });

  it('resolves when only the unbind fails', async () => {
    const { port } = await startGateway({ unbind: smpp.ESME_RSYSERR });

    await expect(createSender(port).send(MESSAGE)).resolves.toBeUndefined();
  });

  it.each(Object.entries(FAULTY_SERVERS))('rejects when the gateway %s', async (_fault, createFaultyServer) => {
    const port = await listenOnLoopback(createFaultyServer());

    await expect(createSender(port, 200).send(MESSAGE)).rejects.toThrow();
  });
});

describe('SMPP over TLS', () => {
  const certificate = createCertificate('IP:127.0.0.1,DNS:localhost');

  it('delivers to a gateway with a trusted certificate', async () => {
    const { listParts, port } = await startGateway({}, certificate);

    await createSenderForUrl(`ssmpp://127.0.0.1:${port}`, { ca: certificate.cert }).send(MESSAGE);

    expect(listParts()).toEqual([{ message: MESSAGE.text }]);
  });

  it("sends the URL's hostname as SNI", async () => {
    const SNICallback = vi.fn((_servername, callback) => callback(null));
    const { port } = await startGateway({}, { ...certificate, SNICallback });

    await createSenderForUrl(`ssmpp://localhost:${port}`, { ca: certificate.cert }).send(MESSAGE);

    expect(SNICallback.mock.calls[0][0]).toBe('localhost');
  });

  it('sends no password to a gateway with an untrusted certificate', async () => {
    const { pdus, port } = await startGateway({}, certificate);

    await expect(createSenderForUrl(`ssmpp://127.0.0.1:${port}`).send(MESSAGE)).rejects.toThrow('self-signed');

    expect(pdus).toEqual([]);
  });

  it("sends no password to a gateway with another host's certificate", async () => {
    const otherCertificate = createCertificate('DNS:other.test');
    const { pdus, port } = await startGateway({}, otherCertificate);
    const sender = createSenderForUrl(`ssmpp://127.0.0.1:${port}`, { ca: otherCertificate.cert });

    await expect(sender.send(MESSAGE)).rejects.toThrow('does not match');

    expect(pdus).toEqual([]);
  });

  it('does not fall back to plain text', async () => {
    const { pdus, port } = await startGateway();

    await expect(createSenderForUrl(`ssmpp://127.0.0.1:${port}`, { timeoutMs: 300 }).send(MESSAGE)).rejects.toThrow();

    expect(pdus).toEqual([]);
  });

  // Creating a sender opens no connection.
  it.each([
    ['smpp://gateway.test', 1],
    ['ssmpp://gateway.test', 0],
    ['smpp://127.0.0.1', 0],
  ])('for %s logs %i plain-text warnings', (url, expectedWarningCount) => {
    const logger = { warn: vi.fn() };

    createSenderForUrl(url, {}, logger);

    expect(logger.warn).toHaveBeenCalledTimes(expectedWarningCount);
  });
});
