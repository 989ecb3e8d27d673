import type { Locator } from 'playwright-core';

import { addReceiver } from './add-receiver';
import type { PreviewApp } from './preview-app';

/** From first run to the guide of the first TV bouquet. */
export async function openGuide(app: PreviewApp): Promise<void> {
  await addReceiver(app);
  await app.getControl('button', 'channels.allBouquets').waitFor();
  await app.getControl('button', 'channels.guide').click();
}

export function getCells({ page }: PreviewApp): Locator {
  return page.getByTestId('guide-time-scroll').getByRole('button');
}

/** The first cell whose label matches. It starts with the title and the channel's name. */
export function getCell({ page }: PreviewApp, label: RegExp): Locator {
  return page.getByTestId('guide-time-scroll').getByRole('button', { name: label }).first();
}

export async function scrollGuideBy({ page }: PreviewApp, x: number, y: number): Promise<void> {
  await page.getByTestId('guide-time-scroll').evaluate((view, left) => {
    view.scrollLeft += left;
  }, x);
  await page.getByTestId('guide-channel-scroll').evaluate((view, top) => {
    view.scrollTop += top;
  }, y);
}

/** Resolves when no cell is loading. */
export function waitForWindows(app: PreviewApp): Promise<void> {
  const label = new RegExp(`^${app.translate('components.loading')}`);
  return getCell(app, label).waitFor({ state: 'detached' });
}
