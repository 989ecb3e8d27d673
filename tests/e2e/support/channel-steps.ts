import type { PreviewApp } from './preview-app';

/** Resolves when the channel is among the recently watched, also behind the Player. */
export function waitForRecentChannel(app: PreviewApp, name: string): Promise<void> {
  const label = app.translate('channels.playAgain', { name });
  return app.page.getByLabel(label).waitFor({ state: 'attached' });
}

export function openSearch(app: PreviewApp): Promise<void> {
  return app.getControl('button', 'channels.search').click();
}

export function typeQuery(app: PreviewApp, query: string): Promise<void> {
  return app.getControl('searchbox', 'search.field').fill(query);
}
