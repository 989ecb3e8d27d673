import type { MessageKey } from '@/locales/messages';

import type { PreviewApp } from './preview-app';

export function fillField(app: PreviewApp, label: MessageKey, text: string): Promise<void> {
  return app.page.getByLabel(app.translate(label), { exact: true }).fill(text);
}

/** Enters the stand-in receiver, with the login that it requires, into the open editor. */
export async function fillReceiverForm(app: PreviewApp, name: string): Promise<void> {
  const { host, webPort, streamPort } = app.receiver;
  const { webLogin, streamLogin } = app.receiver.getOptions();
  const login = webLogin ?? streamLogin;
  await fillField(app, 'receiverEditor.name', name);
  await fillField(app, 'receiverEditor.home.host', host);
  await fillField(app, 'receiverEditor.home.webPort', String(webPort));
  await fillField(app, 'receiverEditor.home.streamPort', String(streamPort));
  if (login) {
    await fillField(app, 'receiverEditor.username', login.username);
    await fillField(app, 'receiverEditor.password', login.password);
  }
  if (streamLogin) await app.getControl('switch', 'receiverEditor.streamAuth').click();
}

export async function saveReceiverForm(app: PreviewApp): Promise<void> {
  const saveButton = app.getControl('button', 'receiverEditor.save');
  await saveButton.click();
  await saveButton.waitFor({ state: 'hidden' });
}

/** Goes from the first-run screen through the editor to the TV tab. */
export async function addReceiver(
  app: PreviewApp,
  name = app.translate('receiverEditor.namePlaceholder'),
): Promise<void> {
  if (app.page.url() === 'about:blank') await app.open();
  await app.getControl('button', 'receivers.add').click();
  await fillReceiverForm(app, name);
  await saveReceiverForm(app);
}
