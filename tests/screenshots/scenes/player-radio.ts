import { addReceiver } from '../../e2e/support/add-receiver';
import { playFromList } from '../../e2e/support/player-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import { pressButton, rotateToLandscape, waitForMessage } from '../player-scene-steps';
import type { Scene } from '../scene';

async function playStation(app: PreviewApp): Promise<void> {
  await addReceiver(app);
  await app.getControl('tab', 'components.tabs.radio').click();
  await playFromList(app, 'Blue Hour Lounge');
}

export const scenes: Scene[] = [
  {
    name: 'player-radio',
    async run(app, capture) {
      await playStation(app);
      await capture('playing');
      app.receiver.injectFault('stream', { kind: 'status', status: 503 });
      await pressButton(app, 'player.controls.nextChannel');
      await waitForMessage(app, 'receiverErrors.httpStatus.detail');
      await capture('failed');
    },
  },
  {
    name: 'player-mini',
    variantNames: ['dark', 'light', 'small-german', 'large-text'],
    async run(app, capture) {
      await playStation(app);
      await pressButton(app, 'common.back');
      await app.getControl('tab', 'components.tabs.tv').click();
      await capture('playing');
      app.receiver.injectFault('stream', { kind: 'status', status: 503 });
      app.receiver.dropStreams();
      await waitForMessage(app, 'player.status.stopped');
      await capture('failed');
    },
  },
  {
    name: 'player-radio-landscape',
    variantNames: ['dark', 'small-german', 'large-text'],
    async run(app, capture) {
      await playStation(app);
      await rotateToLandscape(app);
      await capture('playing');
    },
  },
];
