import { addReceiver } from '../../e2e/support/add-receiver';
import {
  getCard,
  playFromList,
  revealControls,
  waitForMotion,
} from '../../e2e/support/player-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import { pressButton, rotateToLandscape, scrubTo } from '../player-scene-steps';
import type { Scene } from '../scene';

async function playToMiddle(app: PreviewApp): Promise<void> {
  await addReceiver(app);
  await app.getControl('tab', 'components.tabs.movies').click();
  await playFromList(app, 'The Salt Road');
  await app.getControl('slider', 'player.controls.seekbar').tap();
  await waitForMotion(app);
  await revealControls(app);
}

export const scenes: Scene[] = [
  {
    name: 'player-movie',
    variantNames: ['dark', 'small-german', 'tablet', 'large-text'],
    receiver: { hasFullSizeRecordings: true },
    async run(app, capture) {
      await playToMiddle(app);
      await capture('controls');
      await pressButton(app, 'player.tools.fullScreen');
      await rotateToLandscape(app);
      await revealControls(app);
      await capture('landscape');
      await scrubTo(app, 0.7, () => capture('scrubbing'));
    },
  },
  {
    name: 'player-resume',
    variantNames: ['dark', 'small-german', 'tablet', 'large-text'],
    receiver: { hasFullSizeRecordings: true },
    async run(app, capture) {
      await playToMiddle(app);
      await pressButton(app, 'player.controls.pause');
      await capture('paused');
      await app.open('/movies');
      await getCard(app, 'The Salt Road').last().click();
      await app.getControl('button', 'player.resume.startOver').waitFor();
      await capture('offer');
    },
  },
  {
    name: 'player-ended',
    variantNames: ['dark', 'tablet', 'large-text'],
    async run(app, capture) {
      await addReceiver(app);
      await app.getControl('tab', 'components.tabs.movies').click();
      await playFromList(app, 'Test Card');
      await scrubTo(app, 0.995);
      await app.getControl('button', 'player.controls.replay').waitFor();
      await capture('replay');
    },
  },
];
