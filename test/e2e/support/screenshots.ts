import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { createInstance } from 'i18next';
import { test as flowTest, expect } from './fixtures.ts';

// The app's package is CommonJS, so its named exports are not visible to `import`.
const { resources } = createRequire(import.meta.url)('../../../src/i18n/resources.ts');

const SAFE_AREA_INSETS_BY_WIDTH = { 390: { top: 54, bottom: 34 }, 360: { top: 24, bottom: 16 } };
// Scrolling a region by keyboard does not apply to a phone.
const INAPPLICABLE_AXE_RULES = ['scrollable-region-focusable'];

async function waitForImages(page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility() || image.loading === 'lazy'),
  );
  // expo-image fades a loaded image in.
  await page.waitForTimeout(400);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(INAPPLICABLE_AXE_RULES).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

// Icons keep their size, as on a phone. `maxFontSizeMultiplier` has no effect in a browser, so capped text grows too.
const createPageStyle = (textSizePercent) => `
  .preview-banner { display: none }
  html, input, textarea, button { text-size-adjust: ${textSizePercent}% !important }
  [style*='font-family: ionicons'] { text-size-adjust: 100% }
`;

export const test = flowTest.extend({
  /** The phone's text size setting. */
  textSizePercent: [100, { option: true }],

  /** Translates a key into the project's language. */
  t: async ({ locale }, use) =>
    use(await createInstance().init({ resources, lng: locale, interpolation: { escapeValue: false } })),

  /** As in the flows, with a phone's safe-area insets and text size, and without the preview's banners. */
  openApp: ({ openApp, viewport, textSizePercent }, use) =>
    use(async (path, options) => {
      const page = await openApp('about:blank', options);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS_BY_WIDTH[viewport.width] });
      await page.addInitScript((pageStyle) => {
        const styleSheet = new CSSStyleSheet();
        styleSheet.replaceSync(pageStyle);
        document.adoptedStyleSheets = [styleSheet];
      }, createPageStyle(textSizePercent));
      await page.addInitScript((fontScale) => {
        // A sandboxed frame, such as the bank page, has no storage.
        if (window === window.top) localStorage.setItem('preview.fontScale', fontScale);
      }, textSizePercent / 100);
      await page.goto(path ?? '/');
      return page;
    }),
});

/** Saves screenshots/<project>/<name>.png, and fails the test on a serious accessibility violation. */
export async function saveScreenshot(page, name) {
  await waitForImages(page);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
  expect.soft(await findSeriousViolations(page), `accessibility violations on ${name}`).toEqual([]);
}

export { expect };
