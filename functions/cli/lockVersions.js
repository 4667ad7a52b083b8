// A deploy uploads functions/ without the root's lockfile. This runs before each deploy, and gives
// the folder a lockfile of its own that holds the versions which were tested.

import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const LOCKFILE = 'package-lock.json';
const PRUNE = 'npm install --package-lock-only --no-audit --loglevel error';
// The Firebase CLI sets both.
const PROJECT_DIR = process.env.PROJECT_DIR;
const RESOURCE_DIR = process.env.RESOURCE_DIR;

const readLock = (folder) => JSON.parse(readFileSync(join(folder, LOCKFILE), 'utf8'));

const releasesIn = ({ packages }) =>
  Object.entries(packages)
    .filter(([, { integrity }]) => integrity)
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);

/** The root's packages as functions/ finds them: those in its own node_modules come first. */
function seenFromFunctions(lock) {
  const under = (folder) =>
    Object.entries(lock.packages)
      .filter(([path, { link }]) => !link && path.startsWith(`${folder}node_modules/`))
      .map(([path, entry]) => [path.replace(/^functions\//, ''), entry]);
  const packages = Object.fromEntries(['', 'functions/', 'functions/domain/'].flatMap(under));
  return { ...lock, packages };
}

const rootLock = readLock(PROJECT_DIR);
// Inside the checkout, npm would work on the root's lockfile.
const outside = mkdtempSync(join(tmpdir(), 'swathline-lock-'));
try {
  for (const manifest of ['package.json', 'domain/package.json']) {
    cpSync(join(RESOURCE_DIR, manifest), join(outside, manifest));
  }
  writeFileSync(join(outside, LOCKFILE), JSON.stringify(seenFromFunctions(rootLock), null, 2));
  execSync(PRUNE, { cwd: outside });

  const tested = new Set(releasesIn(rootLock));
  const untested = releasesIn(readLock(outside)).filter((release) => !tested.has(release));
  if (untested.length > 0) {
    console.error(`The root's ${LOCKFILE} lacks ${untested.join(', ')}. Run "npm install" first.`);
    process.exitCode = 1;
  } else {
    cpSync(join(outside, LOCKFILE), join(RESOURCE_DIR, LOCKFILE));
  }
} finally {
  rmSync(outside, { recursive: true });
}
