import { addReceiver } from '../../e2e/support/add-receiver';
import { clickSettingRow, openSettings, setBillingMode } from '../../e2e/support/settings-steps';
import type { Scene } from '../scene';

const settingsScene: Scene = {
  name: 'settings',
  receiver: { transcoding: 'in-process' },
  async run(app, capture) {
    await openSettings(app);
    await app.page.getByText(app.translate('settings.noReceiver')).scrollIntoViewIfNeeded();
    await capture('no-receiver');
    await app.getControl('tab', 'components.tabs.tv').click();
    await addReceiver(app);
    await openSettings(app);
    await app.getControl('heading', 'settings.quality.title').waitFor();
    await capture('top');

    await clickSettingRow(app, 'settings.playback.subtitleLanguage');
    await app.getControl('radio', 'languages.pl').click();
    await app.page.getByRole('button', { name: app.translate('languages.pl') }).waitFor();
    await clickSettingRow(app, 'settings.playback.subtitleLanguage');
    await capture('language-sheet');
    await app.getControl('radio', 'languages.en').click();
    await clickSettingRow(app, 'settings.quality.away');
    await capture('quality-sheet');
    await app.getControl('radio', 'player.quality.low').click();

    await clickSettingRow(app, 'settings.premium.restore');
    await app.page.getByText(app.translate('premium.outcomes.notFound')).waitFor();
    await app.page.getByText(/^Sidetuner \d/).scrollIntoViewIfNeeded();
    await capture('bottom');

    await clickSettingRow(app, 'settings.licences.title');
    await capture('licences');
    await app.page.getByRole('button', { name: /^libVLC/ }).click();
    await capture('licence-text');
  },
};

const diagnosticsScene: Scene = {
  name: 'diagnostics',
  async run(app, capture) {
    await openSettings(app);
    await clickSettingRow(app, 'settings.log.title');
    await capture('empty');
    await app.getControl('button', 'common.back').click();

    await setBillingMode(app, 'fail');
    await clickSettingRow(app, 'settings.premium.restore');
    await app.page.getByText(app.translate('premium.outcomes.restoreFailed')).waitFor();
    await clickSettingRow(app, 'settings.log.title');
    await capture('entries');
    // Desktop Chromium has no share sheet, so Share shows its failure toast.
    await app.getControl('button', 'settings.log.share').click();
    await capture('share-failed');
  },
};

/** Phones show sheets in landscape above the Player; Settings has the longest and the shortest. */
const landscapeSheetScene: Scene = {
  name: 'sheet',
  variantNames: ['landscape'],
  async run(app, capture) {
    await openSettings(app);
    await clickSettingRow(app, 'settings.playback.seekStep');
    await capture('short');
    await app.page.getByRole('radio', { checked: true }).click();
    await clickSettingRow(app, 'settings.playback.subtitleLanguage');
    await capture('long');
  },
};

export const scenes = [landscapeSheetScene, settingsScene, diagnosticsScene];
