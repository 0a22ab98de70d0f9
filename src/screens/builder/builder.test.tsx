import { fireEvent, screen } from '@testing-library/react-native';
import { pressByRole } from '../../../test/actions';
import { buildCartLine } from '../../../test/builders/carts';
import {
  buildBoardPart,
  buildBolts,
  buildSetup,
  buildSuggestion,
  buildTrucksPart,
} from '../../../test/builders/setups';
import { advanceTimers, api, renderScreen } from '../../../test/renderScreen';
import { isSwitchOn, setSwitch } from '../../../test/switches';
import { selectPart, useBuilderDraftStore } from '../../stores/builderDraft';
import { useCartStore } from '../../stores/cart';

const DECK = buildBoardPart();
const WIDE_DECK = buildBoardPart({ variantId: 'deck-850', label: '8.5"', priceKurus: 255_000 });
const TRUCKS = buildTrucksPart({ fit: { level: 'mismatch', reason: 'axle_too_wide' } });
const SOLD_OUT_DECK = buildBoardPart({ variantId: 'deck-775', stock: 0 });
const LINK = { variantIds: 'deck-800,trucks-800' };

const OPTIONS = {
  deck: [{ id: 'deck', bestVariant: DECK, variants: [DECK, WIDE_DECK] }],
  trucks: [{ id: 'trucks', bestVariant: TRUCKS, variants: [TRUCKS] }],
};

beforeEach(() => {
  api.onGet('/builder/options').reply(({ params }) => [200, { items: OPTIONS[params.slot] ?? [], nextCursor: null }]);
  api.onGet('/builder/setup').reply(({ params }) => {
    const parts = [DECK, WIDE_DECK, SOLD_OUT_DECK, TRUCKS].filter((part) => params.variantIds.includes(part.variantId));
    const hardware = parts.includes(TRUCKS) ? [buildBolts({ isIncluded: params.omittedHardware !== 'bolts' })] : [];
    return [200, buildSetup({ parts, hardware })];
  });
});

const getCartVariantIds = () => useCartStore.getState().lines.map((line) => line.variantId);

