import { addReceiver } from './support/add-receiver';
import { waitForRecentChannel } from './support/channel-steps';
import { testFlow } from './support/flow';
import { playFromList, waitForMotion } from './support/player-steps';

testFlow('plays a recently watched channel after a restart', {}, async (app) => {
  await addReceiver(app);
  await playFromList(app, 'Terra Wild HD');
  await waitForRecentChannel(app, 'Terra Wild HD');

  await app.open();
  await app.getControl('button', 'channels.playAgain', { name: 'Terra Wild HD' }).click();

  await waitForMotion(app);
});
