import { clickSettingRow, openSettings, setBillingMode } from '../../e2e/support/settings-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import type { Scene } from '../scene';

/** Keeps the store's `methodName` pending until the returned function is called. */
async function holdBillingMethod(
  { page }: PreviewApp,
  methodName: 'getProduct' | 'purchase',
): Promise<() => Promise<void>> {
  await page.evaluate(`{
    const method = previewFakes.billing.${methodName};
    const release = new Promise((resolve) => (window.releaseBillingMethod = resolve));
    previewFakes.billing.${methodName} = () => release.then(method);
  }`);
  return () => page.evaluate('releaseBillingMethod()');
}

const paywallScene: Scene = {
  name: 'paywall',
  async run(app, capture) {
    await openSettings(app);
    await setBillingMode(app, 'timeout');
    const releaseProduct = await holdBillingMethod(app, 'getProduct');
    await clickSettingRow(app, 'premium.offlineDownloads');
    await capture('loading');
    await releaseProduct();
    await app.getControl('button', 'common.retry').waitFor();
    await capture('store-unreachable');

    await setBillingMode(app, 'fail');
    await app.getControl('button', 'common.retry').click();
    await app.page.getByText('€4.99').waitFor();
    await capture('price');
    const releasePurchase = await holdBillingMethod(app, 'purchase');
    await app.getControl('button', 'premium.buy').click();
    await capture('buying');
    await releasePurchase();
    await app.page.getByRole('alert').waitFor();
    await capture('purchase-failed');

    await setBillingMode(app, 'succeed');
    await app.getControl('button', 'premium.restore').last().click();
    await app.page.getByText(app.translate('premium.outcomes.notFound')).waitFor();
    await capture('no-purchase');

    await app.getControl('button', 'premium.buy').click();
    const activeLabel = app.page.getByText(app.translate('settings.premium.active'), {
      exact: true,
    });
    await activeLabel.waitFor();
    await capture('active-in-settings', activeLabel);

    await setBillingMode(app, 'timeout');
    await app.open('/settings');
    const checkedText = app.translate('settings.premium.checkedAt', { time: '' });
    await app.page.getByText(checkedText).waitFor();
    await capture('cached-in-settings', activeLabel);
  },
};

export const scenes = [paywallScene];
