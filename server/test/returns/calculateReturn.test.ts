import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateTotals } from '../../src/modules/cart/calculateTotals.ts';
import { calculateOrderPoints } from '../../src/modules/points/pointsRules.ts';
import { calculateReturn } from '../../src/modules/returns/calculateReturn.ts';

const lineArbitrary = fc.record({
  unitPriceKurus: fc.integer({ min: 1, max: 300_000 }),
  qty: fc.integer({ min: 1, max: 10 }),
});

/** An order, and a random sequence of its units that are returned one at a time. */
const scenarioArbitrary = fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }).chain((lines) => {
  const unitLineIndexes = lines.flatMap(({ qty }, index) => Array(qty).fill(index));
  return fc.record({
    lines: fc.constant(lines),
    paymentMethod: fc.constantFrom('card', 'cod'),
    coupon: fc.constantFrom(undefined, { kind: 'amount', amountKurus: 5000 }),
    returnedLineIndexes: fc.shuffledSubarray(unitLineIndexes, { minLength: unitLineIndexes.length }),
  });
});

function returnEveryUnit({ lines: lineInputs, paymentMethod, coupon, returnedLineIndexes }) {
  const lines = lineInputs.map((line, index) => ({ ...line, id: String(index), returnedQty: 0 }));
  const subtotalKurus = lines.reduce((sum, line) => sum + line.unitPriceKurus * line.qty, 0);
  const totals = calculateTotals(subtotalKurus, paymentMethod, coupon);
  const results = returnedLineIndexes.map((index) => {
    const result = calculateReturn(totals, lines, [{ orderLineId: String(index), qty: 1 }]);
    lines[index].returnedQty += 1;
    return result;
  });
  return { totals, results };
}

const sumField = (results, field) => results.reduce((sum, result) => sum + result[field], 0);
const assertProperty = (check) => fc.assert(fc.property(scenarioArbitrary.map(returnEveryUnit), check), { seed: 2027 });

it('refunds exactly the total over any sequence of returns', () => {
  assertProperty(({ totals, results }) => void expect(sumField(results, 'refundKurus')).toBe(totals.totalKurus));
});

it('reverses exactly the earned points over any sequence of returns', () => {
  assertProperty(
    ({ totals, results }) => void expect(sumField(results, 'reversedPoints')).toBe(calculateOrderPoints(totals)),
  );
});

it('never yields a negative refund or reversal', () => {
  assertProperty(({ results }) => void expect(Math.min(...results.flatMap(Object.values))).toBeGreaterThanOrEqual(0));
});
