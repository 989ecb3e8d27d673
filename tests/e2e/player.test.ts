import assert from 'node:assert/strict';

import { addReceiver } from './support/add-receiver';
import { testFlow } from './support/flow';
import { getCard, playFromList, revealControls, waitForMotion } from './support/player-steps';
import type { PreviewApp } from './support/preview-app';
import { waitForAssertions } from './support/wait-for-assertions';

function listStreams({ receiver }: PreviewApp): (string | null)[] {
  return receiver.getOpenStreams().map(({ channelName }) => channelName);
}

function countStreamRequests({ receiver }: PreviewApp): number {
  return receiver.requests.filter(({ server }) => server === 'stream').length;
}

function waitForOverlay(app: PreviewApp, name: string): Promise<void> {
  return app.page.getByLabel(app.translate('player.status.channelOverlay', { name })).waitFor();
}

testFlow(
  'goes from first run to moving video, zaps by swipe and releases the tuner',
  {},
  async (app) => {
    await addReceiver(app);
    await playFromList(app, 'Aurora One HD');
    assert.deepEqual(listStreams(app), ['Aurora One HD']);

    await app.swipe({ x: 320, y: 160 }, { x: 80, y: 160 });
    await waitForOverlay(app, 'Terra Wild HD');
    await waitForMotion(app);
    await waitForAssertions(() => assert.deepEqual(listStreams(app), ['Terra Wild HD']));

    await revealControls(app);
    await app.getControl('button', 'common.back').click();
    await app.page.locator('video').waitFor({ state: 'detached' });
    await getCard(app, 'Aurora One HD').click({ trial: true });
    await waitForAssertions(() => assert.deepEqual(listStreams(app), []));
  },
);

testFlow(
  'uses the channel panel, the previous channel, the sleep timer and Play on TV',
  {},
  async (app) => {
    await addReceiver(app);
    await playFromList(app, 'Aurora One HD');
    await app.setDevice('landscapePhone');
    await revealControls(app);
    await app.getControl('button', 'player.controls.channels').click();
    await playFromList(app, 'Farline News');
    await app.getControl('button', 'player.controls.closeChannels').click();

    await revealControls(app);
    await app
      .getControl('button', 'player.controls.lastWatched', { name: 'Aurora One HD' })
      .click();
    await waitForOverlay(app, 'Aurora One HD');
    await revealControls(app);
    await app.getControl('button', 'player.controls.more').click();
    await app.getControl('button', 'player.sleepTimer.title').click();
    await app.getControl('button', 'player.sleepTimer.endOfProgramme').click();
    await app.page.getByText(/^Stops at/).waitFor();
    await revealControls(app);
    await app.getControl('button', 'player.controls.more').click();
    await app.getControl('button', 'player.more.playOnTv').click();
    await app.page.getByText('The TV now shows Aurora One HD').waitFor();

    assert.equal(
      app.receiver.getOptions().tvReference,
      app.receiver.getChannel('Aurora One HD').reference,
    );
  },
);

testFlow('records the playing programme from its details', {}, async (app) => {
  await addReceiver(app);
  await playFromList(app, 'Aurora One HD');
  await revealControls(app);

  await app.getControl('button', 'player.controls.more').click();
  await app.getControl('button', 'player.more.programmeDetails').click();
  await app.getControl('button', 'timers.record').click();

  await app.getControl('button', 'timers.cancel.running').waitFor();
  assert.equal(app.receiver.getTimers().length, 1);
});

testFlow('seeks in a recording by tapping the seekbar, and resumes there', {}, async (app) => {
  await addReceiver(app);
  await app.getControl('tab', 'components.tabs.movies').click();
  await playFromList(app, 'Test Card');

  await revealControls(app);
  await app.getControl('slider', 'player.controls.seekbar').tap();
  await app.page.getByText(/^2:3\d$/).waitFor();
  await revealControls(app);
  await app.getControl('button', 'common.back').click();
  await getCard(app, 'Test Card').click();

  await app.page.getByRole('button', { name: /^Resume from 2:[34]\d$/ }).click();
  await waitForMotion(app);
});

testFlow(
  'keeps one stream from the tablet pane through full screen and rotation',
  { device: 'tablet' },
  async (app) => {
    await addReceiver(app);
    app.receiver.clearRequests();
    await playFromList(app, 'Terra Wild HD');
    await app.page.getByText(app.translate('player.upNext')).waitFor();

    await revealControls(app);
    await app.getControl('button', 'player.tools.fullScreen').click();
    await app.setDevice('portraitTablet');
    await waitForMotion(app);
    await app.setDevice('tablet');
    await revealControls(app);
    await app.getControl('button', 'common.back').click();
    await app.page.getByText(app.translate('player.upNext')).waitFor();
    await waitForMotion(app);

    assert.equal(countStreamRequests(app), 1);
  },
);
