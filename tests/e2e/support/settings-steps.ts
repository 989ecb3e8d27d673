import type { MessageKey } from '@/locales/messages';

import type { FakeBilling } from '../../../dev/fakes/fake-billing';
import type { PreviewApp } from './preview-app';

type BillingMode = Parameters<FakeBilling['setMode']>[0];

export async function openSettings(app: PreviewApp): Promise<void> {
  await app.getControl('tab', 'components.tabs.settings').click();
}

/** A row's label is its title followed by its value, so this matches the title alone. */
export async function clickSettingRow(app: PreviewApp, titleKey: MessageKey): Promise<void> {
  await app.page.getByRole('button', { name: app.translate(titleKey) }).click();
}

export async function setBillingMode(app: PreviewApp, mode: BillingMode): Promise<void> {
  await app.page.evaluate(`previewFakes.billing.setMode(${JSON.stringify(mode)})`);
}
