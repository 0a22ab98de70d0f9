export interface SmsMessage {
  /** An E.164 number. */
  recipient: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the gateway has accepted the message. */
  send(message: SmsMessage): Promise<void>;
}
