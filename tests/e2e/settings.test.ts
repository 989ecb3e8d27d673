import assert from 'node:assert/strict';

import { testFlow } from './support/flow';
import { clickSettingRow, openSettings, setBillingMode } from './support/settings-steps';

function getHeadingColor(app) {
  return app
    .getControl('heading', 'components.tabs.settings')
    .evaluate((heading) => getComputedStyle(heading).color);
}

testFlow('keeps the appearance and the seek step across a restart', {}, async (app) => {
  await app.open('/settings');
  await clickSettingRow(app, 'settings.display.appearance');
  await app.getControl('radio', 'settings.display.light').click();
  await clickSettingRow(app, 'settings.playback.seekStep');
  await app.page.getByRole('radio', { name: '60 s' }).click();
  await app.page.getByRole('button', { name: 'Seek step, 60 s' }).waitFor();

  await app.open('/settings');

  await app.page.getByRole('button', { name: 'Seek step, 60 s' }).waitFor();
  assert.equal(await getHeadingColor(app), 'rgb(26, 23, 20)');
});

testFlow('keeps a purchase when the store is unreachable after a restart', {}, async (app) => {
  await app.open();
  await openSettings(app);
  await clickSettingRow(app, 'premium.offlineDownloads');
  await app.getControl('button', 'premium.buy').click();
  await app.page.getByText('Active', { exact: true }).waitFor();
  await setBillingMode(app, 'timeout');

  await app.open('/settings');

  await app.page.getByText(/^Last checked: /).waitFor();
  assert.ok(await app.page.getByText('Active', { exact: true }).isVisible());
});
