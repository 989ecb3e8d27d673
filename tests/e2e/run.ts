import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { startPreviewServer } from './support/preview-server';

/** Runs the flows whose file name contains one of the arguments, or all of them. */
async function runFlows(nameFilters: string[]): Promise<void> {
  const testPaths = readdirSync(__dirname)
    .filter((name) => name.endsWith('.test.ts'))
    .filter(
      (name) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
    )
    .map((name) => path.join(__dirname, name));
  if (testPaths.length === 0) throw new Error(`No flow matches ${nameFilters.join(', ')}`);

  const server = await startPreviewServer();
  const runner = spawn(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-concurrency=1', '--test-reporter=spec', ...testPaths],
    { stdio: 'inherit', env: { ...process.env, SIDETUNER_PREVIEW_URL: server.url } },
  );
  const [exitCode] = await once(runner, 'exit');
  server.stop();
  process.exitCode = exitCode ?? 1;
}

runFlows(process.argv.slice(2));
