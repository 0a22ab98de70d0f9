import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { test as baseTest, expect } from '@playwright/test';
import serveStaticFiles from 'serve-handler';
import { ShopServer } from './ShopServer.ts';

export const SHOPPER_EMAIL = 'shopper@rampa.test';
export const STAFF_EMAIL = 'staff@rampa.test';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../../dev/preview/dist', import.meta.url));
const PREVIEW_REWRITES = [{ source: '**', destination: '/index.html' }];

export const test = baseTest.extend({
  /** When set, the shop starts without demo data, with this email as its only staff user. */
  firstStaffEmail: [undefined, { option: true }],

  previewUrl: [
    async ({}, use) => {
      const server = createServer((request, response) =>
        serveStaticFiles(request, response, { public: PREVIEW_DIRECTORY, rewrites: PREVIEW_REWRITES }),
      );
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await use(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  /** A server of this test's own, with a copy of the demo shop. */
  shop: async ({ firstStaffEmail }, use) => {
    const shop = new ShopServer(`rampa_e2e_${randomBytes(4).toString('hex')}`);
    if (firstStaffEmail) await shop.createFirstStaff(firstStaffEmail);
    else await shop.copyData(process.env.E2E_TEMPLATE_NAME);
    await shop.start();
    await use(shop);
    await shop.stop();
    await shop.deleteData();
  },

  /** `openApp(path, { email, ...contextOptions })` opens the app on a new phone, signed in when `email` is given. */
  openApp: async ({ browser, shop, previewUrl }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (path = '/', { email, ...contextOptions } = {}) => {
      const localStorage = [{ name: 'preview.apiUrl', value: shop.url }];
      if (email) localStorage.push({ name: 'preview.token', value: await shop.getToken(email) });
      const storageState = { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
