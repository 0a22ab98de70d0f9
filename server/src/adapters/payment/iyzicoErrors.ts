import type { DeclineReason, ProviderResult } from './PaymentProvider.ts';

const CODES_BY_REASON: [DeclineReason, string[]][] = [
  ['insufficient_funds', ['NOT_SUFFICIENT_FUNDS', '10051']],
  ['invalid_expiry', ['EXPIRED_CARD', 'INVALID_EXPIRE_YEAR_MONTH', '10054', '10229']],
  ['invalid_cvc', ['INVALID_CVC2', 'INVALID_CVC2_LENGTH', '10084', '10206']],
  ['invalid_card_number', ['INVALID_CARD_NUMBER', 'BIN_NOT_FOUND', '12', '10215', '10213']],
  [
    'online_payments_disabled',
    ['RESTRICTED_BY_LAW', 'NOT_PERMITTED_TO_CARDHOLDER', 'CARD_NOT_PERMITTED', '10093', '10057', '10201'],
  ],
  ['foreign_card', ['NOT_PERMITTED_TO_FOREIGN_CARD', '10221']],
  [
    'bank_unreachable',
    [
      'COMMUNICATION_OR_SYSTEM_ERROR',
      'REQUEST_TIMEOUT',
      'ISSUER_OR_SWITCH_INOPERATIVE',
      '10214',
      '10219',
      '10228',
      '50000',
    ],
  ],
  ['invalid_email', ['3', '4', '5']],
  ['invalid_phone', ['25', '26', '27']],
  ['merchant_error', ['8', '9', '10', '1000', '1001', '5062', '9000', '10058']],
];

/** Every other code, among them those of lost, stolen and blocked cards, is a generic `card_declined`. */
export function createDeclinedResult(errorCode: string, errorGroup?: string | null): ProviderResult<never> {
  const match = CODES_BY_REASON.find(([, codes]) => codes.includes(errorGroup ?? '') || codes.includes(errorCode));
  return { outcome: 'declined', reason: match?.[0] ?? 'card_declined', errorCode };
}
