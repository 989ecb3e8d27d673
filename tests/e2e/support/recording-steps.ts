import type { PreviewApp } from './preview-app';

export function openMovies(app: PreviewApp): Promise<void> {
  return app.getControl('tab', 'components.tabs.movies').click();
}

export function openDirectory(app: PreviewApp, name: string): Promise<void> {
  return app.getControl('button', 'recordings.openFolder', { name }).click();
}
