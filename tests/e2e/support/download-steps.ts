import type { Locator } from 'playwright-core';

import type { DownloadAction } from '@/features/downloads/list/download-actions';

import type { PreviewApp } from './preview-app';

export async function openTab(app: PreviewApp, name: 'movies' | 'downloads'): Promise<void> {
  await app.getControl('tab', `components.tabs.${name}`).click();
}

/** Chooses Download in the menu of the recording `title` on the Movies tab. */
export async function requestDownload(app: PreviewApp, title: string): Promise<void> {
  await app.getControl('button', 'recordings.options', { title }).click();
  await app.getControl('button', 'recordings.download').click();
}

/** The trailing button of the download `title`, which tells its state. */
export function getDownloadButton(app: PreviewApp, action: DownloadAction, title: string): Locator {
  return app.getControl('button', 'downloads.actionLabel', {
    action: app.translate(`downloads.actions.${action}`),
    title,
  });
}
