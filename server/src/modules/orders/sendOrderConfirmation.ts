import { eq, sql } from 'drizzle-orm';
import { friendlyFormatIBAN } from 'ibantools';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import { defineJob } from '../../jobs/defineJob.ts';
import { SHOP_TIME_ZONE } from '../../lib/clock.ts';
import type { Language } from '../../lib/language.ts';
import { formatKurus } from '../../lib/money.ts';
import { loadShopSettings } from '../settings/loadShopSettings.ts';
import { sendMessage } from '../users/sendMessage.ts';
import { users } from '../users/tables.ts';
import { getPaymentDeadline } from './orderRules.ts';
import { orderDocuments, orders, type Order } from './tables.ts';

const TEXTS = {
  tr: {
    locale: 'tr-TR',
    formTitle: 'ÖN BİLGİLENDİRME FORMU',
    contractTitle: 'MESAFELİ SATIŞ SÖZLEŞMESİ',
    formatSubject: (reference: string) => `Siparişini aldık: ${reference}`,
    formatSummary: (reference: string, total: string) =>
      `${reference} numaralı Rampa siparişini aldık. Toplam: ${total}. Ön bilgilendirme formu ve sözleşme, uygulamadaki sipariş sayfanda.`,
    formatTransfer: (account: string, reference: string, deadline: string) =>
      `Havale bilgileri: ${account}. Açıklama: ${reference}. Son ödeme: ${deadline}.`,
  },
  en: {
    locale: 'en-GB',
    formTitle: 'PRE-INFORMATION FORM',
    contractTitle: 'DISTANCE SALES CONTRACT',
    formatSubject: (reference: string) => `We received your order ${reference}`,
    formatSummary: (reference: string, total: string) =>
      `We received your Rampa order ${reference}. Total: ${total}. The pre-information form and the contract are on the order's page in the app.`,
    formatTransfer: (account: string, reference: string, deadline: string) =>
      `Transfer to: ${account}. Description: ${reference}. Pay by: ${deadline}.`,
  },
};

const selectConfirmation = definePreparedStatement((database) =>
  database
    .select({
      order: orders,
      documents: orderDocuments,
      email: users.email,
      phone: users.phone,
      language: users.language,
    })
    .from(orders)
    .innerJoin(orderDocuments, eq(orderDocuments.orderId, orders.id))
    .innerJoin(users, eq(users.id, orders.userId))
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare('select_order_confirmation'),
);

/** Null unless the order still awaits a bank transfer. */
async function describeTransfer(database: Database, order: Order, language: Language): Promise<string | null> {
  const deadline = order.paymentMethod === 'transfer' && getPaymentDeadline(order);
  if (!deadline) return null;
  const { bankAccount } = await loadShopSettings(database);
  if (!bankAccount) return null;
  const texts = TEXTS[language];
  return texts.formatTransfer(
    `${bankAccount.accountHolder}, ${bankAccount.bankName}, ${friendlyFormatIBAN(bankAccount.iban)}`,
    order.reference,
    deadline.toLocaleString(texts.locale, { dateStyle: 'long', timeStyle: 'short', timeZone: SHOP_TIME_ZONE }),
  );
}

export const sendOrderConfirmationJob = defineJob({
  name: 'sendOrderConfirmation',
  payload: z.object({ orderId: z.string() }),
  async run({ orderId }, dependencies) {
    const [row] = await selectConfirmation(dependencies.database).execute({ orderId });
    // The account was deleted before the job ran.
    if (!row) return;
    const { order, documents, language, ...recipient } = row;
    const texts = TEXTS[language];
    const { formTitle, contractTitle } = TEXTS[documents.language];
    const summary = texts.formatSummary(order.reference, formatKurus(order.totalKurus));
    const transfer = await describeTransfer(dependencies.database, order, language);
    await sendMessage(dependencies, recipient, {
      subject: texts.formatSubject(order.reference),
      summary: transfer ? `${summary}\n${transfer}` : summary,
      details: [formTitle, documents.preInformationForm, contractTitle, documents.distanceSalesContract].join('\n\n'),
    });
  },
});
