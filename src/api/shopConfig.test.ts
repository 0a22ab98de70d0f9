import openApiDocument from '../../server/openapi.json';
import { BUNDLED_SHOP_RULES } from './shopConfig';

it("bundles the server's rule values", () => {
  expect([BUNDLED_SHOP_RULES]).toEqual(openApiDocument.components.schemas.ShopRules.examples);
});
