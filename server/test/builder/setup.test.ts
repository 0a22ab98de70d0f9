import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestBoardParts, createTestPart, joinIds, STANDARD_BOARD_KURUS } from '../builders/boardParts.ts';
import { archiveTestProduct, createTestProduct, createTestSale, setTestPrice } from '../builders/catalog.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const readSetup = async (query) => (await server.guest.get('/builder/setup').query(query).expect(200)).body;
const readOptions = async (query) => (await server.guest.get('/builder/options').query(query).expect(200)).body;

describe('GET /builder/setup', () => {
  it('totals the five parts and the added bolts, with their points', async () => {
    const { deck, trucks, wheels, bearings, grip, bolts } = await createTestBoardParts(server);

    const setup = await readSetup({ variantIds: joinIds(grip, bearings, wheels, trucks, deck) });

    expect(setup).toMatchObject({ totalKurus: STANDARD_BOARD_KURUS, earnedPoints: 448 });
    expect(setup.cartVariantIds.join()).toBe(joinIds(deck, trucks, wheels, bearings, grip, bolts));
  });

  it('returns an empty set-up without variantIds', async () => {
    expect(await readSetup({})).toMatchObject({ parts: [], hardware: [], totalKurus: 0 });
  });

  it('adds the thinnest sufficient risers and bolts long enough for them', async () => {
    const { trucks, wheels } = await createTestBoardParts(server, { wheels: { wheelDiameterMm: 60 } });
    await createTestPart(server, 'risers', { riserHeightMils: 125 });
    await createTestPart(server, 'risers', { riserHeightMils: 500, priceKurus: 100 });
    const risers = await createTestPart(server, 'risers', { riserHeightMils: 250 });
    const bolts = await createTestPart(server, 'bolts', { boltLengthMils: 1250 });

    const { hardware } = await readSetup({ variantIds: joinIds(trucks, wheels) });

    expect(hardware).toMatchObject([
      { kind: 'bolts', isIncluded: true, part: { variantId: bolts.id } },
      { kind: 'risers', isIncluded: true, part: { variantId: risers.id } },
    ]);
  });

  it('reports the needed size of risers that are sold out', async () => {
    const wheels = await createTestPart(server, 'wheels', { wheelDiameterMm: 58 });
    await createTestPart(server, 'risers', { stock: 0 });

    const { hardware } = await readSetup({ variantIds: wheels.id });

    expect(hardware).toEqual([{ kind: 'risers', minSizeMils: 125, part: null, isIncluded: false }]);
  });

  it('leaves omittedHardware out of the total, the cart and the shared link', async () => {
    const { trucks } = await createTestBoardParts(server);

    const setup = await readSetup({ variantIds: trucks.id, omittedHardware: 'bolts' });

    expect(setup).toMatchObject({
      totalKurus: trucks.priceKurus,
      cartVariantIds: [trucks.id],
      shareUrl: `${server.url}/share/setup?variantIds=${trucks.id}&omittedHardware=bolts`,
    });
  });

  it('keeps a mismatched part in the cart', async () => {
    const { deck, trucks } = await createTestBoardParts(server, { trucks: { axleWidthMils: 9125 } });

    const setup = await readSetup({ variantIds: joinIds(deck, trucks) });

    expect(setup.parts[1].fit).toEqual({ level: 'mismatch', reason: 'axle_too_wide' });
    expect(setup.cartVariantIds).toContain(trucks.id);
  });

  it('lists a sold-out part without charging for it', async () => {
    const deck = await createTestPart(server, 'deck', { stock: 0 });

    const setup = await readSetup({ variantIds: deck.id });

    expect(setup).toMatchObject({ parts: [{ variantId: deck.id, stock: 0 }], cartVariantIds: [], totalKurus: 0 });
  });

  it('reports archived and unknown variants as unavailable', async () => {
    const deck = await createTestPart(server, 'deck');
    await archiveTestProduct(server, deck.productId);
    const unknownId = randomUUID();

    const setup = await readSetup({ variantIds: `${deck.id},${unknownId}` });

    expect(setup).toMatchObject({ parts: [], unavailableVariantIds: [deck.id, unknownId] });
  });

  it('uses the sale price', async () => {
    const deck = await createTestPart(server, 'deck');
    await createTestSale(server, deck, 150_000);

    expect((await readSetup({ variantIds: deck.id })).totalKurus).toBe(150_000);
  });

  it('returns 400 when variantIds holds a malformed id', async () => {
    const response = await server.guest.get('/builder/setup?variantIds=abc').expect(400);

    expect(response.body.details.fields[0].path).toBe('variantIds.0');
  });
});

