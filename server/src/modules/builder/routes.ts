import { z } from 'zod';
import { defineRawRoute, defineRoute } from '../../http/defineRoute.ts';
import { idParams } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createNotFoundPage } from '../pages/notFoundPage.ts';
import { sendPage } from '../pages/sendPage.ts';
import { evaluateSetup } from './evaluateSetup.ts';
import { listOptions } from './listOptions.ts';
import {
  builderOptionSchema,
  optionsQuery,
  setupQuery,
  setupSchema,
  suggestionQuery,
  suggestionResponseSchema,
} from './schemas.ts';
import { createSetupPage } from './setupPage.ts';
import { suggestSetup, suggestSetupForSpot } from './suggestSetup.ts';

export const builderRoutes = [
  defineRoute({
    method: 'get',
    path: '/builder/options',
    summary: "List a slot's products in stock, with their fit to the chosen variants",
    access: 'public',
    query: optionsQuery,
    response: createPageSchema(builderOptionSchema),
    handle: ({ query }, dependencies) => listOptions(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/builder/setup',
    summary: 'Evaluate the chosen variants: fit, bolts and risers, total and points',
    access: 'public',
    query: setupQuery,
    response: setupSchema,
    handle: ({ query }, dependencies) => evaluateSetup(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/builder/suggestion',
    summary: 'Suggest a complete, compatible set-up in stock for a shoe size, terrain and budget',
    access: 'public',
    query: suggestionQuery,
    response: suggestionResponseSchema,
    handle: ({ query }, dependencies) => suggestSetup(dependencies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/spots/{id}/suggestion',
    summary: "Suggest a set-up for an approved spot's type and surface",
    access: 'public',
    params: idParams,
    response: suggestionResponseSchema,
    handle: ({ params }, dependencies) => suggestSetupForSpot(dependencies, params.id),
  }),
  defineRawRoute({
    method: 'get',
    path: '/share/setup',
    summary: "Show a shared set-up's public page at current prices",
    access: 'public',
    // Any text passes, so that a truncated link gets the not-found page instead of a JSON error.
    query: z.object({ variantIds: z.string().optional(), omittedHardware: z.string().optional() }),
    contentType: 'text/html',
    async handle({ query, language, response }, dependencies) {
      const validQuery = setupQuery.safeParse(query).data;
      const page = validQuery ? await createSetupPage(dependencies, validQuery, language) : null;
      sendPage(response, page ?? createNotFoundPage(language));
    },
  }),
];
