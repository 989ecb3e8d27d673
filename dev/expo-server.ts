import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

/** Runs `expo start` on the development entry. */
export function spawnExpoServer(expoArguments: string[], options: SpawnOptions): ChildProcess {
  const cliPath = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', __dirname, '--dev-client', ...expoArguments], {
    ...options,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...options.env },
  });
}
