import type { SmsMessage, SmsSender } from '../../src/adapters/sms/SmsSender.ts';
import type { Outbox } from './Outbox.ts';

export class FakeSmsSender implements SmsSender {
  constructor(private readonly outbox: Outbox) {}

  send({ recipient, text }: SmsMessage): Promise<void> {
    this.outbox.record({ channel: 'sms', recipient, text });
    return Promise.resolve();
  }
}
