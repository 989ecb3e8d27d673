import type { Browser, CDPSession, Locator, Page } from 'playwright-core';

import { i18n, type MessageKey, type MessageValues } from '@/locales/messages';

import { createFakeReceiver, type FakeReceiver } from '../../../dev/receiver/fake-receiver';
import { DEVICES, type DeviceName } from './devices';

const ACTION_TIMEOUT_MS = 45_000;
const SWIPE_MOVE_COUNT = 10;

export type ReceiverOptions = Parameters<typeof createFakeReceiver>[0];

export interface PreviewOptions {
  device?: DeviceName;
  language?: 'en' | 'de';
  receiver?: ReceiverOptions;
}

interface Point {
  x: number;
  y: number;
}

export interface PreviewApp {
  page: Page;
  /** Running, but not yet known to the app. */
  receiver: FakeReceiver;
  /** Uncaught exceptions of the page. */
  pageErrors: Error[];
  translate(key: MessageKey, values?: MessageValues): string;
  /** The visible control whose whole label is the message `key`. */
  getControl(
    role: Parameters<Page['getByRole']>[0],
    key: MessageKey,
    values?: MessageValues,
  ): Locator;
  /** Loads the app afresh at `path`. What it stored is kept. */
  open(path?: string): Promise<void>;
  setDevice(name: DeviceName): Promise<void>;
  /** `whileHeld` runs before the finger lifts. */
  swipe(from: Point, to: Point, whileHeld?: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

async function dragFinger(session: CDPSession, from: Point, to: Point): Promise<void> {
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let moveIndex = 1; moveIndex <= SWIPE_MOVE_COUNT; moveIndex++) {
    const fraction = moveIndex / SWIPE_MOVE_COUNT;
    const point = {
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
}

/** A fresh installation in its own browser context, with its own stand-in receiver. */
export async function createPreviewApp(
  browser: Browser,
  previewUrl: string,
  { device = 'phone', language = 'en', receiver: receiverOptions }: PreviewOptions = {},
): Promise<PreviewApp> {
  const receiver = await createFakeReceiver({
    allowsCors: true,
    servesBrowserMedia: true,
    ...receiverOptions,
  });
  const context = await browser.newContext({
    viewport: DEVICES[device].viewport,
    deviceScaleFactor: 1.5,
    hasTouch: true,
    isMobile: true,
    locale: language === 'de' ? 'de-DE' : 'en-GB',
    timezoneId: 'Europe/Berlin',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // Keeps Fast Refresh from reloading the page when a file changes during a run.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  const app: PreviewApp = {
    page,
    receiver,
    pageErrors,
    translate: (key, values) => i18n.t(key, { ...values, locale: language }),
    getControl: (role, key, values) =>
      page
        .getByRole(role, { name: app.translate(key, values), exact: true })
        .filter({ visible: true }),
    async open(path = '/') {
      await page.goto(previewUrl + path, { timeout: 4 * ACTION_TIMEOUT_MS });
    },
    async setDevice(name) {
      await page.setViewportSize(DEVICES[name].viewport);
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: DEVICES[name].safeAreaInsets,
      });
    },
    async swipe(from, to, whileHeld) {
      await dragFinger(session, from, to);
      await whileHeld?.();
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
    async close() {
      await context.close();
      await receiver.stop();
    },
  };
  await app.setDevice(device);
  return app;
}
