import { clickSettingRow, openSettings, setBillingMode } from '../../e2e/support/settings-steps';
import type { Scene } from '../scene';

const paywallScene: Scene = {
  name: 'paywall',
  async run(app, capture) {
    await openSettings(app);
    await setBillingMode(app, 'timeout');
    await clickSettingRow(app, 'premium.offlineDownloads');
    await capture('loading');
    await app.getControl('button', 'common.retry').waitFor();
    await capture('store-unreachable');

    await setBillingMode(app, 'fail');
    await app.getControl('button', 'common.retry').click();
    await app.page.getByText('€4.99').waitFor();
    await capture('price');
    await app.getControl('button', 'premium.buy').click();
    await capture('buying');
    await app.page.getByRole('alert').waitFor();
    await capture('purchase-failed');

    await setBillingMode(app, 'succeed');
    await app.getControl('button', 'premium.buy').click();
    await app.page.getByText(app.translate('settings.premium.active'), { exact: true }).waitFor();
    await capture('active-in-settings');
  },
};

export const scenes = [paywallScene];
