import { defineRoute } from '../../http/defineRoute.ts';
import { createPageSchema, pageQuery } from '../../http/pagination.ts';
import { countAudience, listCampaigns, sendCampaign } from './campaigns.ts';
import { audienceSchema, campaignSchema, newCampaignSchema } from './schemas.ts';

export const campaignRoutes = [
  defineRoute({
    method: 'post',
    path: '/staff/campaigns',
    summary: 'Send a campaign to the subscribers of a topic',
    access: 'staff',
    body: newCampaignSchema,
    response: campaignSchema,
    status: 201,
    handle: ({ body }, dependencies) => sendCampaign(dependencies, body),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/campaigns',
    summary: 'List the campaigns sent, newest first',
    access: 'staff',
    query: pageQuery,
    response: createPageSchema(campaignSchema),
    handle: ({ query, language }, dependencies) => listCampaigns(dependencies, language, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/campaigns/audience',
    summary: 'Count the subscribers of each topic',
    access: 'staff',
    response: audienceSchema,
    handle: (_input, dependencies) => countAudience(dependencies),
  }),
];
