import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestProduct } from '../builders/catalog.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const createVariantsArbitrary = (dimensions) =>
  fc.array(fc.record({ priceKurus: fc.integer({ min: 5000, max: 200_000 }), stock: fc.nat(3), ...dimensions }), {
    minLength: 2,
    maxLength: 5,
  });

const catalogArbitrary = fc.record({
  deck: createVariantsArbitrary({ deckWidthMils: fc.constantFrom(7250, 7750, 8000, 8250, 8500, 9125) }),
  trucks: createVariantsArbitrary({ axleWidthMils: fc.constantFrom(7250, 7600, 8000, 8250, 9125) }),
  wheels: createVariantsArbitrary({
    wheelDiameterMm: fc.integer({ min: 50, max: 62 }),
    wheelHardnessA: fc.integer({ min: 78, max: 103 }),
  }),
  bearings: createVariantsArbitrary({}),
  grip: createVariantsArbitrary({ gripWidthMils: fc.constantFrom(8000, 9000, 10_000) }),
  bolts: createVariantsArbitrary({ boltLengthMils: fc.constantFrom(875, 1125, 1250) }),
  risers: createVariantsArbitrary({ riserHeightMils: fc.constantFrom(125, 250) }),
});

const queryArbitrary = fc.record({
  shoeSize: fc.integer({ min: 20, max: 55 }),
  terrain: fc.constantFrom('street', 'park', 'mixed', 'rough'),
  budgetKurus: fc.integer({ min: 1, max: 900_000 }),
});

const CATEGORIES = { grip: 'griptape', bolts: 'other', risers: 'other' };

/** Stores `catalog` and returns its variants by id, each with its kind. */
async function storeCatalog(catalog) {
  const variantsById = new Map();
  for (const [kind, variants] of Object.entries(catalog)) {
    const product = await createTestProduct(server, { category: CATEGORIES[kind] ?? kind, variants });
    for (const variant of product.variants) variantsById.set(variant.id, { ...variant, kind });
  }
  return variantsById;
}

function expectCompatible({ deck, trucks, wheels, bearings, grip, bolts, risers }) {
  const riserMils = risers?.riserHeightMils ?? 0;
  expect(bearings).toBeDefined();
  expect(Math.abs(deck.deckWidthMils - trucks.axleWidthMils)).toBeLessThanOrEqual(250);
  expect(grip.gripWidthMils).toBeGreaterThanOrEqual(deck.deckWidthMils);
  expect(wheels.wheelDiameterMm).toBeLessThanOrEqual({ 0: 56, 125: 59, 250: 62 }[riserMils]);
  expect(bolts.boltLengthMils).toBeGreaterThanOrEqual({ 0: 875, 125: 1125, 250: 1250 }[riserMils]);
}

it('suggests only set-ups that are compatible, in stock, and within budget or marked as over it', async () => {
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(catalogArbitrary, fc.array(queryArbitrary, { minLength: 6 }), async (catalog, queries) => {
      await server.reset();
      const variantsById = await storeCatalog(catalog);

      for (const query of queries) {
        const { suggestion } = (await server.guest.get('/builder/suggestion').query(query).expect(200)).body;
        if (!suggestion) continue;
        const parts = suggestion.setup.cartVariantIds.map((id) => variantsById.get(id));
        const totalKurus = parts.reduce((sum, part) => sum + part.priceKurus, 0);

        expectCompatible(Object.fromEntries(parts.map((part) => [part.kind, part])));
        expect(parts.filter((part) => part.stock === 0)).toEqual([]);
        expect(suggestion.setup.totalKurus).toBe(totalKurus);
        expect(suggestion.overBudgetKurus).toBe(Math.max(totalKurus - query.budgetKurus, 0));
        outcomes.add(suggestion.overBudgetKurus > 0 ? 'over' : 'within');
      }
    }),
    { seed: 20_270_110, numRuns: 15, endOnFailure: true },
  );

  expect(outcomes).toEqual(new Set(['over', 'within']));
}, 120_000);
