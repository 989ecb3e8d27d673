import type { PreviewApp } from './preview-app';

const SWIPE_DISTANCE = 200;

/** Swipes left on the card of the receiver `name`. */
export async function revealRowActions(app: PreviewApp, name: string): Promise<void> {
  const card = await app.page.getByRole('radio', { name }).boundingBox();
  if (!card) throw new Error(`The card of receiver "${name}" is not visible`);
  const start = { x: card.x + card.width - 10, y: card.y + card.height / 2 };
  await app.swipe(start, { x: start.x - SWIPE_DISTANCE, y: start.y });
}
