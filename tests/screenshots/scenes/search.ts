import { generateLineup } from '../../../dev/receiver/lineup/generated-lineup';
import { addReceiver } from '../../e2e/support/add-receiver';
import { openSearch, typeQuery } from '../../e2e/support/channel-steps';
import { getCard } from '../../e2e/support/player-steps';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'search',
    async run(app, capture) {
      await addReceiver(app);
      await app.page.getByText('The Harbour Inspector').waitFor();
      await openSearch(app);
      await app.page.getByText(app.translate('search.idle')).waitFor();
      await capture('idle');

      await typeQuery(app, 'wild');
      await app.page.getByText(app.translate('search.programmes')).waitFor();
      await capture('channels');
      await typeQuery(app, 'night');
      await getCard(app, 'The Night Desk').first().click();
      await capture('programme');
      await app.getControl('button', 'components.closeSheet').click({ position: { x: 10, y: 10 } });

      await app.page.getByRole('tab', { name: app.translate('components.tabs.movies') }).click();
      await getCard(app, 'Night of the Lynx').first().waitFor();
      await capture('recordings');
      await typeQuery(app, 'cadenza');
      await app.getControl('button', 'search.showResults').waitFor();
      await capture('other-tab');
      await app.getControl('button', 'search.showResults').click();
      await getCard(app, 'Cadenza Classic').waitFor();
      await capture('radio');
      const releaseSearch = app.receiver.injectFault('epgsearch', { kind: 'hold' });
      await typeQuery(app, 'zeppelin');
      await capture('loading');
      releaseSearch();
      await app.page.getByText(app.translate('search.emptyHint')).waitFor();
      await capture('empty');

      await app.receiver.stop();
      await app.open('/search');
      await typeQuery(app, 'har');
      await app.page.getByText(app.translate('search.savedOnly')).waitFor();
      await getCard(app, 'The Harbour Inspector').first().waitFor();
      await capture('offline');
    },
  },
  {
    name: 'search-many',
    receiver: { lineup: generateLineup(1000) },
    async run(app, capture) {
      await addReceiver(app);
      await openSearch(app);
      await typeQuery(app, 'aurora');
      await getCard(app, 'Aurora 1').first().waitFor();
      await capture('more-results', app.page.getByText(app.translate('search.moreResults')));
    },
  },
];
