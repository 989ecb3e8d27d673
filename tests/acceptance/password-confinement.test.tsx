import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { SPECIAL_CHARACTER_LOGIN } from '../../dev/test-logins';
import { RECEIVER_MODES, selectTab } from '../support/channel-list';
import { requestDownload, waitUntilDownloaded } from '../support/downloads';
import { pressButton, pressCard, waitForPlayback } from '../support/player';
import {
  fillAddress,
  fillFields,
  launchEmptyEditor,
  pressControl,
  saveAndWaitForClose,
} from '../support/receiver-editor';
import { startReceiver } from '../support/test-app';

const { username, password } = SPECIAL_CHARACTER_LOGIN;
const PASSWORD_FORMS = [
  password,
  encodeURIComponent(password),
  Buffer.from(`${username}:${password}`).toString('base64'),
];

function findPasswordForms(text) {
  return PASSWORD_FORMS.filter((form) => text.includes(form));
}

function readScreenText() {
  const texts = screen
    .getAllByText(/./, { hidden: true })
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
  const labels = screen
    .getAllByLabelText(/./, { hidden: true })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...texts, ...labels].join('\n');
}

/** Adds a receiver, watches, downloads and provokes a stream error; returns all text shown. */
async function runFullSession(mode) {
  const login = SPECIAL_CHARACTER_LOGIN;
  const receiver = await startReceiver({ mode, webLogin: login, streamLogin: login });
  const app = await launchEmptyEditor();
  await app.services.billing.setPurchased(true);
  const screenTexts = [];

  fillAddress(receiver);
  fillFields({ Name: 'Living room', Username: username, Password: password });
  await pressControl('Use stream authentication', 'switch');
  await saveAndWaitForClose();

  await pressCard('Aurora One HD');
  await waitForPlayback();
  screenTexts.push(readScreenText());
  receiver.injectFault('stream', { kind: 'status', status: 500 });
  await pressButton('Next channel');
  await screen.findByRole('button', { name: 'Retry' });
  screenTexts.push(readScreenText());
  await pressButton('Back');

  await selectTab('Movies');
  await requestDownload('Night of the Lynx');
  await waitUntilDownloaded('Night of the Lynx');
  receiver.injectFault('file', { kind: 'status', status: 500 });
  await pressCard('The Harbour Inspector');
  await screen.findByRole('button', { name: 'Retry' });
  screenTexts.push(readScreenText());

  const logRows = await app.database.all('SELECT message FROM diagnostics_entries');
  return {
    app,
    screenText: screenTexts.join('\n'),
    logText: logRows.map(({ message }) => message).join('\n'),
  };
}

it.each(RECEIVER_MODES)(
  'keeps the password out of the database, the log and the screens in %s mode',
  async (mode) => {
    const { app, screenText, logText } = await runFullSession(mode);
    const databaseText = readFileSync(app.services.databasePath, 'utf8');

    expect(databaseText).toContain('Living room');
    expect(logText).toContain('500');
    expect(screenText).toContain('Aurora One HD');
    expect(findPasswordForms(databaseText + logText + screenText)).toEqual([]);
  },
);
