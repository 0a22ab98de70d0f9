import type { EmailMessage, EmailSender } from '../../src/adapters/email/EmailSender.ts';
import type { Outbox } from './Outbox.ts';

export class FakeEmailSender implements EmailSender {
  constructor(private readonly outbox: Outbox) {}

  send({ recipient, subject, text }: EmailMessage): Promise<void> {
    this.outbox.record({ channel: 'email', recipient, title: subject, text });
    return Promise.resolve();
  }
}
