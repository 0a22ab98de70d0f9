import smpp from 'smpp';
import { describe, expect, it } from 'vitest';
import { createSmppSmsSender } from '../../src/adapters/sms/smppSmsSender.ts';
import { FAULTY_SERVERS, listenOnLoopback } from './loopback.ts';

const MESSAGE = { recipient: '+905320000000', text: 'Rampa giriş kodun: 123456' };

function createSender(port, timeoutMs) {
  const config = { url: `smpp://127.0.0.1:${port}`, systemId: 'shop', password: 'secret', senderId: 'RAMPA' };
  return createSmppSmsSender(config, timeoutMs);
}

/** `statuses` maps a command to its command_status, or to null for no response. */
async function startGateway(statuses = {}) {
  const pdus = [];
  const gateway = smpp.createServer((session) => {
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
