import { formatKurus } from './money';

type ParsedKurus = { kurus: number; problem?: never } | { kurus?: never; problem: KurusProblem };
type KurusProblem = 'required' | 'amount_ambiguous' | 'amount_invalid' | 'amount_zero';

const CURRENCY_MARK = /^(₺|TL|TRY)|(₺|TL|TRY)$/i;
const TURKISH_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(\d{1,2}))?$/;
const DECIMAL_POINT_AMOUNT = /^(\d{3,})\.(\d{1,2})$/;
const DIGITS_WITH_SEPARATORS = /^\d[\d.,]*\d$/;

/**
 * Parses a positive amount typed the Turkish way: "1.299,90", "1.299", "19,99" or "₺ 750". A decimal point is
 * accepted after three or more digits, as in "749.90". Any other use of the separators is refused, because "1,299" and
 * "1.29" can each stand for two prices a thousand times apart.
 */
export function parseKurus(text: string): ParsedKurus {
  const amountText = text.trim().replace(CURRENCY_MARK, '').trim();
  if (amountText === '') return { problem: 'required' };

  const [, liraText, fractionText = ''] =
    TURKISH_AMOUNT.exec(amountText) ?? DECIMAL_POINT_AMOUNT.exec(amountText) ?? [];
  if (!liraText) return { problem: DIGITS_WITH_SEPARATORS.test(amountText) ? 'amount_ambiguous' : 'amount_invalid' };

  const kurus = Number(liraText.replace(/\D/g, '') + fractionText.padEnd(2, '0'));
  return kurus > 0 ? { kurus } : { problem: 'amount_zero' };
}

/** The text that `parseKurus` reads back as `amountKurus`. */
export const formatKurusInput = (amountKurus: number) => formatKurus(amountKurus).replace('₺', '');
