import { pressButton } from '../support/actions.ts';
import { expect, saveScreenshot, test } from '../support/screenshots.ts';

test('the builder, step by step', async ({ openApp, t }) => {
  const page = await openApp('/builder');
  const choosePart = async (name) => {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await page.waitForLoadState('networkidle');
  };

  await expect(page.getByRole('radio').first()).toBeVisible();
  await saveScreenshot(page, 'builder-1-empty');
  await choosePart(/Nazar Tahta/);
  await saveScreenshot(page, 'builder-2-deck');
  await pressButton(page, t('builder.next.trucks'));
  await choosePart(/149 Truck/);
  await saveScreenshot(page, 'builder-3-trucks');
  await pressButton(page, t('builder.next.wheels'));
  await choosePart(/Sahil Teker/);
  await saveScreenshot(page, 'builder-4-wheels');
  await pressButton(page, t('builder.next.bearings'));
  await choosePart(/ABEC 5/);
  await pressButton(page, t('builder.next.grip'));
  await pressButton(page, t('builder.skip'));
  await saveScreenshot(page, 'builder-5-review');
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'builder-6-hardware');

  await pressButton(page, t('builder.addToCart'));
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('builder.parts.grip') }).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('radio').first().click();
  await expect(page.getByText(t('builder.offlineBody'))).toBeVisible();
  await saveScreenshot(page, 'builder-7-offline');
  await page.context().setOffline(false);
  await pressButton(page, t('builder.next.review'));
  await pressButton(page, t('builder.addToCart'));
  await saveScreenshot(page, 'builder-8-duplicates');
});

test('help me choose, and the shared page', async ({ openApp, shop, t }) => {
  const page = await openApp('/help-me-choose');

  await page.getByRole('radio', { name: '36' }).click();
  await saveScreenshot(page, 'builder-help-1-questions');
  await page.getByLabel(t('builder.budgetLabel')).fill('2.500');
  await saveScreenshot(page, 'builder-help-2-budget');
  await pressButton(page, t('builder.suggest'));
  await expect(page.getByText(t('builder.reasonsTitle'))).toBeVisible();
  await saveScreenshot(page, 'builder-help-3-over-budget');
  await pressButton(page, t('builder.changeAnswers'));
  await page.getByLabel(t('builder.budgetLabel')).fill('6.000');
  await pressButton(page, t('builder.suggest'));
  await page.getByRole('button', { name: t('builder.changeAnswers') }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'builder-help-4-reasons');

  await page.goto('/builder?variantIds=00000000-0000-4000-8000-000000000000');
  await expect(page.getByText(t('builder.linkExpiredTitle'))).toBeVisible();
  await saveScreenshot(page, 'builder-help-5-expired-link');

  const { suggestion } = await shop.sendRequest('GET', '/builder/suggestion?shoeSize=42&terrain=rough');
  await page.goto(suggestion.setup.shareUrl);
  await saveScreenshot(page, 'builder-help-6-shared-page');
});

test('the preview of parts without an underside layer', async ({ openApp, shop, t }) => {
  const { suggestion } = await shop.sendRequest('GET', '/builder/suggestion?shoeSize=42&terrain=street');
  const { setup } = suggestion;
  const page = await openApp('/help-me-choose');

  for (const slot of ['wheels', 'deck']) {
    const parts = setup.parts.map((part) => (part.slot === slot ? { ...part, undersideImage: null, stock: 0 } : part));
    await page.route('**/builder/setup?*', (route) => route.fulfill({ json: { ...setup, parts } }));
    await page.goto(`/builder${new URL(setup.shareUrl).search}`);
    await expect(page.getByText(t('builder.reviewTitle'), { exact: true })).toBeVisible();
    await saveScreenshot(page, `builder-photo-${slot}`);
  }
});
