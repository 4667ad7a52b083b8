import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { before, describe, test } from 'node:test';
import { LOGINS } from '../../dev/demo/logins.js';
import { DEV_PROJECT, exportProject } from '../../dev/expo.js';
import { PROJECT_ID } from '../emulator/project.js';

// Hermes has no bytecode compiler for Linux on Arm, and plain text can be searched.
const FLAGS = ['--no-bytecode', '--source-maps'];
const PLATFORMS = { android: 'phone', ios: 'phone', web: 'browser' };

/** A platform's code, and the project's own files that its source maps say went into it. */
async function readBundle(folder, platform) {
  const scripts = join(folder, '_expo/static/js', platform);
  const names = await readdir(scripts);
  const readAll = (ending) =>
    Promise.all(
      names
        .filter((name) => name.endsWith(ending))
        .map((name) => readFile(join(scripts, name), 'utf8')),
    );
  const sources = (await readAll('.map')).flatMap((map) => JSON.parse(map).sources);
  return {
    code: (await readAll('.js')).join('\n'),
    files: sources.filter((path) => !path.includes('node_modules')),
  };
}

describe('The production build', () => {
  let build;
  before(async () => {
    build = await exportProject(dirname(DEV_PROJECT), ['--platform', 'all', ...FLAGS]);
  });

  for (const [platform, kind] of Object.entries(PLATFORMS)) {
    test(`for ${platform} holds the app, and nothing from dev, test or the server`, async () => {
      const { code, files } = await readBundle(build, platform);
      assert.ok(files.includes('/App.js'));
      assert.ok(files.includes(`/src/platform/${kind}/MapView.jsx`));

      const foreign = /^\/(dev|test|bench|functions(?!\/domain))\//;
      assert.deepEqual(
        files.filter((path) => foreign.test(path)),
        [],
      );
      assert.deepEqual(
        [PROJECT_ID, LOGINS.manager.email].filter((word) => code.includes(word)),
        [],
      );
    });
  }
});

test('The dev entry bundles for a phone, with the local push channel handed in', async () => {
  const build = await exportProject(DEV_PROJECT, ['--platform', 'android', ...FLAGS]);
  const { code, files } = await readBundle(build, 'android');
  assert.ok(files.includes('/src/platform/phone/MapView.jsx'));
  assert.ok(files.includes('/dev/push/channel.js'));
  assert.ok(code.includes(PROJECT_ID));
});