describe('GET /builder/options', () => {
  it('rates each variant against the chosen deck and prefers the closest', async () => {
    const deck = await createTestPart(server, 'deck', { deckWidthMils: 8250 });
    const variants = [7600, 8000, 8250].map((axleWidthMils) => ({ axleWidthMils }));
    await createTestProduct(server, { category: 'trucks', variants });

    const [option] = (await readOptions({ slot: 'trucks', variantIds: deck.id })).items;

    expect(option.variants.map((variant) => variant.fit.level)).toEqual(['mismatch', 'fits', 'fits']);
    expect(option.bestVariant.dimensions.axleWidthMils).toBe(8250);
  });

  it('lists a product that fits before a cheaper one that does not', async () => {
    const { deck, trucks } = await createTestBoardParts(server);
    const wideTrucks = await createTestPart(server, 'trucks', { axleWidthMils: 9125, priceKurus: 100 });

    const { items } = await readOptions({ slot: 'trucks', variantIds: deck.id });

    expect(items.map((option) => option.id)).toEqual([trucks.productId, wideTrucks.productId]);
  });

  it('omits sold-out variants and products', async () => {
    await createTestPart(server, 'deck', { stock: 0 });
    const product = await createTestProduct(server, { variants: [{ stock: 0 }, { stock: 1 }] });

    const { items } = await readOptions({ slot: 'deck' });

    expect(items).toMatchObject([{ id: product.id, variants: [{ variantId: product.variants[1].id }] }]);
  });

  it('pages through products of one price without a repeat or a gap', async () => {
    for (let index = 0; index < 23; index++) await createTestPart(server, 'wheels');

    const firstPage = await readOptions({ slot: 'wheels' });
    const secondPage = await readOptions({ slot: 'wheels', cursor: firstPage.nextCursor });

    const productIds = [...firstPage.items, ...secondPage.items].map((option) => option.id);
    expect([productIds.length, new Set(productIds).size, secondPage.nextCursor]).toEqual([23, 23, null]);
  });
});

describe('GET /share/setup', () => {
  const readPage = (variantIds) => server.guest.get('/share/setup').query({ variantIds }).set('Accept-Language', 'en');

  it("shows the parts at today's prices with a link to the app", async () => {
    const deck = await createTestPart(server, 'deck');
    await setTestPrice(server, deck, 245_000);

    const { text } = await readPage(deck.id).expect(200);

    expect(text).toContain('Lodos Kilim Tahta');
    expect(text).toContain('₺2.450');
    expect(text).toContain(`href="rampa://builder?variantIds=${deck.id}"`);
  });

  it('escapes a product title', async () => {
    const deck = await createTestPart(server, 'deck', { title: '<b>Tahta</b>' });

    const { text } = await readPage(deck.id).expect(200);

    expect(text).not.toContain('<b>');
  });

  it('says when a part is no longer sold', async () => {
    const { deck, trucks } = await createTestBoardParts(server);
    await archiveTestProduct(server, trucks.productId);

    const { text } = await readPage(joinIds(deck, trucks)).expect(200);

    expect(text).toContain('no longer sold');
    expect(text).not.toContain('139 Truck');
  });

  it.each([
    ['an unknown id', randomUUID()],
    ['a truncated id', '3f2a'],
  ])('returns the not-found page for %s', async (_description, variantIds) => {
    await readPage(variantIds).expect(404).expect('Content-Type', /html/);
  });
});
