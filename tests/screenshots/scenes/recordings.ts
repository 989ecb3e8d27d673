import { addReceiver } from '../../e2e/support/add-receiver';
import { playFromList, revealControls } from '../../e2e/support/player-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import type { Scene } from '../scene';

async function openMovies(app: PreviewApp): Promise<void> {
  await app.getControl('tab', 'components.tabs.movies').click();
}

async function watchForTwoMinutes(app: PreviewApp, title: string): Promise<void> {
  await playFromList(app, title);
  await revealControls(app);
  await app
    .getControl('button', 'player.controls.seekForward', { seconds: 30 })
    .click({ clickCount: 4 });
  await app.getControl('button', 'common.back').click();
}

export const scenes: Scene[] = [
  {
    name: 'movies',
    receiver: { hasFullSizeRecordings: true },
    variantNames: ['dark', 'light', 'small-german'],
    async run(app, capture) {
      await addReceiver(app);
      await openMovies(app);
      await watchForTwoMinutes(app, 'Street Pantry');
      await watchForTwoMinutes(app, 'Night of the Lynx');
      await app.page.getByText(app.translate('recordings.continueWatching')).waitFor();
      await capture('continue-watching');
    },
  },
  {
    name: 'movies-list',
    receiver: { hasFullSizeRecordings: true },
    async run(app, capture) {
      await addReceiver(app);
      const releaseList = app.receiver.injectFault('movielist', { kind: 'hold' });
      await openMovies(app);
      await capture('loading');
      releaseList();
      await app.getControl('button', 'recordings.options', { title: 'Night of the Lynx' }).click();
      await capture('details');
      await app.getControl('button', 'components.closeSheet').click({ position: { x: 9, y: 9 } });
      await app.getControl('button', 'recordings.sort').click();
      await capture('sort');
      await app.getControl('radio', 'recordings.sortOrders.title').click();
      await capture('by-title');
      await app.getControl('button', 'recordings.openFolder', { name: 'Films' }).click();
      await app.page.getByText('The Glass Orchard').last().waitFor();
      await capture('subdirectory');

      app.receiver.setOptions({ recordings: [] });
      await app.getControl('button', 'recordings.openFolder', { name: 'Komödien' }).click();
      await app.page.getByText(app.translate('recordings.empty')).waitFor();
      await capture('empty');
      await app.receiver.stop();
      await app.open('/movies');
      await app.getControl('button', 'common.retry').waitFor();
      await capture('offline');
    },
  },
];
