import { inArray } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { variants } from '../catalog/tables.ts';
import { calculateEarnedPoints } from '../points/pointsRules.ts';
import { assembleBoard, fitPart, selectHardware, type Board } from './board.ts';
import { HARDWARE_PARTS, loadCandidates } from './candidates.ts';
import { loadParts } from './parts.ts';
import { SLOTS, type HardwareKind, type Part, type Setup, type SetupQuery } from './schemas.ts';

/** The query string of both the public page and the deep link. It holds catalog ids only. */
export function formatSetupQuery({ variantIds, omittedHardware }: SetupQuery): string {
  const omittedParameter = omittedHardware.length > 0 ? `&omittedHardware=${omittedHardware.join(',')}` : '';
  return `variantIds=${variantIds.join(',')}${omittedParameter}`;
}

export function describeSetup(
  board: Board,
  hardwareParts: Part[],
  omittedHardware: HardwareKind[],
  publicUrl: string,
): Omit<Setup, 'unavailableVariantIds'> {
  const parts = SLOTS.flatMap((slot) => (board[slot] ? fitPart(board, slot, board[slot]) : []));
  const hardware = selectHardware(board, hardwareParts).map((item) => ({
    ...item,
    isIncluded: item.part !== null && !omittedHardware.includes(item.kind),
  }));
  const includedHardware = hardware.flatMap((item) => (item.isIncluded && item.part ? item.part : []));
  const cartParts = [...parts, ...includedHardware].filter((part) => part.stock > 0);
  const totalKurus = cartParts.reduce((sum, part) => sum + part.priceKurus, 0);
  const variantIds = parts.map((part) => part.variantId);

  return {
    parts,
    hardware,
    cartVariantIds: cartParts.map((part) => part.variantId),
    totalKurus,
    earnedPoints: calculateEarnedPoints(totalKurus),
    shareUrl: `${publicUrl}/share/setup?${formatSetupQuery({ variantIds, omittedHardware })}`,
  };
}

export async function evaluateSetup(
  { database, clock, config }: ServerDependencies,
  { variantIds, omittedHardware }: SetupQuery,
): Promise<Setup> {
  const now = clock.now();
  const parts = await loadParts(database, inArray(variants.id, variantIds), now);
  const hardwareParts = await loadCandidates(database, HARDWARE_PARTS, now);
  return {
    ...describeSetup(assembleBoard(variantIds, parts), hardwareParts, omittedHardware, config.publicUrl),
    unavailableVariantIds: variantIds.filter((id) => !parts.some((part) => part.variantId === id)),
  };
}
