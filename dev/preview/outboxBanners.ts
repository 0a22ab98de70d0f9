import { showBanner } from './showBanner';

interface OutboxMessage {
  id: number;
  channel: 'email' | 'sms' | 'push';
  recipient: string;
  text: string;
  title?: string;
  deepLink?: string;
  notificationId?: string;
}

const POLL_INTERVAL_MS = 1000;
const pushListeners = new Set<(message: OutboxMessage) => void>();

/** Reports each new push of the dev server, whichever device it is addressed to. */
export function subscribeToOutboxPushes(listener: (message: OutboxMessage) => void): () => void {
  pushListeners.add(listener);
  return () => pushListeners.delete(listener);
}

function deliverMessage(message: OutboxMessage): void {
  if (message.channel === 'push') pushListeners.forEach((listener) => listener(message));
  else showBanner(`${message.channel} → ${message.recipient}`, message.text.split('\n')[0] ?? '');
}

/** Shows each new email and SMS of the dev server as a banner. */
export function showOutboxBanners(apiUrl: string): void {
  let lastSeenId: number | undefined;

  async function pollOutbox() {
    const response = await fetch(`${apiUrl}/dev/outbox`);
    const { items } = (await response.json()) as { items: OutboxMessage[] };
    const newMessages = items.filter((message) => message.id > (lastSeenId ?? Infinity));
    lastSeenId = items[0]?.id ?? 0;
    newMessages.reverse().forEach(deliverMessage);
  }

  // A poll fails while the server starts or the browser is offline; the next one retries.
  const pollIgnoringFailure = () => void pollOutbox().catch(() => undefined);
  pollIgnoringFailure();
  setInterval(pollIgnoringFailure, POLL_INTERVAL_MS);
}
