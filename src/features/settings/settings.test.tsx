import { act, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createDiagnosticsLog } from '@/features/diagnostics/diagnostics-log';
import { loadPreferenceStore } from '@/features/preferences/preference-store';
import { setLocale } from '@/locales/locale';

import { setAppState } from '../../../tests/support/app-state';
import { selectTab } from '../../../tests/support/channel-list';
import { flushPromises } from '../../../tests/support/platform';
import { launchPlayerApp, pressCard } from '../../../tests/support/player';
import { pressByRole } from '../../../tests/support/press';
import { launchWithReceiver } from '../../../tests/support/receivers';
import { createTestApp } from '../../../tests/support/test-app';
import { buildDiagnosticsReport } from './diagnostics/diagnostics-report';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: require('../../../app.json').expo },
  };
});

async function press(role, name) {
  await pressByRole(role, name);
  await act(flushPromises);
}

async function launchSettings() {
  const app = await createTestApp();
  await app.launch('/settings');
  return app;
}

async function readStoredPreference(app, name) {
  return (await loadPreferenceStore(app.database)).get(name);
}

async function openLog(app) {
  return createDiagnosticsLog(app.database, await loadPreferenceStore(app.database));
}

afterEach(() => jest.restoreAllMocks());

describe('preferences', () => {
  it.each([
    ['Background audio', true, 'backgroundAudio'],
    ['Instant zapping', false, 'instantZapping'],
    ['Download on Wi-Fi only', true, 'downloadsOnWifiOnly'],
    ['Download notification', true, 'downloadNotification'],
    ['Diagnostics', true, 'diagnosticsEnabled'],
  ])('toggles "%s" from its default %s and stores %s', async (title, defaultValue, name) => {
    const app = await launchSettings();

    await press('switch', title);

    await screen.findByRole('switch', { name: title, checked: !defaultValue });
    expect(await readStoredPreference(app, name)).toBe(!defaultValue);
  });

  it.each([
    ['Seek step', '30 s', '60 s', 'seekStepSec', 60],
    ['Default aspect', 'Fit', '4:3', 'defaultAspect', '4:3'],
    ['Subtitle language', 'Off', 'German', 'subtitleLanguage', 'de'],
    ['Audio language', 'Automatic', 'French', 'audioLanguage', 'fr'],
    ['Appearance', 'Dark', 'System', 'appearance', 'system'],
  ])('changes "%s" from %s to %s', async (title, defaultLabel, label, name, expected) => {
    const app = await launchSettings();

    await press('button', `${title}, ${defaultLabel}`);
    await press('radio', label);

    await screen.findByRole('button', { name: `${title}, ${label}` });
    expect(await readStoredPreference(app, name)).toBe(expected);
  });

  it('applies the light appearance without a restart', async () => {
    await launchSettings();

    await press('button', 'Appearance, Dark');
    await press('radio', 'Light');

    await waitFor(() =>
      expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#1A1714' }),
    );
  });

  it('reports a failed write and keeps the value', async () => {
    const app = await launchSettings();
    await app.database.exec('PRAGMA query_only = ON');

    await press('switch', 'Background audio');

    expect(await screen.findByText('The change could not be saved')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Background audio' })).toBeChecked();
  });

  it('names languages in German on a German device', async () => {
    setLocale({ language: 'de', languageTag: 'de-DE' });
    await launchSettings();

    await press('button', 'Audiosprache, Automatisch');

    expect(screen.getByRole('radio', { name: 'Französisch' })).toBeOnTheScreen();
  });
});

describe('the receiver', () => {
  it('is shown with its status and host', async () => {
    await launchWithReceiver({ url: '/settings' });

    expect(
      await screen.findByRole('button', { name: 'Receivers, Living room, Online · 127.0.0.1' }),
    ).toBeOnTheScreen();
  });

  it('has quality defaults when it has an encoder', async () => {
    const { app } = await launchWithReceiver({
      url: '/settings',
      receiver: { transcoding: 'in-process' },
    });

    await press('button', 'Away or on mobile data, Medium');
    await press('radio', 'Low');

    await screen.findByRole('button', { name: 'Away or on mobile data, Low' });
    expect(await readStoredPreference(app, 'awayQuality')).toBe('low');
    expect(screen.getByRole('button', { name: 'At home, Original' })).toBeOnTheScreen();
  });

  it('streams on mobile data in the quality chosen for it', async () => {
    const { app, engine } = await launchPlayerApp({
      url: '/settings',
      receiver: { transcoding: 'in-process' },
    });
    await press('button', 'Away or on mobile data, Medium');
    await press('radio', 'Low');
    await screen.findByRole('button', { name: 'Away or on mobile data, Low' });
    act(() => app.services.network.setNetworkType('cellular'));
    await selectTab('TV');

    await pressCard('Aurora One HD');

    await waitFor(() => expect(engine.requests[0].url).toContain('bitrate=800000'));
  });

  it('has no quality defaults without an encoder', async () => {
    await launchWithReceiver({ url: '/settings' });

    await screen.findByText('Online · 127.0.0.1');

    expect(screen.queryByText('Picture quality')).toBeNull();
  });
});

describe('premium', () => {
  it('becomes active after a purchase on the Paywall', async () => {
    await launchSettings();

    await press('button', 'Offline downloads, Unlock');
    await screen.findByText('€4.99');
    await press('button', 'Buy');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it.each([
    [true, 'Premium is active'],
    [false, 'No purchase found'],
  ])('with isPurchased=%s answers Restore with "%s"', async (isPurchased, expected) => {
    const app = await launchSettings();
    await app.services.billing.setPurchased(isPurchased);

    await press('button', 'Restore purchase');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('dates the cached status when the store is unreachable', async () => {
    const app = await createTestApp();
    await app.services.billing.setPurchased(true);
    await app.launch('/settings');
    await screen.findByText('Active');
    await app.services.billing.setMode('timeout');

    await setAppState('active');

    expect(await screen.findByText(/^Last checked: .*\d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });
});

describe('the diagnostics log', () => {
  it('is shared with the app version', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const app = await launchSettings();
    await (await openLog(app)).write('playback', 'Stream stalled');
    await press('button', 'Diagnostics log');
    await screen.findByText('Stream stalled');

    await press('button', 'Share');

    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/^Sidetuner 1\.0\.0 .*\n\S+ \[playback\] Stream stalled$/),
    });
  });

  it('is empty after opting out and in again', async () => {
    const app = await launchSettings();
    await (await openLog(app)).write('playback', 'Stream stalled');

    await press('switch', 'Diagnostics');
    await press('switch', 'Diagnostics');
    await press('button', 'Diagnostics log');

    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('is truncated to 100,000 characters for sharing', () => {
    const entries = Array(500).fill({ loggedAtMs: 0, category: 'app', message: 'x'.repeat(1000) });

    expect(buildDiagnosticsReport(entries)).toHaveLength(100_000);
  });
});

describe('about', () => {
  it('shows the version', async () => {
    await launchSettings();

    expect(await screen.findByText('Sidetuner 1.0.0')).toBeOnTheScreen();
  });

  it('shows the LGPL text for libVLC', async () => {
    await launchSettings();

    await press('button', 'Open-source licences');
    await press('button', 'libVLC, LGPL-2.1');

    expect(screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE Version 2\.1/)).toBeOnTheScreen();
  });
});
