import { loadPreferenceStore } from '@/features/preferences/preference-store';

import { openMigratedDatabase } from '../../../tests/support/migrated-database';
import { createDiagnosticsLog } from './diagnostics-log';

async function createLog() {
  const database = await openMigratedDatabase();
  return createDiagnosticsLog(database, await loadPreferenceStore(database));
}

async function listMessages(log) {
  return (await log.listEntries()).map((entry) => entry.message);
}

describe('the diagnostics log', () => {
  it('appends the error to the message', async () => {
    const log = await createLog();

    await log.write('app', 'Start failed', new Error('disk is full'));

    expect(await listMessages(log)).toEqual(['Start failed: Error: disk is full']);
  });

  it.each([
    ['http://root:p%40ss@box:8001/1:0:1', 'http://***@box:8001/1:0:1'],
    ['Authorization: Basic cm9vdDpzZWNyZXQ=', 'Authorization: Basic ***'],
    ['/web/about?sessionid=abc123&x=1', '/web/about?sessionid=***&x=1'],
  ])('redacts %s', async (message, expected) => {
    const log = await createLog();

    await log.write('receiver', message);

    expect(await listMessages(log)).toEqual([expected]);
  });

  it('keeps the newest 500 entries', async () => {
    const log = await createLog();

    await Promise.all(Array.from({ length: 502 }, (_, index) => log.write('app', `${index + 1}`)));

    const messages = await listMessages(log);
    expect([messages.length, messages[0], messages.at(-1)]).toEqual([500, '502', '3']);
  });

  it('is erased when turned off', async () => {
    const log = await createLog();
    await log.write('app', 'Started');

    await log.setEnabled(false);

    expect(await listMessages(log)).toEqual([]);
  });

  it('stores nothing while turned off', async () => {
    const log = await createLog();
    await log.setEnabled(false);

    await log.write('app', 'Started');

    expect(await listMessages(log)).toEqual([]);
  });
});
