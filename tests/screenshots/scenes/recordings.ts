import { createRecording } from '../../../dev/receiver/recordings/recording';
import { addReceiver } from '../../e2e/support/add-receiver';
import { getCard, playFromList, revealControls } from '../../e2e/support/player-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import { openDirectory, openMovies } from '../../e2e/support/recording-steps';
import type { Scene } from '../scene';

const LONG_TITLE = 'The Extraordinarily Long Journey of the Harbour Inspector (Part 12 of 24)';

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
    variantNames: ['dark', 'light', 'small-german', 'large-text'],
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
    name: 'movies-tablet',
    receiver: { hasFullSizeRecordings: true },
    variantNames: ['tablet'],
    async run(app, capture) {
      await addReceiver(app);
      await openMovies(app);
      await playFromList(app, 'Night of the Lynx');
      await capture('pane');
      await app.setDevice('portraitTablet');
      await app.open('/movies');
      await getCard(app, 'Street Pantry').waitFor();
      await capture('columns');
    },
  },
  {
    name: 'movies-states',
    receiver: { locations: [] },
    async run(app, capture) {
      await addReceiver(app);
      await openMovies(app);
      await app.page.getByText(app.translate('recordings.noLocations')).waitFor();
      await capture('no-location');

      const directory = '/media/net/Recordings from the living room and the holiday flat/';
      const recording = createRecording({ path: `${directory}${LONG_TITLE}.ts` });
      app.receiver.setOptions({ locations: [directory], recordings: [recording] });
      app.receiver.injectFault('movielist', { kind: 'status', status: 500 }, { count: 1 });
      await app.getControl('button', 'common.refresh').click();
      await app.getControl('button', 'common.retry').waitFor();
      await capture('error');
      await app.getControl('button', 'common.retry').click();
      await app.page.getByText(LONG_TITLE).waitFor();
      await capture('long-names');
    },
  },
  {
    name: 'movies-list',
    receiver: { hasFullSizeRecordings: true },
    async run(app, capture) {
      await addReceiver(app);
      const releaseList = app.receiver.injectFault('movielist', { kind: 'hold' });
      await openMovies(app);
      await app.getControl('heading', 'recordings.drives.hdd').waitFor();
      await capture('loading');
      releaseList();
      await app.getControl('button', 'recordings.options', { title: 'Night of the Lynx' }).click();
      await capture('details');
      await app.getControl('button', 'components.closeSheet').click({ position: { x: 9, y: 9 } });
      await app.getControl('button', 'recordings.sort').click();
      await capture('sort');
      await app.getControl('radio', 'recordings.sortOrders.title').click();
      await capture('by-title');
      await openDirectory(app, 'Films');
      await app.page.getByText('The Glass Orchard').last().waitFor();
      await capture('subdirectory');

      app.receiver.setOptions({ recordings: [] });
      await openDirectory(app, 'Komödien');
      await app.page.getByText(app.translate('recordings.empty')).waitFor();
      await capture('empty');
      await app.receiver.stop();
      await app.open('/movies');
      await app.getControl('button', 'common.retry').waitFor();
      await capture('offline');
    },
  },
];
