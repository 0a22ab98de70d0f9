import type { ServerDependencies } from '../../dependencies.ts';
import { SHOP_RULES } from '../../lib/shopRules.ts';
import { loadShopSettings } from './loadShopSettings.ts';
import type { ShopConfig, ShopSettings } from './schemas.ts';

export function listPaymentMethods(
  { paymentProvider }: ServerDependencies,
  { bankAccount }: ShopSettings,
): ShopConfig['paymentMethods'] {
  const isOffered = { card: paymentProvider !== null, transfer: bankAccount !== null, cod: true };
  return (['card', 'transfer', 'cod'] as const).filter((method) => isOffered[method]);
}

export async function loadShopConfig(dependencies: ServerDependencies): Promise<ShopConfig> {
  const settings = await loadShopSettings(dependencies.database);
  return {
    seller: settings.seller,
    returnCarrierName: settings.returnCarrier?.name ?? null,
    signInMethods: dependencies.smsSender ? ['email', 'phone'] : ['email'],
    paymentMethods: listPaymentMethods(dependencies, settings),
    rules: SHOP_RULES,
  };
}
