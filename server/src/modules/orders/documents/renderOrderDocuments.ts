import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import type { Language } from '../../../lib/language.ts';
import { formatKurus } from '../../../lib/money.ts';
import type { Quote } from '../../cart/schemas.ts';
import type { CheckoutTerms } from '../checkoutTerms.ts';
import type { OrderDocuments } from '../schemas.ts';
import type { DocumentTexts, Section } from './documentTexts.ts';
import { englishTexts } from './englishTexts.ts';
import { turkishTexts } from './turkishTexts.ts';

const TEXTS: Record<Language, DocumentTexts> = { tr: turkishTexts, en: englishTexts };

/** Line breaks within a value are removed, so that typed text cannot form a section of its own. */
const joinLines = (lines: (string | false | null)[]) =>
  lines.flatMap((line) => (line ? line.replaceAll(/\s+/g, ' ') : [])).join('\n');

const joinSections = (sections: Section[]) => sections.map(({ heading, text }) => `${heading}\n${text}`).join('\n\n');

function describeSeller({ seller }: CheckoutTerms, { labels }: DocumentTexts): string {
  return joinLines([
    seller.tradeName,
    `${labels.address}: ${seller.address}`,
    `${labels.phone}: ${seller.phone}`,
    `${labels.email}: ${seller.email}`,
    `${labels.taxNumber}: ${seller.taxOffice}, ${seller.taxNumber}`,
    seller.mersisNumber && `${labels.mersisNumber}: ${seller.mersisNumber}`,
    seller.kepAddress && `${labels.kepAddress}: ${seller.kepAddress}`,
  ]);
}

function describeBuyer({ address, email }: CheckoutTerms, { labels }: DocumentTexts): string {
  return joinLines([
    address.fullName,
    `${labels.address}: ${address.line}, ${address.postalCode ?? ''} ${address.district}/${address.city}`,
    `${labels.phone}: ${formatIncompletePhoneNumber(address.phone)}`,
    email && `${labels.email}: ${email}`,
  ]);
}

function describeGoods(quote: Quote, { labels }: DocumentTexts): string {
  return joinLines([
    ...quote.lines.map(
      (line) => `${line.title} (${line.variantLabel}): ${line.qty} × ${formatKurus(line.unitPriceKurus)}`,
    ),
    `${labels.subtotal}: ${formatKurus(quote.subtotalKurus)}`,
    quote.discountKurus > 0 && `${labels.discount}: −${formatKurus(quote.discountKurus)}`,
    `${labels.shipping}: ${formatKurus(quote.shippingKurus)}`,
    quote.codFeeKurus > 0 && `${labels.codFee}: ${formatKurus(quote.codFeeKurus)}`,
    `${labels.total}: ${formatKurus(quote.totalKurus)}`,
  ]);
}

export function renderOrderDocuments(terms: CheckoutTerms, quote: Quote, language: Language): OrderDocuments {
  const texts = TEXTS[language];
  const sharedSections = [
    { heading: texts.headings.seller, text: describeSeller(terms, texts) },
    { heading: texts.headings.buyer, text: describeBuyer(terms, texts) },
    { heading: texts.headings.goods, text: describeGoods(quote, texts) },
    { heading: texts.headings.payment, text: texts.paymentTerms[terms.paymentMethod] },
    texts.delivery,
    texts.describeWithdrawal(terms.seller.email, terms.settings.returnCarrier?.name),
    texts.exceptions,
  ];
  return {
    preInformationForm: joinSections([...sharedSections, texts.disputes]),
    distanceSalesContract: joinSections([
      texts.subject,
      ...sharedSections,
      texts.defects,
      texts.disputes,
      texts.formation,
    ]),
  };
}
