import type { NetworkType } from '@/services/network';

import { createRecording } from '../../../dev/receiver/recordings/recording';
import { addReceiver } from '../../e2e/support/add-receiver';
import { getDownloadButton, openTab, requestDownload } from '../../e2e/support/download-steps';
import { getCard } from '../../e2e/support/player-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import type { Scene } from '../scene';

const FINISHED = 'Night of the Lynx';
const FAILED = 'Alpine Cup: Downhill';
const PAUSED = 'Street Pantry';
const RUNNING = 'The Salt Road';
const WAITING = 'The Harbour Inspector';
const LONG_TITLE = 'Donaudampfschifffahrt: A Winter on the River from Passau to the Sea';
const GROWTH_INTERVAL_MS = 100;

async function setNetworkType(app: PreviewApp, networkType: NetworkType): Promise<void> {
  await app.page.evaluate(`previewFakes.network.setNetworkType("${networkType}")`);
}

async function setFreeSpace(app: PreviewApp, freeBytes: number): Promise<void> {
  await app.page.evaluate(`navigator.storage.estimate = async () => ({ quota: ${freeBytes} }); 0`);
}

async function addDownloads(app: PreviewApp, titles: string[]): Promise<void> {
  await openTab(app, 'movies');
  for (const title of titles) {
    await requestDownload(app, title);
  }
  await openTab(app, 'downloads');
}

async function waitForToastToHide(app: PreviewApp): Promise<void> {
  await app.page.getByText(app.translate('downloads.added')).waitFor({ state: 'hidden' });
}

async function deleteReceiver(app: PreviewApp): Promise<void> {
  await app.open('/receivers');
  const name = app.translate('receiverEditor.namePlaceholder');
  await app.getControl('button', 'receivers.menuLabel', { name }).click();
  await app.getControl('button', 'common.delete').last().click();
  await app.page.getByText(app.translate('receivers.deleteTitle', { name })).waitFor();
  await app.getControl('button', 'common.delete').last().click();
  await app.getControl('heading', 'receivers.addYourReceiver').waitFor();
}

const requestScene: Scene = {
  name: 'downloads-request',
  receiver: { hasFullSizeRecordings: true },
  async run(app, capture) {
    await openTab(app, 'downloads');
    await app.getControl('heading', 'downloads.emptyTitle').waitFor();
    await capture('empty');

    await app.getControl('tab', 'components.tabs.tv').click();
    await addReceiver(app);
    await openTab(app, 'movies');
    await setFreeSpace(app, 2e9);
    await requestDownload(app, RUNNING);
    await app.page.getByText('€4.99').waitFor();
    await capture('paywall');

    await app.getControl('button', 'premium.buy').click();
    await app.getControl('button', 'common.ok').waitFor();
    await capture('not-enough-storage');

    await app.getControl('button', 'common.ok').click();
    await setFreeSpace(app, 41e9);
    await setNetworkType(app, 'cellular');
    await requestDownload(app, RUNNING);
    await app.page.getByText(app.translate('downloads.startsOnWifi')).waitFor();
    await capture('starts-on-wifi');
  },
};

const listScene: Scene = {
  name: 'downloads-list',
  async run(app, capture) {
    const { receiver } = app;
    await addReceiver(app);
    await app.page.evaluate('previewFakes.billing.setPurchased(true)');
    await setFreeSpace(app, 41e6);
    await addDownloads(app, [FINISHED]);
    await getDownloadButton(app, 'menu', FINISHED).waitFor();
    receiver.deleteFile(receiver.getRecording(FAILED).path);
    receiver.injectFault('file', { kind: 'stall', afterBytes: 1_600_000 });
    await addDownloads(app, [FAILED, PAUSED, RUNNING, WAITING]);
    await getCard(app, PAUSED)
      .getByText(/^1[.,]6 /)
      .waitFor();
    receiver.clearFaults();
    receiver.injectFault('file', { kind: 'trickle', bytesPerSecond: 100_000 });
    await getDownloadButton(app, 'pause', PAUSED).click();
    await getCard(app, RUNNING)
      .getByText(/ [1-9]\d ?%$/)
      .waitFor();
    await waitForToastToHide(app);
    await capture('states');

    await openTab(app, 'movies');
    await capture('marks-in-movies');
    await openTab(app, 'downloads');
    await getCard(app, FAILED).click();
    await capture('failure-menu');
    await app.getControl('button', 'downloads.actions.delete').click();
    await capture('delete-confirmation');
    await app.getControl('button', 'common.delete').click();

    await setNetworkType(app, 'cellular');
    await capture('waiting-for-wifi');
    const { path } = receiver.getRecording(RUNNING);
    const content = receiver.readFile(path);
    // A file that keeps growing holds the state, which otherwise lasts a second.
    let addedBytes = 0;
    const growth = setInterval(() => {
      receiver.writeFile(path, Buffer.concat([content, Buffer.alloc(++addedBytes)]));
    }, GROWTH_INTERVAL_MS).unref();
    await setNetworkType(app, 'wifi');
    await app.page.getByText(app.translate('downloads.waitReasons.sourceChanged')).waitFor();
    await capture('recording-changed');
    clearInterval(growth);
    await setNetworkType(app, 'cellular');
    receiver.startRecording('Terra Wild HD', path);
    await setNetworkType(app, 'wifi');
    await app.page.getByText(app.translate('downloads.waitReasons.stillRecording')).waitFor();
    await capture('waiting-for-recording');
    await receiver.stop();
    await setNetworkType(app, 'wifi');
    await app.page.getByText(app.translate('downloads.waitReasons.unreachable')).first().waitFor();
    await capture('waiting-for-receiver');

    await deleteReceiver(app);
    await app.open('/downloads');
    await getDownloadButton(app, 'menu', FINISHED).waitFor();
    await capture('receiver-removed');
  },
};

const longTitleScene: Scene = {
  name: 'downloads-long-title',
  receiver: { recordings: [createRecording({ path: `/media/hdd/movie/${LONG_TITLE}.ts` })] },
  async run(app, capture) {
    await addReceiver(app);
    await openTab(app, 'movies');
    await requestDownload(app, LONG_TITLE);
    await app.page.getByText('€4.99').waitFor();
    await capture('paywall');

    await app.getControl('button', 'premium.buy').click();
    await openTab(app, 'downloads');
    await getDownloadButton(app, 'menu', LONG_TITLE).click();
    await waitForToastToHide(app);
    await capture('menu');
  },
};

/** Holds the listing of the downloads directory until `failListing()` rejects it. */
const HOLD_LISTING_SCRIPT = `
  const listing = new Promise((_resolve, reject) => (window.failListing = reject));
  FileSystemDirectoryHandle.prototype.keys = async function* () { await listing; };
`;

const loadScene: Scene = {
  name: 'downloads-load',
  async run(app, capture) {
    await app.page.addInitScript(HOLD_LISTING_SCRIPT);
    await app.open('/downloads');
    await app.getControl('progressbar', 'components.loading').waitFor();
    await capture('pending');

    await app.page.evaluate('failListing(new Error("EIO"))');
    await app.getControl('heading', 'downloads.loadFailed').waitFor();
    await capture('failed');
  },
};

export const scenes = [loadScene, requestScene, listScene, longTitleScene];
