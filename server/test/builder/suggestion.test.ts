import { describe, expect, it } from 'vitest';
import { createTestBoardParts, createTestPart, STANDARD_BOARD_KURUS } from '../builders/boardParts.ts';
import { archiveTestProduct, createTestSale } from '../builders/catalog.ts';
import { createTestSpot } from '../builders/spots.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

async function readSuggestion(query = {}) {
  const request = server.guest.get('/builder/suggestion').query({ shoeSize: 41, terrain: 'street', ...query });
  return (await request.expect(200)).body.suggestion;
}

const getPartId = (suggestion, slot) => suggestion.setup.parts.find((part) => part.slot === slot).variantId;

describe('GET /builder/suggestion', () => {
  it('is within a budget equal to the total', async () => {
    await createTestBoardParts(server);

    const suggestion = await readSuggestion({ budgetKurus: STANDARD_BOARD_KURUS });

    expect(suggestion).toMatchObject({ overBudgetKurus: 0, isDeckIdeal: true, areWheelsIdeal: true });
  });

  it('offers the cheapest set-up and the excess when the budget cannot be met', async () => {
    await createTestBoardParts(server);
    await createTestPart(server, 'deck', { priceKurus: 300_000 });

    const suggestion = await readSuggestion({ budgetKurus: STANDARD_BOARD_KURUS - 1 });

    expect(suggestion).toMatchObject({ overBudgetKurus: 1, setup: { totalKurus: STANDARD_BOARD_KURUS } });
  });

  it("chooses a child's deck and matching trucks for a small shoe size", async () => {
    await createTestBoardParts(server);
    const deck = await createTestPart(server, 'deck', { deckWidthMils: 7250, priceKurus: 250_000 });
    const trucks = await createTestPart(server, 'trucks', { axleWidthMils: 7250, priceKurus: 150_000 });

    const suggestion = await readSuggestion({ shoeSize: 32, budgetKurus: STANDARD_BOARD_KURUS });

    expect([getPartId(suggestion, 'deck'), getPartId(suggestion, 'trucks')]).toEqual([deck.id, trucks.id]);
  });

  it('marks the deck as not ideal when only another width is in stock', async () => {
    await createTestBoardParts(server);

    expect((await readSuggestion({ shoeSize: 32 })).isDeckIdeal).toBe(false);
  });

  it('gives up the ideal wheels to meet the budget, and marks it', async () => {
    const { wheels } = await createTestBoardParts(server);
    await createTestPart(server, 'wheels', { wheelDiameterMm: 55, wheelHardnessA: 80, priceKurus: 90_000 });

    const suggestion = await readSuggestion({ terrain: 'rough', budgetKurus: STANDARD_BOARD_KURUS });

    expect(getPartId(suggestion, 'wheels')).toBe(wheels.id);
    expect(suggestion).toMatchObject({ areWheelsIdeal: false, overBudgetKurus: 0 });
  });

  it('prefers a part that a sale makes the cheapest', async () => {
    await createTestBoardParts(server);
    const deck = await createTestPart(server, 'deck', { priceKurus: 300_000 });
    await createTestSale(server, deck, 100_000);

    expect(getPartId(await readSuggestion(), 'deck')).toBe(deck.id);
  });

  it('skips a cheaper part that is archived', async () => {
    const { deck } = await createTestBoardParts(server);
    const archivedDeck = await createTestPart(server, 'deck', { priceKurus: 100 });
    await archiveTestProduct(server, archivedDeck.productId);

    expect(getPartId(await readSuggestion(), 'deck')).toBe(deck.id);
  });

  it('returns null when no trucks in stock fit a deck', async () => {
    await createTestBoardParts(server, { trucks: { axleWidthMils: 8500 } });

    expect(await readSuggestion()).toBeNull();
  });
});

describe('GET /spots/{id}/suggestion', () => {
  it.each([
    ['rough', { wheelDiameterMm: 56, wheelHardnessA: 78 }],
    ['smooth', { wheelDiameterMm: 52, wheelHardnessA: 99 }],
  ])('suggests for a %s street spot wheels of %o', async (roughness, dimensions) => {
    await createTestBoardParts(server);
    await createTestPart(server, 'wheels', { wheelDiameterMm: 56, wheelHardnessA: 78 });
    const spot = await createTestSpot(server, { type: 'street', roughness });

    const { body } = await server.guest.get(`/spots/${spot.id}/suggestion`).expect(200);

    expect(body.suggestion.setup.parts[2].dimensions).toMatchObject(dimensions);
  });

  it('returns 404 for a pending spot', async () => {
    const spot = await createTestSpot(server, { status: 'pending' });

    await server.guest.get(`/spots/${spot.id}/suggestion`).expect(404);
  });
});
