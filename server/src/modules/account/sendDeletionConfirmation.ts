import type { ServerDependencies } from '../../dependencies.ts';
import { sendMessage } from '../users/sendMessage.ts';
import type { User } from '../users/tables.ts';

const MESSAGES = {
  tr: {
    summary: 'Rampa hesabın silindi',
    details: 'Kişisel verilerin silindi. Siparişlerin, yasa gereği, adın ve adresin olmadan saklanıyor.',
  },
  en: {
    summary: 'Your Rampa account has been deleted',
    details: 'Your personal data is deleted. As the law requires, orders are kept, without your name or address.',
  },
};

/** Makes one attempt: a retry job would have to store the identifier that was just deleted. */
export async function sendDeletionConfirmation(dependencies: ServerDependencies, user: User): Promise<void> {
  await sendMessage(dependencies, user, MESSAGES[user.language]).catch((error: unknown) => {
    dependencies.logger.warn({ err: error }, 'deletion confirmation failed');
  });
}
