import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { describeOnPlatform } from '../../../../tests/support/platform';
import { pressByRole } from '../../../../tests/support/press';
import { createTestApp } from '../../../../tests/support/test-app';

async function launchLicences() {
  const app = await createTestApp();
  await app.launch('/licences');
}

it.each([
  ['System', 'Folly, Apache-2.0', /^Apache License Version 2\.0/],
  ['JavaScript', 'semver, ISC', /^Permission to use, copy, modify/],
])('under %s shows the licence text of "%s"', async (tabName, rowName, text) => {
  await launchLicences();

  await pressByRole('tab', tabName);
  await pressByRole('button', rowName);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it('links to the source code of a library', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await launchLicences();

  await pressByRole('button', 'libVLC, LGPL-2.1');
  await pressByRole('button', /^Source code/);

  expect(openUrl).toHaveBeenCalledWith('https://code.videolan.org/videolan/vlc');
});

describeOnPlatform('android', () => {
  it('lists the GPL contribs of libVLC', async () => {
    await launchLicences();

    expect(await screen.findByRole('button', { name: 'x264, GPL-2.0' })).toBeOnTheScreen();
  });
});

describeOnPlatform('ios', () => {
  it('lists no library under the GPL', async () => {
    await launchLicences();

    await screen.findByRole('button', { name: 'FFmpeg, LGPL-2.1' });
    expect(screen.queryAllByText(/^GPL/)).toHaveLength(0);
  });
});
