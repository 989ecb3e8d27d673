import { addReceiver } from './support/add-receiver';
import { openSearch, typeQuery } from './support/channel-steps';
import { testFlow } from './support/flow';
import { getCard, playFromList } from './support/player-steps';

testFlow(
  'finds a station of an unopened bouquet and a recording, and plays a channel',
  {},
  async (app) => {
    await addReceiver(app);
    await openSearch(app);

    await typeQuery(app, 'cadenza');
    await app.page.getByRole('tab', { name: 'Radio · 1' }).click();
    await getCard(app, 'Cadenza Classic').waitFor();

    await typeQuery(app, 'salt road');
    await app.page.getByRole('tab', { name: /^Movies/ }).click();
    await getCard(app, 'The Salt Road').waitFor();

    await app.page.getByRole('tab', { name: /^TV/ }).click();
    await typeQuery(app, 'TERRA wild');
    await playFromList(app, 'Terra Wild HD');
  },
);
