import type { Locator } from 'playwright-core';

import type { PreviewApp } from './preview-app';

/** The visible card of a channel or a recording, whose label starts with `name`. */
export function getCard({ page }: PreviewApp, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) }).filter({ visible: true });
}

/** Resolves when the playing `video` element has advanced by half a second. */
export async function waitForMotion({ page }: PreviewApp): Promise<void> {
  const startSec = await page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
  await page.waitForFunction(
    (thresholdSec) => (document.querySelector('video')?.currentTime ?? 0) > thresholdSec,
    startSec + 0.5,
  );
}

export async function playFromList(app: PreviewApp, name: string): Promise<void> {
  await getCard(app, name).click();
  await waitForMotion(app);
}

/** Waits until the controls have hidden and shows them again, so that they stay for 4 s. */
export async function revealControls(app: PreviewApp): Promise<void> {
  const surface = app.getControl('button', 'player.controls.showControls');
  await surface.waitFor();
  // The hidden controls stay in the page until they have faded out.
  await app.getControl('button', 'player.controls.more').waitFor({ state: 'hidden' });
  await surface.click({ position: { x: 80, y: 100 } });
}
