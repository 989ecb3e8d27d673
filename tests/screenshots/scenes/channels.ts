import {
  createBouquet,
  createChannel,
  createIptvChannel,
  createMarker,
  type Lineup,
} from '../../../dev/receiver/lineup/entries';
import { addReceiver } from '../../e2e/support/add-receiver';
import { waitForRecentChannel } from '../../e2e/support/channel-steps';
import { getCard, playFromList } from '../../e2e/support/player-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import type { Scene } from '../scene';

const LONG_NAME = 'Landesfunkhaus Mecklenburg-Vorpommern Regionalfenster HD';
const LONG_TITLE = 'The Extraordinarily Long Journey of the Harbour Inspector (Part 12 of 24)';

const unusualLineup: Lineup = {
  tv: [
    createBouquet('Favourites from every satellite and cable network', [
      createChannel({
        name: LONG_NAME,
        sid: 1,
        programmes: [[LONG_TITLE, 240, '']],
      }),
      createChannel({ name: `${LONG_NAME} 2`, sid: 2 }),
      createMarker('Regional channels, internet streams and other bouquets'),
      createChannel({ name: 'Atlas Explore', sid: 3, logo: 'atlas-explore' }),
      createIptvChannel('Web Clips', 'yt://clips', 8193),
      createBouquet('Sport', [
        createChannel({ name: 'Volt Sport 2', sid: 4, logo: 'volt-sport-2' }),
      ]),
    ]),
    createBouquet('Kids', []),
  ],
  radio: [],
};

function selectBouquet({ page }: PreviewApp, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export const scenes: Scene[] = [
  {
    name: 'channels',
    async run(app, capture) {
      await addReceiver(app);
      await app.page.getByText('The Harbour Inspector').waitFor();
      await capture('tv');
      await app.getControl('button', 'channels.allBouquets').click();
      await capture('bouquets');
      await app.page.getByRole('radio', { name: 'Favourites' }).click();

      await app.getControl('tab', 'channels.title.radio').click();
      await app.page.getByText('Evening Standards').first().waitFor();
      await capture('radio');
      await app.getControl('tab', 'channels.title.tv').click();
      await playFromList(app, 'Terra Wild HD');
      await waitForRecentChannel(app, 'Terra Wild HD');
      app.receiver.setOptions({ tunerCount: 1 });
      app.receiver.startRecording('Farline News');
      await app.open();
      await app.page.getByText(app.translate('channels.status.tunerBusy')).first().waitFor();
      await capture('recent-and-tuner-busy');
    },
  },
  {
    name: 'channels-columns',
    variantNames: ['tablet'],
    async run(app, capture) {
      await app.setDevice('portraitTablet');
      await addReceiver(app);
      await app.page.getByText('The Harbour Inspector').waitFor();
      await capture('tv');
    },
  },
  {
    name: 'channels-states',
    async run(app, capture) {
      await addReceiver(app);
      await app.page.getByText('The Harbour Inspector').waitFor();
      const releaseLists = app.receiver.injectFault('getservices', { kind: 'hold' });
      await selectBouquet(app, 'Sport');
      await capture('loading');
      releaseLists();

      app.receiver.injectFault('getservices', { kind: 'status', status: 500 });
      await selectBouquet(app, 'Films');
      await app.getControl('button', 'common.retry').waitFor();
      await capture('error');
      await selectBouquet(app, 'Favourites');
      await app.open();
      await app.getControl('button', 'common.retry').waitFor();
      await capture('error-cached');

      await app.receiver.stop();
      await app.open();
      await app.getControl('button', 'common.retry').waitFor();
      await capture('offline-cached');
      await selectBouquet(app, 'Films');
      await app.getControl('button', 'receivers.editReceiver').waitFor();
      await capture('offline');
    },
  },
  {
    name: 'channels-unusual',
    receiver: { lineup: unusualLineup },
    async run(app, capture) {
      await addReceiver(app);
      await app.page.getByText(LONG_TITLE).first().waitFor();
      await capture('long-names');
      await getCard(app, 'Web Clips').click();
      await capture('unsupported');
      await app.getControl('button', 'common.ok').click();
      await getCard(app, 'Sport').click();
      await getCard(app, 'Volt Sport 2').waitFor();
      await capture('sub-bouquet');
      await app.getControl('button', 'common.back').click();
      await selectBouquet(app, 'Kids');
      await app.getControl('button', 'common.refresh').waitFor();
      await capture('empty');
      await app.getControl('tab', 'channels.title.radio').click();
      await app.page.getByText(app.translate('channels.noBouquets.radio')).waitFor();
      await capture('no-bouquets');
    },
  },
];
