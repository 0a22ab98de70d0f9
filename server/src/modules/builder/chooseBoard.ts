import { fitPart, selectHardware, type Board } from './board.ts';
import { findLowest, SLOT_CATEGORIES, type CatalogPart } from './parts.ts';
import { getDeckWidthRangeMils, getDistanceFromRange, WHEEL_PROFILES } from './riderRules.ts';
import type { Part, Slot, SuggestionQuery, Terrain } from './schemas.ts';

/** Some slots of a board, their price, and their distance from what the rider needs (0 is ideal). */
interface Assembly {
  board: Board;
  priceKurus: number;
  distance: number;
}

const sumPrices = (parts: Part[]) => parts.reduce((sum, part) => sum + part.priceKurus, 0);

const filterBySlot = (candidates: CatalogPart[], slot: Slot) =>
  candidates.filter((part) => part.category === SLOT_CATEGORIES[slot]);

function findCheapestFit(candidates: CatalogPart[], slot: Slot, deck: Part): Part | undefined {
  const parts = filterBySlot(candidates, slot).filter((part) => fitPart({ deck }, slot, part).fit.level === 'fits');
  return findLowest(parts, (part) => [part.priceKurus]);
}

/** The budget never changes the deck's width: a board of the wrong size is no saving. */
function chooseDeckAssembly(candidates: CatalogPart[], shoeSize: number): Assembly | undefined {
  const assemblies = filterBySlot(candidates, 'deck').flatMap((deck) => {
    const trucks = findCheapestFit(candidates, 'trucks', deck);
    const grip = findCheapestFit(candidates, 'grip', deck);
    const bearings = findCheapestFit(candidates, 'bearings', deck);
    if (!trucks || !grip || !bearings) return [];
    return {
      board: { deck, trucks, grip, bearings },
      priceKurus: sumPrices([deck, trucks, grip, bearings]),
      distance: getDistanceFromRange(deck.dimensions.deckWidthMils ?? 0, getDeckWidthRangeMils(shoeSize)),
    };
  });
  return findLowest(assemblies, ({ distance, priceKurus }) => [distance, priceKurus]);
}

/** Completes `base` with each set of wheels whose risers and bolts are in stock. */
function listCompleteAssemblies(candidates: CatalogPart[], base: Assembly, terrain: Terrain): Assembly[] {
  const { diameterMm, hardnessA } = WHEEL_PROFILES[terrain];
  const hardwareParts = candidates.filter((part) => part.category === 'other');

  return filterBySlot(candidates, 'wheels').flatMap((wheels) => {
    const board = { ...base.board, wheels };
    const hardware = selectHardware(board, hardwareParts).map((item) => item.part);
    if (!hardware.every((part) => part !== null)) return [];
    return {
      board,
      priceKurus: base.priceKurus + sumPrices([wheels, ...hardware]),
      distance:
        getDistanceFromRange(wheels.dimensions.wheelDiameterMm ?? 0, diameterMm) +
        getDistanceFromRange(wheels.dimensions.wheelHardnessA ?? 0, hardnessA),
    };
  });
}

/**
 * Chooses the best-suited complete board within the budget, and the cheapest of equally suited ones. When none is
 * within the budget, chooses the cheapest. Every candidate must be in stock.
 */
export function chooseBoard(candidates: CatalogPart[], { shoeSize, terrain, budgetKurus = Infinity }: SuggestionQuery) {
  const base = chooseDeckAssembly(candidates, shoeSize);
  if (!base) return null;

  const getOverBudgetKurus = (assembly: Assembly) => Math.max(assembly.priceKurus - budgetKurus, 0);
  const best = findLowest(listCompleteAssemblies(candidates, base, terrain), (assembly) => [
    getOverBudgetKurus(assembly),
    assembly.distance,
    assembly.priceKurus,
  ]);
  if (!best) return null;

  return {
    board: best.board,
    isDeckIdeal: base.distance === 0,
    areWheelsIdeal: best.distance === 0,
    overBudgetKurus: getOverBudgetKurus(best),
  };
}
