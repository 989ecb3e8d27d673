import {
  createBouquet,
  createChannel,
  createIptvChannel,
  type Lineup,
} from '../../../dev/receiver/lineup/entries';
import { getCell, openGuide, scrollGuideBy, waitForWindows } from '../../e2e/support/guide-steps';
import type { PreviewApp } from '../../e2e/support/preview-app';
import type { Scene } from '../scene';

const EVERY_WEEKDAY_MASK = 0b1111111;
const LONG_TITLE = 'The Extraordinarily Long Journey of the Harbour Inspector (Part 12 of 24)';

const unusualLineup: Lineup = {
  tv: [
    createBouquet('Favourites from every satellite and cable network', [
      createChannel({
        name: 'Landesfunkhaus Mecklenburg-Vorpommern Regionalfenster HD',
        sid: 1,
        programmes: [[LONG_TITLE, 240, 'The inspector follows the tide north. '.repeat(30)]],
      }),
      createChannel({ name: 'Atlas Explore', sid: 2, logo: 'atlas-explore', events: [] }),
      createChannel({
        name: 'Farline News',
        sid: 3,
        logo: 'farline-news',
        programmes: [
          ['Briefing', 15, ''],
          ['Weather', 5, ''],
        ],
      }),
      {
        ...createIptvChannel('Web TV', 'http://127.0.0.1/web.m3u8'),
        programmes: [['Talk', 90, '']],
      },
    ]),
    createBouquet('Cams', [createChannel({ name: 'Harbour Cam', sid: 4, events: [] })]),
  ],
  radio: [],
};

async function closeSheet(app: PreviewApp): Promise<void> {
  const backdrop = app.getControl('button', 'components.closeSheet');
  // The tablet shows a pane instead.
  if ((await backdrop.count()) === 0) return;
  await backdrop.click({ position: { x: 10, y: 10 } });
  await backdrop.waitFor({ state: 'detached' });
}

function openRunningEvent(app: PreviewApp, title: string): Promise<void> {
  return getCell(app, new RegExp(`^${title}.*${app.translate('guide.onNow')}`)).click();
}

function selectDay({ page }: PreviewApp, dayIndex: number): Promise<void> {
  return page.getByRole('tab').filter({ visible: true }).nth(dayIndex).click();
}

function openBouquets({ page }: PreviewApp): Promise<void> {
  return page.getByRole('button', { name: /^Favourites.*ouquet/ }).click();
}

export const scenes: Scene[] = [
  {
    name: 'guide',
    receiver: { tunerCount: 1 },
    async run(app, capture) {
      await openGuide(app);
      await getCell(app, /^The Harbour Inspector/).waitFor();
      await waitForWindows(app);
      await capture('now');

      await getCell(app, /^Night of the Lynx/).click();
      await capture('upcoming-event');
      await app.getControl('button', 'timers.record').click();
      await app.getControl('button', 'timers.cancel.waiting').waitFor();
      await capture('timer-set');
      await closeSheet(app);

      await getCell(app, /^The Harbour Inspector, Aurora One HD/).click();
      await app.getControl('button', 'timers.record').click();
      await app.getControl('button', 'timers.cancel.running').click();
      await capture('stop-confirmation');
      await app.getControl('button', 'common.cancel').click();
      await closeSheet(app);

      await getCell(app, /^Evening Briefing/).click();
      await app.getControl('button', 'timers.record').click();
      await app.page.getByText(/^Conflicting/).waitFor();
      await capture('conflict');
      await closeSheet(app);
      await scrollGuideBy(app, 50, 0);
      await capture('timer-marks');
      await openBouquets(app);
      await capture('bouquets');
    },
  },
  {
    name: 'guide-repeating-timer',
    async run(app, capture) {
      await openGuide(app);
      await getCell(app, /^Night of the Lynx/).click();
      await app.getControl('button', 'timers.record').click();
      await app.getControl('button', 'timers.cancel.waiting').waitFor();
      for (const timer of app.receiver.getTimers()) timer.weekdayMask = EVERY_WEEKDAY_MASK;

      await app.open('/guide');
      const state = app.translate('timers.state.waiting');
      await getCell(app, new RegExp(`^Night of the Lynx.*${state}`)).click();
      await app.getControl('button', 'timers.cancel.waiting').click();
      const confirmButton = app.getControl('button', 'timers.confirmations.shared.confirm');
      await confirmButton.waitFor();
      await capture('confirmation');

      app.receiver.injectFault('timerdelete', { kind: 'status', status: 500 });
      await confirmButton.click();
      await app.page.getByText(app.translate('timers.cancelFailed')).waitFor();
      await capture('cancel-failed');
    },
  },
  {
    name: 'guide-portrait',
    variantNames: ['tablet'],
    async run(app, capture) {
      await app.setDevice('portraitTablet');
      await openGuide(app);
      await getCell(app, /^The Harbour Inspector/).waitFor();
      await waitForWindows(app);
      await capture('now');
    },
  },
  {
    name: 'guide-states',
    async run(app, capture) {
      const releaseWindows = app.receiver.injectFault('epgmulti', { kind: 'hold' });
      await openGuide(app);
      await selectDay(app, 1);
      await capture('loading');
      releaseWindows();
      await waitForWindows(app);
      await capture('tomorrow');
      await selectDay(app, 0);
      await getCell(app, /^The Harbour Inspector/).waitFor();
      await waitForWindows(app);

      app.receiver.injectFault('epgmulti', { kind: 'status', status: 500 });
      await selectDay(app, 2);
      await app.getControl('button', 'common.retry').waitFor();
      await capture('error');

      await app.receiver.stop();
      await app.open('/guide');
      await app.getControl('button', 'common.retry').waitFor();
      await waitForWindows(app);
      await capture('offline-cached');
      await selectDay(app, 3);
      await app.page.getByText(app.translate('guide.notLoaded')).first().waitFor();
      await capture('offline-not-cached');
      await openBouquets(app);
      await app.page.getByRole('radio', { name: 'Films' }).click();
      await app.getControl('button', 'receivers.editReceiver').waitFor();
      await capture('offline');
    },
  },
  {
    name: 'guide-unusual',
    receiver: { lineup: unusualLineup },
    async run(app, capture) {
      await openGuide(app);
      await getCell(app, /^The Extraordinarily/).waitFor();
      await waitForWindows(app);
      await capture('gaps');
      await openRunningEvent(app, 'The Extraordinarily');
      await capture('long-description');
      await closeSheet(app);
      await openRunningEvent(app, 'Talk');
      await capture('not-recordable');
      await closeSheet(app);
      await getCell(app, new RegExp(`^${app.translate('timers.noInformation')}`)).click();
      await capture('no-information');
      await closeSheet(app);
      await openBouquets(app);
      await app.page.getByRole('radio', { name: 'Cams' }).click();
      await app.getControl('button', 'common.refresh').waitFor();
      await capture('empty');
    },
  },
];
