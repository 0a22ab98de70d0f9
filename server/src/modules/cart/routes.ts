import { defineRoute } from '../../http/defineRoute.ts';
import { quoteCart } from './quoteCart.ts';
import { quoteRequestSchema, quoteSchema } from './schemas.ts';

export const cartRoutes = [
  defineRoute({
    method: 'post',
    path: '/cart/quote',
    summary: 'Price a cart at the current prices and stock',
    access: 'optional',
    body: quoteRequestSchema,
    response: quoteSchema,
    handle: ({ user, body }, dependencies) => quoteCart(dependencies, user?.id, body),
  }),
];
