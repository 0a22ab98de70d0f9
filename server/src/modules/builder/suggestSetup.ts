import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { loadSpotSummaries } from '../spots/spotSummaries.ts';
import { HARDWARE_PARTS, loadCandidates, SIZED_BOARD_PARTS } from './candidates.ts';
import { chooseBoard } from './chooseBoard.ts';
import { describeSetup } from './evaluateSetup.ts';
import { listProductsInStock } from './listOptions.ts';
import { getSpotTerrain } from './riderRules.ts';
import type { SuggestionQuery, SuggestionResponse } from './schemas.ts';

/** A spot's suggestion knows no rider; this size gives the deck that most teenagers and adults ride. */
const COMMON_SHOE_SIZE = 42;

export async function suggestSetup(
  dependencies: ServerDependencies,
  query: SuggestionQuery,
): Promise<SuggestionResponse> {
  const { database, clock, config } = dependencies;
  const sizedParts = await loadCandidates(database, SIZED_BOARD_PARTS, clock.now());
  const hardwareParts = await loadCandidates(database, HARDWARE_PARTS, clock.now());
  const { parts: bearings } = await listProductsInStock(dependencies, 'bearings');

  const choice = chooseBoard([...sizedParts, ...hardwareParts, ...bearings], query);
  if (!choice) return { suggestion: null };

  const { board, ...assessment } = choice;
  const setup = { ...describeSetup(board, hardwareParts, [], config.publicUrl), unavailableVariantIds: [] };
  return { suggestion: { ...assessment, terrain: query.terrain, setup } };
}

export async function suggestSetupForSpot(dependencies: ServerDependencies, spotId: string) {
  const [spot] = await loadSpotSummaries(dependencies.database, [spotId]);
  if (!spot) throw createNotFoundError('spot', spotId);
  return suggestSetup(dependencies, { shoeSize: COMMON_SHOE_SIZE, terrain: getSpotTerrain(spot) });
}
