import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob } from '../../jobs/defineJob.ts';
import type { LocalizedText } from '../../lib/language.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { orders } from '../orders/tables.ts';
import { loadShopSettings } from '../settings/loadShopSettings.ts';
import { sendMessage } from '../users/sendMessage.ts';
import { users } from '../users/tables.ts';

/** A seller who offers an online withdrawal form must confirm its receipt at once. */
export const sendReturnReceiptJob = defineJob({
  name: 'sendReturnReceipt',
  payload: z.object({ orderId: z.string() }),
  async run({ orderId }, dependencies) {
    const [row] = await dependencies.database
      .select({ reference: orders.reference, user: users })
      .from(orders)
      .innerJoin(users, eq(users.id, orders.userId))
      .where(eq(orders.id, orderId));
    // The account was deleted before the job ran.
    if (!row) return;
    const { reference, user } = row;
    const { seller, returnCarrier } = await loadShopSettings(dependencies.database);
    const recipient = [seller?.tradeName, seller?.address].join(', ');
    const subject: LocalizedText = {
      tr: `İade talebini aldık: ${reference}`,
      en: `We received your return request for ${reference}`,
    };
    const instructions: LocalizedText = {
      tr: `Ürünleri ${SHOP_RULES.returnShippingDays} gün içinde ${returnCarrier?.name ?? 'dilediğin kargo firması'} ile ücretsiz gönder: ${recipient}`,
      en: `Send the goods within ${SHOP_RULES.returnShippingDays} days by ${returnCarrier?.name ?? 'any carrier'}, free of charge, to ${recipient}`,
    };
    await sendMessage(dependencies, user, {
      subject: subject[user.language],
      summary: `Rampa: ${subject[user.language]}. ${instructions[user.language]}`,
    });
  },
});
