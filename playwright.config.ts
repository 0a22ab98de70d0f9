import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shell comes first, because it takes a third less CPU time than the full browser.
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const executablePath =
  process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

const createScreenshotProject = (name, use) => ({
  name,
  testDir: 'test/e2e/screenshots',
  use: { deviceScaleFactor: 2, ...use },
});

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath, args: ['--disable-background-networking', '--disable-component-update'] },
    viewport: LARGE_PHONE,
    isMobile: true,
    hasTouch: true,
    locale: 'en',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e/flows' },
    { name: 'benchmark', testDir: 'test/e2e/benchmark', workers: 1 },
    createScreenshotProject('tr-390', { locale: 'tr', viewport: LARGE_PHONE }),
    createScreenshotProject('en-360', { locale: 'en', viewport: SMALL_PHONE }),
    createScreenshotProject('en-390', { locale: 'en', viewport: LARGE_PHONE }),
    createScreenshotProject('tr-360', { locale: 'tr', viewport: SMALL_PHONE }),
    createScreenshotProject('tr-360-large-text', { locale: 'tr', viewport: SMALL_PHONE, textSizePercent: 130 }),
  ],
});
