import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, before, test } from 'node:test';
import { parseEnv } from 'node:util';

const ROOT = join(import.meta.dirname, '../..');
const read = (...path) => readFileSync(join(...path), 'utf8');
const readJson = (...path) => JSON.parse(read(...path));

const { source, ignore, predeploy } = readJson(ROOT, 'firebase.json').functions;
const copy = mkdtempSync(join(tmpdir(), 'swathline-functions-'));
const run = (command, cwd, variables) =>
  execSync(command, { cwd, stdio: 'pipe', env: { ...process.env, ...variables } });

/** What the Firebase CLI learns of the functions before it deploys them. */
let manifest;

before(() => {
  const filter = (path) => !ignore.includes(basename(path));
  cpSync(join(ROOT, source), copy, { recursive: true, filter });
  run(predeploy, ROOT, { PROJECT_DIR: ROOT, RESOURCE_DIR: copy });
  run('npm ci --omit dev --ignore-scripts --prefer-offline --no-audit', copy);
  run(join('node_modules', '.bin', 'firebase-functions'), copy, {
    FUNCTIONS_MANIFEST_OUTPUT_PATH: 'manifest.json',
    METADATA_SERVER_DETECTION: 'none',
  });
  manifest = readJson(copy, 'manifest.json');
});
after(() => rmSync(copy, { recursive: true }));

test('functions/ installs and loads by itself, outside the checkout', async () => {
  const exported = await import('../../functions/index.js');
  assert.deepEqual(Object.keys(manifest.endpoints), Object.keys(exported));
});

test('a deploy gets the versions that the tests ran on', () => {
  const versionIn = (folders, name) => {
    const paths = folders.map((folder) => join(folder, 'node_modules', name, 'package.json'));
    return readJson(paths.find(existsSync)).version;
  };
  for (const folder of ['.', 'domain']) {
    for (const name of Object.keys(readJson(copy, folder, 'package.json').dependencies)) {
      const tested = versionIn([join(ROOT, source, folder), join(ROOT, source), ROOT], name);
      assert.equal(versionIn([join(copy, folder), copy], name), tested, name);
    }
  }

  const locked = Object.values(readJson(ROOT, 'package-lock.json').packages);
  const known = new Set(locked.map(({ integrity }) => integrity));
  const deployed = Object.entries(readJson(copy, 'package-lock.json').packages);
  assert.deepEqual(
    deployed.filter(([, { integrity }]) => !known.has(integrity)),
    [],
  );
});

test('every setting has a default, so a deploy asks for none', () => {
  const defaults = parseEnv(read(copy, '.env'));
  assert.deepEqual(manifest.params.map(({ name }) => name).sort(), Object.keys(defaults).sort());
});

test('every function follows the region setting, and the stop paths are kept warm', () => {
  const following = (option, setting) =>
    Object.keys(manifest.endpoints).filter(
      (name) => manifest.endpoints[name][option] === `{{ params.${setting} }}`,
    );
  assert.deepEqual(following('region', 'FUNCTIONS_REGION'), Object.keys(manifest.endpoints));
  const stopPaths = ['emergencyStop', 'kitDownlink', 'kitUplink', 'sendCommand'];
  assert.deepEqual(following('minInstances', 'WARM_INSTANCES'), stopPaths);
});
