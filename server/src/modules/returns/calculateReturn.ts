import type { Totals } from '../cart/calculateTotals.ts';
import type { OrderLine } from '../orders/tables.ts';
import { calculateEarnedPoints } from '../points/pointsRules.ts';
import type { ReturnWithLines } from './listReturns.ts';
import type { ReturnLine, ReturnQuote } from './schemas.ts';

type PricedLine = Pick<OrderLine, 'id' | 'unitPriceKurus' | 'qty' | 'returnedQty'>;

const getQty = (lines: ReturnLine[], orderLineId: string) =>
  lines.reduce((sum, line) => sum + (line.orderLineId === orderLineId ? line.qty : 0), 0);

/** The list price of the goods that the shopper still has once `returnedLines` are also returned. */
function sumKeptGoods(lines: PricedLine[], returnedLines: ReturnLine[]): number {
  const getKeptQty = (line: PricedLine) => line.qty - line.returnedQty - getQty(returnedLines, line.id);
  return lines.reduce((sum, line) => sum + line.unitPriceKurus * getKeptQty(line), 0);
}

function deductDiscountShare({ subtotalKurus, discountKurus }: Totals, goodsKurus: number): number {
  return goodsKurus - Math.round((discountKurus * goodsKurus) / subtotalKurus);
}

export function calculateKeptPoints(totals: Totals, lines: PricedLine[]): number {
  return calculateEarnedPoints(deductDiscountShare(totals, sumKeptGoods(lines, [])));
}

/**
 * Both results are the difference between what is kept before and after this return, so rounding cannot accumulate:
 * any sequence of returns that empties an order refunds exactly its total and reverses exactly its points.
 */
export function calculateReturn(totals: Totals, lines: PricedLine[], returnedLines: ReturnLine[]): ReturnQuote {
  const keptGoodsKurus = sumKeptGoods(lines, returnedLines);
  const paidBeforeKurus = deductDiscountShare(totals, sumKeptGoods(lines, []));
  const paidAfterKurus = deductDiscountShare(totals, keptGoodsKurus);
  const deliveryChargesKurus = keptGoodsKurus === 0 ? totals.shippingKurus + totals.codFeeKurus : 0;
  return {
    refundKurus: paidBeforeKurus - paidAfterKurus + deliveryChargesKurus,
    reversedPoints: calculateEarnedPoints(paidBeforeKurus) - calculateEarnedPoints(paidAfterKurus),
  };
}

export function listKeptLines(lines: PricedLine[]): ReturnLine[] {
  return lines.map((line) => ({ orderLineId: line.id, qty: line.qty - line.returnedQty })).filter(({ qty }) => qty > 0);
}

export function getReturnableQty(line: PricedLine, returns: ReturnWithLines[]): number {
  const requestedLines = returns.flatMap(({ status, lines }) => (status === 'requested' ? lines : []));
  return line.qty - line.returnedQty - getQty(requestedLines, line.id);
}
