import { findCard } from './channel-list';
import { launchPlayerApp, pressButton } from './player';

/** Chooses Download in the menu of the recording `title` on the Movies tab. */
export async function requestDownload(title: string): Promise<void> {
  await pressButton(`More about ${title}`);
  await pressButton('Download');
}

export async function launchMoviesWithPremium(): ReturnType<typeof launchPlayerApp> {
  const setup = await launchPlayerApp({ url: '/movies' });
  await setup.app.services.billing.setPurchased(true);
  return setup;
}

export async function waitUntilDownloaded(title: string): Promise<void> {
  await findCard(new RegExp(`^${title}, .*Downloaded`));
}