describe('Builder', () => {
  it('shows the total and points of the chosen size', async () => {
    const { actor } = await renderScreen('Builder');

    await pressByRole(actor, /Kilim Tahta/, 'radio');
    await pressByRole(actor, '8.5"', 'radio');

    expect(await screen.findByText('+255 points')).toBeOnTheScreen();
  });

  it('explains a poor fit and still lets the user continue with it', async () => {
    const { actor } = await renderScreen('Builder', { params: { variantIds: 'deck-800' } });

    await pressByRole(actor, /139 Truck/, 'radio');

    expect(screen.getByText(/too wide for the deck/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next: wheels' })).toBeEnabled();
  });

  it('says why an option fits poorly before it is selected', async () => {
    await renderScreen('Builder', { params: { variantIds: 'deck-800' } });

    expect(await screen.findByRole('radio', { name: /139 Truck/ })).toHaveTextContent(/Too wide/);
  });

  it('names the added bolts beside the running total', async () => {
    const { actor } = await renderScreen('Builder', { params: { variantIds: 'deck-800' } });

    await pressByRole(actor, /139 Truck/, 'radio');

    expect(await screen.findByText('Added for you: Bolts ₺90')).toBeOnTheScreen();
  });

  it('adds the parts and the bolts to the cart with one press', async () => {
    const { actor } = await renderScreen('Builder', { params: LINK });

    await pressByRole(actor, 'Add to cart');

    expect(getCartVariantIds()).toEqual(['deck-800', 'trucks-800', 'bolts-100']);
  });

  it('does not add a board again that is already in the cart', async () => {
    const { actor } = await renderScreen('Builder', { params: LINK });
    await pressByRole(actor, 'Add to cart');
    await pressByRole(actor, 'Back');

    await pressByRole(actor, 'View cart');

    expect(useCartStore.getState().lines.map((line) => line.qty)).toEqual([1, 1, 1]);
  });

  it('adds only the parts that are not in the cart yet', async () => {
    useCartStore.setState({ lines: [buildCartLine({ variantId: 'trucks-800' })] });
    const { actor } = await renderScreen('Builder', { params: LINK });

    await pressByRole(actor, 'Add to cart');
    await pressByRole(actor, 'Add the others');

    expect(useCartStore.getState().lines.map((line) => line.qty)).toEqual([1, 1, 1]);
  });

  it('keeps the options on screen when the connection drops', async () => {
    const { actor } = await renderScreen('Builder');
    api.onGet('/builder/setup').networkError();

    await pressByRole(actor, /Kilim Tahta/, 'radio');

    expect(screen.getByRole('radio', { name: /Kilim Tahta/ })).toBeChecked();
  });

  it('offers a retry in place of options that cannot be loaded', async () => {
    const { actor } = await renderScreen('Builder');
    api.onGet('/builder/options').networkError();

    await pressByRole(actor, 'Wheels', 'tab');

    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
  });

  it('cannot add a set-up whose last change was not priced', async () => {
    const { actor } = await renderScreen('Builder', { params: LINK });
    await advanceTimers();
    api.onGet('/builder/setup').networkError();

    await pressByRole(actor, 'Remove: Trucks');

    expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  });

  it('leaves removed bolts out of the cart', async () => {
    const { actor } = await renderScreen('Builder', { params: LINK });

    await screen.findByLabelText(/Bolts/);
    await setSwitch(/Bolts/, false);
    await pressByRole(actor, 'Add to cart');

    expect(getCartVariantIds()).toEqual(['deck-800', 'trucks-800']);
  });

  it('leaves a sold-out part out of the cart', async () => {
    const { actor } = await renderScreen('Builder', { params: { variantIds: 'deck-775,trucks-800' } });

    await pressByRole(actor, 'Add to cart');

    expect(getCartVariantIds()).toEqual(['trucks-800', 'bolts-100']);
  });

  it("keeps a link's omitted hardware omitted", async () => {
    await renderScreen('Builder', { params: { ...LINK, omittedHardware: 'bolts' } });

    await screen.findByLabelText(/Bolts/);

    expect(isSwitchOn(/Bolts/)).toBe(false);
  });

  it('keeps the draft when the user declines to open a link', async () => {
    selectPart('deck', 'deck-850');
    const { actor } = await renderScreen('Builder', { params: LINK });

    await pressByRole(actor, 'Keep mine');

    expect(useBuilderDraftStore.getState().selection).toEqual({ deck: 'deck-850' });
  });

  it('says so when no part of a link is sold any more', async () => {
    await renderScreen('Builder', { params: { variantIds: 'archived' } });

    expect(screen.getByRole('heading', { name: 'These parts are no longer sold' })).toBeOnTheScreen();
  });

  it('shares the link of the set-up', async () => {
    const { actor, services } = await renderScreen('Builder', { params: LINK });

    await pressByRole(actor, 'Share this set-up');

    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(buildSetup().shareUrl));
  });

  it('offers a retry when the set-up cannot be loaded', async () => {
    api.onGet('/builder/setup').networkError();

    await renderScreen('Builder');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('Help me choose', () => {
  async function submitAnswers(suggestion) {
    api.onGet('/builder/suggestion').reply(200, { suggestion });
    const { actor } = await renderScreen('HelpMeChoose');
    await pressByRole(actor, '36', 'radio');
    await pressByRole(actor, /Skatepark/, 'radio');
    fireEvent.changeText(screen.getByLabelText('At most'), '3.500');
    await pressByRole(actor, 'Show my board');
    return actor;
  }

  it('sends the three answers', async () => {
    await submitAnswers(buildSuggestion());

    const request = api.history.get.find(({ url }) => url === '/builder/suggestion');
    expect(request.params).toEqual({ shoeSize: 36, terrain: 'park', budgetKurus: 350_000 });
  });

  it('says by how much the closest set-up exceeds the budget', async () => {
    await submitAnswers(buildSuggestion({ overBudgetKurus: 24_000 }));

    expect(await screen.findByText('This is the closest: ₺240 over your budget.')).toBeOnTheScreen();
  });

  it('says that the parts come unassembled, and offers ready-made boards', async () => {
    await submitAnswers(buildSuggestion());

    expect(await screen.findByRole('button', { name: /See ready-made boards/ })).toHaveTextContent(/come separately/);
  });

  it('says when the deck is only the nearest width', async () => {
    await submitAnswers(buildSuggestion({ isDeckIdeal: false }));

    expect(await screen.findByText(/shoe size 36 is out of stock/)).toBeOnTheScreen();
  });

  it('says when the stock holds no complete set-up', async () => {
    await submitAnswers(null);

    expect(await screen.findByRole('heading', { name: 'Some parts are out of stock' })).toBeOnTheScreen();
  });

  it('keeps the answers after going back from the suggestion', async () => {
    const actor = await submitAnswers(buildSuggestion());

    await pressByRole(actor, 'Back');

    expect(screen.getByLabelText('At most')).toHaveDisplayValue('3.500');
  });

  it('asks for a missing shoe size', async () => {
    const { actor } = await renderScreen('HelpMeChoose');

    await pressByRole(actor, 'Show my board');

    expect(screen.getByRole('alert', { name: 'Choose a shoe size.' })).toBeOnTheScreen();
  });
});
