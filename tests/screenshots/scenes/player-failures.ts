import { addReceiver } from '../../e2e/support/add-receiver';
import { getCard, playFromList, revealControls } from '../../e2e/support/player-steps';
import { pressButton, waitForMessage } from '../player-scene-steps';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'player-failure',
    receiver: { tunerCount: 1 },
    async run(app, capture) {
      app.receiver.startRecording('Terra Wild HD');
      await addReceiver(app);
      await getCard(app, 'Farline News').click();
      const tunableLink = app.page.getByText(app.translate('player.failure.tunableChannels'));
      await tunableLink.waitFor();
      await capture('tuner-busy');
      await tunableLink.click();
      await capture('tunable-channels');
      app.receiver.setOptions({ signals: { 'Aurora One HD': 'scrambled' } });
      await app.page.getByRole('button', { name: 'Aurora One HD', exact: true }).click();
      await waitForMessage(app, 'player.failure.scrambled');
      await capture('scrambled');
      app.receiver.injectFault('stream', { kind: 'status', status: 401 });
      await pressButton(app, 'common.retry');
      await waitForMessage(app, 'player.failure.unauthorizedDetail');
      await capture('unauthorized');
    },
  },
  {
    name: 'player-encoder',
    variantNames: ['dark', 'small-german', 'large-text'],
    receiver: { transcoding: 'in-process', encoderCount: 0 },
    async run(app, capture) {
      await addReceiver(app);
      await playFromList(app, 'Terra Wild HD');
      await revealControls(app);
      await pressButton(app, 'player.controls.more');
      await pressButton(app, 'player.quality.title');
      await app.getControl('radio', 'player.quality.low').click();
      await waitForMessage(app, 'player.failure.playOriginal');
      await capture('busy');
    },
  },
  {
    name: 'player-interrupted',
    variantNames: ['dark', 'small-german', 'large-text'],
    async run(app, capture) {
      await addReceiver(app);
      await playFromList(app, 'Terra Wild HD');
      await revealControls(app);
      await pressButton(app, 'player.controls.pause');
      await capture('paused');
      app.receiver.injectFault('stream', { kind: 'stall', afterBytes: 600_000 }, { count: 1 });
      await pressButton(app, 'player.controls.play');
      await app.page.getByLabel(app.translate('player.status.buffering')).waitFor();
      await capture('buffering');
      app.receiver.injectFault('stream', { kind: 'hold' });
      app.receiver.dropStreams();
      await waitForMessage(app, 'player.status.reconnecting');
      await capture('reconnecting');
    },
  },
  {
    name: 'player-local',
    variantNames: ['dark', 'small-german', 'large-text'],
    async run(app, capture) {
      const fileChooser = app.page.waitForEvent('filechooser');
      await app.page.getByText(app.translate('receivers.playLocalFile')).click();
      await (
        await fileChooser
      ).setFiles({
        name: 'Summer holiday at the lake with the whole family (final cut, version 2).mp4',
        mimeType: 'video/mp4',
        buffer: Buffer.from('not a video'),
      });
      await waitForMessage(app, 'player.failure.unsupportedFormat');
      await capture('unsupported');
    },
  },
  {
    name: 'player-link',
    variantNames: ['dark', 'small-german', 'large-text'],
    async run(app, capture) {
      const reference = encodeURIComponent(app.receiver.getChannel('Terra Wild HD').reference);
      await app.open(`/play?ref=${reference}`);
      await app.getControl('button', 'player.deepLink.addReceiver').waitFor();
      await capture('no-receiver');
      await app.open('/play?ref=nonsense');
      await app.getControl('button', 'player.deepLink.showChannels').waitFor();
      await capture('invalid');
      await pressButton(app, 'player.deepLink.showChannels');
      await addReceiver(app);
      await app.open(`/play?ref=${reference}&receiver=Cabin`);
      await waitForMessage(app, 'player.deepLink.showReceivers');
      await capture('unknown-receiver');
    },
  },
];
