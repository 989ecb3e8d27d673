import assert from 'node:assert/strict';

import { addReceiver } from './support/add-receiver';
import { getDownloadButton, openTab, requestDownload } from './support/download-steps';
import { testFlow } from './support/flow';
import { playFromList } from './support/player-steps';

const TITLE = 'Night of the Lynx';

testFlow('buys premium, downloads a recording and plays it offline', {}, async (app) => {
  await addReceiver(app);
  await openTab(app, 'movies');
  app.receiver.injectFault('file', { kind: 'stall', afterBytes: 2_000_000 });
  await requestDownload(app, TITLE);
  await app.getControl('button', 'premium.buy').click();

  await openTab(app, 'downloads');
  await app.page.getByText(/^2\.0 of .*\sMB · \d+%$/).waitFor();
  await getDownloadButton(app, 'pause', TITLE).click();
  app.receiver.clearFaults();
  await getDownloadButton(app, 'resume', TITLE).click();
  await getDownloadButton(app, 'menu', TITLE).waitFor();

  await app.receiver.stop();
  await app.open('/downloads');
  await getDownloadButton(app, 'menu', TITLE).waitFor();
  await app.page.evaluate('previewFakes.network.setNetworkType("none")');
  await playFromList(app, TITLE);

  const ranges = app.receiver.getRequests('file').flatMap(({ headers }) => headers.range ?? []);
  assert.deepEqual(ranges, ['bytes=2000000-']);
});
