import { addReceiver } from '../../e2e/support/add-receiver';
import {
  getCard,
  playFromList,
  revealControls,
  waitForMotion,
} from '../../e2e/support/player-steps';
import { closeSheet, pressButton, rotateToLandscape, waitForMessage } from '../player-scene-steps';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'player-live',
    receiver: { transcoding: 'in-process' },
    async run(app, capture) {
      await addReceiver(app);
      const releaseStream = app.receiver.injectFault('stream', { kind: 'hold' });
      await getCard(app, 'Terra Wild HD').click();
      await capture('tuning');
      releaseStream();
      await waitForMotion(app);
      await revealControls(app);
      await capture('controls');
      await pressButton(app, 'player.tools.subtitles');
      await capture('subtitles');
      await closeSheet(app);
      await pressButton(app, 'player.controls.more');
      await capture('more');
      await pressButton(app, 'player.tracks.audio');
      await capture('audio');
      await closeSheet(app);
      await pressButton(app, 'player.controls.more');
      await pressButton(app, 'player.quality.title');
      await capture('quality');
      await closeSheet(app);
      await pressButton(app, 'player.controls.more');
      await pressButton(app, 'player.sleepTimer.title');
      await capture('sleep-timer');
      await pressButton(app, 'player.sleepTimer.endOfProgramme');
      await capture('sleep-timer-set');
      await revealControls(app);
      await pressButton(app, 'player.controls.more');
      await pressButton(app, 'player.more.programmeDetails');
      await capture('programme');
      await closeSheet(app);
      await pressButton(app, 'player.tools.window');
      await capture('window');
    },
  },
  {
    name: 'player-landscape',
    variantNames: ['dark', 'small-german', 'large-text'],
    async run(app, capture) {
      await addReceiver(app);
      await playFromList(app, 'Aurora One HD');
      await rotateToLandscape(app);
      await app.getControl('button', 'player.controls.showControls').waitFor();
      await app.swipe({ x: 500, y: 150 }, { x: 300, y: 150 });
      await waitForMotion(app);
      await app.swipe({ x: 250, y: 250 }, { x: 250, y: 160 }, () => capture('zap-and-brightness'));
      await app.page
        .getByLabel(app.translate('player.status.channelOverlay', { name: 'Terra Wild HD' }))
        .waitFor({ state: 'hidden' });
      await revealControls(app);
      await capture('controls');
      await pressButton(app, 'player.controls.more');
      await capture('more');
      await closeSheet(app);
      await pressButton(app, 'player.controls.channels');
      await capture('channel-panel');
      app.receiver.setOptions({ signals: { 'Farline News': 'no-signal' } });
      await getCard(app, 'Farline News').click();
      await pressButton(app, 'player.controls.closeChannels');
      await app.getControl('button', 'player.failure.next').waitFor();
      await capture('failed');
    },
  },
  {
    name: 'player-adjust',
    variantNames: ['dark', 'small-german', 'large-text'],
    async run(app, capture) {
      await addReceiver(app);
      await playFromList(app, 'Terra Wild HD');
      await app.getControl('button', 'player.controls.showControls').waitFor();
      await app.swipe({ x: 280, y: 190 }, { x: 280, y: 90 }, () => capture('volume'));
      await app.getControl('progressbar', 'player.levels.volume').waitFor({ state: 'hidden' });
      await revealControls(app);
      // Stops the timer that hides the aspect's name.
      await app.page.clock.install();
      await app.page.clock.pauseAt(Date.now() + 5000);
      await pressButton(app, 'player.tools.aspect');
      await waitForMessage(app, 'player.aspect.fill');
      await capture('aspect');
    },
  },
  {
    name: 'player-tablet',
    variantNames: ['tablet'],
    async run(app, capture) {
      await addReceiver(app);
      await playFromList(app, 'Terra Wild HD');
      await pressButton(app, 'player.tools.fullScreen');
      await revealControls(app);
      await capture('full-screen');
      await app.setDevice('portraitTablet');
      await capture('portrait');
    },
  },
];
