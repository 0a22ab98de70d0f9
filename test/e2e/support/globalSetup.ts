import { randomBytes } from 'node:crypto';
import { ShopServer } from './ShopServer.ts';

/** Seeds one template shop, which each test copies. Setting E2E_TEMPLATE_NAME keeps it for the next run. */
export default async function createTemplateShop() {
  const isKept = Boolean(process.env.E2E_TEMPLATE_NAME);
  process.env.E2E_TEMPLATE_NAME ??= `rampa_e2e_${randomBytes(4).toString('hex')}`;
  const template = new ShopServer(process.env.E2E_TEMPLATE_NAME);
  await template.start();
  await template.stop();
  return () => (isKept ? undefined : template.deleteData());
}
