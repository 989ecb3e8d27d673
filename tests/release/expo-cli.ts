import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI offline and returns its standard output. */
export function runExpoCli(cliArguments: string[], workingDirectory = PROJECT_DIRECTORY): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** The directory is deleted after the last test of the calling file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sidetuner-release-'));
  after(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
