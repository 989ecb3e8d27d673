import assert from 'node:assert/strict';

import { addReceiver } from './support/add-receiver';
import { testFlow } from './support/flow';
import { getCard, waitForMotion } from './support/player-steps';
import { openDirectory, openMovies } from './support/recording-steps';

testFlow(
  'plays a recording of a subdirectory from its details',
  { receiver: { mode: 'dreambox' } },
  async (app) => {
    await addReceiver(app);
    await openMovies(app);
    await openDirectory(app, 'Films');

    await app.getControl('button', 'recordings.options', { title: 'The Glass Orchard' }).click();
    await app.getControl('button', 'recordings.play').click();

    await waitForMotion(app);
    // A Dreambox serves its picons through the same endpoint.
    const paths = app.receiver.getRequests('file').map(({ parameters }) => parameters.file);
    assert.equal(
      paths.findLast((path) => path.endsWith('.ts')),
      app.receiver.getRecording('The Glass Orchard').path,
    );
  },
);

testFlow('browses the cached directories while the receiver is offline', {}, async (app) => {
  await addReceiver(app);
  await openMovies(app);
  await openDirectory(app, 'Films');
  await getCard(app, 'The Glass Orchard').waitFor();
  await app.page.getByRole('link', { name: 'Hard disk' }).click();
  await getCard(app, 'Night of the Lynx').waitFor();
  // A list shows before it is cached. The cache read of the next list waits for that write.
  await openDirectory(app, 'Series');
  await getCard(app, 'The Night Desk').waitFor();

  await app.receiver.stop();
  await app.open('/movies');
  await openDirectory(app, 'Films');

  await getCard(app, 'The Glass Orchard').waitFor();
  await app.page.getByText('Receiver not reachable').filter({ visible: true }).waitFor();
});
