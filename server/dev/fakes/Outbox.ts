export interface OutboxMessage {
  id: number;
  channel: 'email' | 'sms' | 'push';
  /** An email address, an E.164 number or a device token. */
  recipient: string;
  text: string;
  /** An email's subject or a push's title. */
  title?: string;
  deepLink?: string;
  notificationId?: string;
}

/** Records what the fake senders would have delivered. */
export class Outbox {
  /** Newest first. */
  messages: OutboxMessage[] = [];

  constructor(private readonly onMessage?: (message: OutboxMessage) => void) {}

  record(content: Omit<OutboxMessage, 'id'>): void {
    const message = { id: this.messages.length + 1, ...content };
    this.messages.unshift(message);
    this.onMessage?.(message);
  }
}
