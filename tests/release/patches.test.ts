import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { PROJECT_DIRECTORY } from './expo-cli';

const PATCH_DIRECTORY = path.join(PROJECT_DIRECTORY, 'patches');

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Each hunk of a patch as the text that the patched file must contain. */
function listPatchedTexts(patch: string) {
  return patch
    .split(/^diff --git a\//m)
    .slice(1)
    .flatMap((fileDiff) => {
      const [header, ...hunks] = fileDiff.split(/^@@.*\n/m);
      const filePath = header.split(' ')[0];
      return hunks.map((hunk) => ({
        filePath,
        text: hunk.replace(/^-.*\n/gm, '').replace(/^./gm, ''),
      }));
    });
}

for (const patchName of readdirSync(PATCH_DIRECTORY)) {
  test(`${patchName} is applied`, () => {
    const patchedTexts = listPatchedTexts(readProjectFile(`patches/${patchName}`));

    assert.notEqual(patchedTexts.length, 0);
    assert.deepEqual(
      patchedTexts.filter(({ filePath, text }) => !readProjectFile(filePath).includes(text)),
      [],
    );
  });
}

test('Android adds the libVLC options to the media before it sets the media', () => {
  const source = readProjectFile(
    'node_modules/expo-libvlc-player/android/src/main/java/expo/modules/libvlcplayer/LibVlcPlayerView.kt',
  );

  assert.match(source, /media!!\.addOption\(.*\n\s*mediaPlayer!!\.setMedia\(media\)/);
});
