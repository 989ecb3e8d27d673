import type { MessageKey } from '@/locales/messages';

import { addReceiver } from '../../e2e/support/add-receiver';
import {
  getCard,
  playFromList,
  revealControls,
  waitForMotion,
} from '../../e2e/support/player-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import type { Scene } from '../scene';

function pressButton(app: PreviewApp, key: MessageKey): Promise<void> {
  return app.getControl('button', key).click();
}

function closeSheet(app: PreviewApp): Promise<void> {
  return app.getControl('button', 'components.closeSheet').click({ position: { x: 10, y: 10 } });
}

async function scrubToEnd(app: PreviewApp): Promise<void> {
  const bounds = await app.getControl('slider', 'player.controls.seekbar').boundingBox();
  if (!bounds) throw new Error('The seekbar has no bounding box');
  const y = bounds.y + bounds.height / 2;
  await app.swipe({ x: bounds.x + bounds.width / 2, y }, { x: bounds.x + bounds.width - 2, y });
}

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
      await pressButton(app, 'player.quality.title');
      await capture('quality');
      await closeSheet(app);
      await pressButton(app, 'player.controls.more');
      await pressButton(app, 'player.sleepTimer.title');
      await capture('sleep-timer');
      await closeSheet(app);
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
      await app.setDevice('landscapePhone');
      await app.getControl('button', 'player.controls.showControls').waitFor();
      await app.swipe({ x: 600, y: 150 }, { x: 300, y: 150 });
      await waitForMotion(app);
      await app.swipe({ x: 250, y: 250 }, { x: 250, y: 160 }, () => capture('zap-and-brightness'));
      await app.page
        .getByLabel(app.translate('player.status.channelOverlay', { name: 'Terra Wild HD' }))
        .waitFor({ state: 'hidden' });
      await revealControls(app);
      await capture('controls');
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
    name: 'player-radio',
    async run(app, capture) {
      await addReceiver(app);
      await app.getControl('tab', 'components.tabs.radio').click();
      await playFromList(app, 'Blue Hour Lounge');
      await capture('playing');
      app.receiver.injectFault('stream', { kind: 'status', status: 503 });
      await pressButton(app, 'player.controls.nextChannel');
      await app.page.getByText(app.translate('receiverErrors.httpStatus.detail')).waitFor();
      await capture('failed');
    },
  },
  {
    name: 'player-radio-phone',
    variantNames: ['dark', 'light', 'large-text'],
    async run(app, capture) {
      await addReceiver(app);
      await app.getControl('tab', 'components.tabs.radio').click();
      await playFromList(app, 'Blue Hour Lounge');
      await app.setDevice('landscapePhone');
      await capture('landscape');
      await app.setDevice('phone');
      await pressButton(app, 'common.back');
      await app.getControl('tab', 'components.tabs.tv').click();
      await capture('mini-player');
    },
  },
  {
    name: 'player-movie',
    variantNames: ['dark', 'small-german', 'tablet', 'large-text'],
    receiver: { hasFullSizeRecordings: true },
    async run(app, capture) {
      await addReceiver(app);
      await app.getControl('tab', 'components.tabs.movies').click();
      await playFromList(app, 'The Salt Road');
      await app.getControl('slider', 'player.controls.seekbar').tap();
      await waitForMotion(app);
      await revealControls(app);
      await capture('controls');
      await pressButton(app, 'player.tools.fullScreen');
      await app.setDevice('landscapePhone');
      await revealControls(app);
      await capture('landscape');
      await app.swipe({ x: 400, y: 334 }, { x: 560, y: 334 }, () => capture('scrubbing'));
      await app.open('/movies');
      await app.setDevice('phone');
      await getCard(app, 'The Salt Road').click();
      await app.getControl('button', 'player.resume.startOver').waitFor();
      await capture('resume');
    },
  },
  {
    name: 'player-ended',
    variantNames: ['dark', 'tablet'],
    async run(app, capture) {
      await addReceiver(app);
      await app.getControl('tab', 'components.tabs.movies').click();
      await playFromList(app, 'Test Card');
      await scrubToEnd(app);
      await app.getControl('button', 'player.controls.replay').waitFor();
      await capture('replay');
    },
  },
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
      await app.page.getByText(app.translate('player.failure.scrambled')).waitFor();
      await capture('scrambled');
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
      await app.page.getByText(app.translate('player.status.reconnecting')).waitFor();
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
      await app.page.getByText(app.translate('player.failure.unsupportedFormat')).waitFor();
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
      await app.page.getByText(app.translate('player.deepLink.showReceivers')).waitFor();
      await capture('unknown-receiver');
    },
  },
];
