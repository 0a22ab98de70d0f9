import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { isIP } from 'node:net';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import smpp, { type Session } from 'smpp';
import type { SmppConfig } from '../../config.ts';
import { isLoopbackUrl } from '../isLoopbackUrl.ts';
import type { SmsMessage, SmsSender } from './SmsSender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;
const SMPP_VERSION_3_4 = 0x34;
// The GSM alphabet lacks ş, ğ and ı, so every message is sent as UCS-2.
const DATA_CODING_UCS2 = 8;
const TON_INTERNATIONAL = 1;
const TON_ALPHANUMERIC = 5;
const NPI_E164 = 1;
const SINGLE_PART_LENGTH = 70;
// A concatenated part holds 67 UTF-16 code units; it must not end inside a surrogate pair.
const CONCATENATED_PART = /[^]{1,67}(?<![\ud800-\udbff])/g;

interface SmppOptions {
  /** Includes the wait for earlier messages. */
  timeoutMs?: number;
  /** Replaces Node's trusted certificate authorities. */
  ca?: string;
}

function splitIntoParts(text: string): { message: string; udh?: Buffer }[] {
  if (text.length <= SINGLE_PART_LENGTH) return [{ message: text }];
  const parts = text.match(CONCATENATED_PART) ?? [];
  const reference = randomInt(256);
  return parts.map((message, index) => ({ message, udh: Buffer.from([5, 0, 3, reference, parts.length, index + 1]) }));
}

function sendCommand(session: Session, name: 'bind_transmitter' | 'submit_sm' | 'unbind', parameters: object) {
  return new Promise<void>((resolve, reject) => {
    session[name](parameters, ({ command_status: status }) => {
      if (status === 0) resolve();
      else reject(new Error(`SMPP ${name} failed with command_status 0x${status.toString(16)}`));
    });
  });
}

async function submitMessage(session: Session, config: SmppConfig, { recipient, text }: SmsMessage): Promise<void> {
  await sendCommand(session, 'bind_transmitter', {
    system_id: config.systemId,
    password: config.password,
    interface_version: SMPP_VERSION_3_4,
  });
  for (const part of splitIntoParts(text)) {
    await sendCommand(session, 'submit_sm', {
      source_addr_ton: TON_ALPHANUMERIC,
      source_addr: config.senderId,
      dest_addr_ton: TON_INTERNATIONAL,
      dest_addr_npi: NPI_E164,
      destination_addr: recipient.replace('+', ''),
      data_coding: DATA_CODING_UCS2,
      short_message: part,
    });
  }
}

/** Node sends no SNI unless `servername` is set, and a gateway that shares its address picks its certificate by SNI. */
function openSession(url: string, ca: string | undefined): Session {
  const { hostname } = new URL(url);
  const isAddress = isIP(hostname) !== 0 || hostname.startsWith('[');
  return smpp.connect({ url, ca, servername: isAddress ? undefined : hostname });
}

async function sendInNewSession(
  config: SmppConfig,
  ca: string | undefined,
  message: SmsMessage,
  timeoutSignal: AbortSignal,
): Promise<void> {
  timeoutSignal.throwIfAborted();
  const session = openSession(config.url, ca);
  const sessionFailure = new Promise<never>((_resolve, reject) => {
    session.on('error', reject).on('close', () => reject(new Error('The SMPP gateway closed the connection')));
    void once(timeoutSignal, 'abort').then(() => reject(new Error('The SMPP gateway timed out')));
  });
  try {
    await Promise.race([submitMessage(session, config, message), sessionFailure]);
    // The message is accepted at this point, so a failed unbind is not a failed send.
    await Promise.race([sendCommand(session, 'unbind', {}), sessionFailure]).catch(() => undefined);
  } finally {
    session.destroy();
  }
}

/** Binds once per message, one message at a time, because gateways limit concurrent binds. */
export function createSmppSmsSender(
  config: SmppConfig,
  logger: Logger,
  { timeoutMs = DEFAULT_TIMEOUT_MS, ca }: SmppOptions = {},
): SmsSender {
  if (new URL(config.url).protocol === 'smpp:' && !isLoopbackUrl(config.url)) {
    logger.warn('SMPP_URL is smpp://, which sends SMPP_PASSWORD and codes in plain text; use ssmpp:// or a VPN');
  }
  const runExclusively = pLimit(1);
  return { send: (message) => runExclusively(sendInNewSession, config, ca, message, AbortSignal.timeout(timeoutMs)) };
}
