import type { QueryExecutor } from '../../db/database.ts';
import { definePreparedStatement } from '../../db/preparedStatements.ts';
import { DEFAULT_CARRIERS } from './carriers.ts';
import type { ShopSettings } from './schemas.ts';
import { shopSettings } from './tables.ts';

const selectSettings = definePreparedStatement((database) =>
  database.select().from(shopSettings).prepare('select_shop_settings'),
);

/** `carriers` includes inactive ones, because shipped orders still refer to them. */
export async function loadShopSettings(executor: QueryExecutor): Promise<ShopSettings> {
  const [row] = await selectSettings(executor).execute();
  const allCarriers = [...DEFAULT_CARRIERS, ...Object.values(row?.customCarriers ?? {})];
  const carriersById = new Map(allCarriers.map((carrier) => [carrier.id, carrier]));
  return {
    seller: row?.seller ?? null,
    bankAccount: row?.bankAccount ?? null,
    carriers: [...carriersById.values()],
    returnCarrier: carriersById.get(row?.returnCarrierId ?? '') ?? null,
  };
}
