import assert from 'node:assert/strict';

import { TEST_LOGIN } from '../../dev/test-logins';
import { addReceiver, fillField, fillReceiverForm, saveReceiverForm } from './support/add-receiver';
import { testFlow } from './support/flow';
import { revealRowActions } from './support/receiver-list';

testFlow(
  'adds a receiver from the first run, after correcting a wrong password',
  { receiver: { mode: 'dreambox', webLogin: TEST_LOGIN } },
  async (app) => {
    await app.open();
    await app.getControl('button', 'receivers.add').click();
    await fillReceiverForm(app, 'Living room');
    await fillField(app, 'receiverEditor.password', 'wrong');
    await app.getControl('button', 'receiverEditor.test').click();
    await app.page.getByText('Check your password').waitFor();

    await fillField(app, 'receiverEditor.password', TEST_LOGIN.password);
    await app.getControl('button', 'receiverEditor.test').click();
    await app.page.getByText('Image version 7.4.2').waitFor();
    await saveReceiverForm(app);

    await app.page.getByRole('button', { name: /Aurora One HD/ }).waitFor();
  },
);

testFlow('focuses the first invalid field on Save', {}, async (app) => {
  await app.open('/receiver-editor');
  await fillField(app, 'receiverEditor.name', 'Living room');
  await fillField(app, 'receiverEditor.home.streamPort', '0');

  await app.getControl('button', 'receiverEditor.save').click();

  await app.page.getByText('Enter the receiver’s IP address or host name.').waitFor();
  await app.page.getByLabel('Host', { exact: true }).and(app.page.locator(':focus')).waitFor();
});

testFlow('deletes the only receiver by a swipe and returns to the first run', {}, async (app) => {
  await addReceiver(app);
  await app.page.getByRole('button', { name: /Show receivers/ }).click();

  await revealRowActions(app, 'Living room');
  await app.page.getByLabel('Delete', { exact: true }).click();
  await app.getControl('button', 'common.delete').click();

  await app.getControl('heading', 'receivers.addYourReceiver').waitFor();
  assert.equal(await app.page.getByRole('radio').count(), 0);
});
