import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runExpoCli } from './expo-cli';

test('the development project resolves its configuration with the URL schemes of the app', () => {
  const config = JSON.parse(runExpoCli(['config', 'dev', '--type', 'public', '--json']));

  assert.deepEqual(config.scheme, ['sidetuner', 'app']);
});
