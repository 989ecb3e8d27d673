import type { MessageKey } from '@/locales/messages';

import { DEVICES } from '../e2e/support/devices';
import type { PreviewApp } from '../e2e/support/preview-app';

export function pressButton(app: PreviewApp, key: MessageKey): Promise<void> {
  return app.getControl('button', key).click();
}

export function closeSheet(app: PreviewApp): Promise<void> {
  return app.getControl('button', 'components.closeSheet').click({ position: { x: 10, y: 10 } });
}

export function waitForMessage(app: PreviewApp, key: MessageKey): Promise<void> {
  return app.page.getByText(app.translate(key)).waitFor();
}

/** Turns the variant's own device, so that the small phone is small in landscape too. */
export async function rotateToLandscape(app: PreviewApp): Promise<void> {
  const { width, height } = app.page.viewportSize() ?? DEVICES.phone.viewport;
  if (width === DEVICES.phone.viewport.width) await app.setDevice('landscapePhone');
  else if (width < height) await app.page.setViewportSize({ width: height, height: width });
}

/** Drags the seekbar's thumb from the middle to `ratio` of the track. */
export async function scrubTo(
  app: PreviewApp,
  ratio: number,
  whileHeld?: () => Promise<void>,
): Promise<void> {
  const bounds = await app.getControl('slider', 'player.controls.seekbar').boundingBox();
  if (!bounds) throw new Error('The seekbar has no bounding box');
  const { x, width } = bounds;
  const y = bounds.y + bounds.height / 2;
  await app.swipe({ x: x + width / 2, y }, { x: x + width * ratio, y }, whileHeld);
}
