export interface EmailMessage {
  recipient: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  /** Resolves once the mail server has accepted the message. */
  send(message: EmailMessage): Promise<void>;
}
