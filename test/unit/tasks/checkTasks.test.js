import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { at, BOUNDARY, lsg, pfd, taskData, tsk, zipOf } from './samples.js';

const SCRIPT = join(import.meta.dirname, '../../../functions/cli/checkTasks.js');
const folder = mkdtempSync(join(tmpdir(), 'swathline-tasks-'));
after(() => rmSync(folder, { recursive: true }));

function check(content) {
  const path = join(folder, 'TASKDATA.XML');
  writeFileSync(path, content);
  return spawnSync(process.execPath, ['--max-old-space-size=128', SCRIPT, path], {
    encoding: 'utf8',
  });
}

test('check:tasks prints what an unzipped export would import', () => {
  const field = pfd(BOUNDARY + lsg(5, at('0 5, 90 5'), 'C="10000"'));
  writeFileSync(join(folder, 'pfd00001.xml'), `<XFC>${field}</XFC>`);
  const { status, stdout } = check(
    taskData('<XFR A="PFD00001"/>', tsk(), '<TSK A="TSK2" B="Haul"/>'),
  );
  const { missions, skipped } = JSON.parse(stdout);
  const [{ name, fieldAreaHa, holes, widthM, passes }] = missions;
  assert.deepEqual(
    [status, name, fieldAreaHa.toFixed(2), holes, widthM, passes],
    [0, 'Drill', '2.00', 0, 10, 9],
  );
  assert.equal(skipped[0].name, 'Haul');
});

const BOMB = zipOf({ 'TASKDATA.XML': Buffer.alloc(200e6, ' ') });

function understated(zip) {
  // The unpacked size lies 22 bytes into a file's header, and 24 into its line of the directory.
  zip.writeUInt32LE(1000, 22);
  zip.writeUInt32LE(1000, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

function entityBomb() {
  const levels = Array.from(
    { length: 12 },
    (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(9)}">`,
  );
  return `<!DOCTYPE x [<!ENTITY e0 "ha">${levels.join('')}]><ISO11783_TaskData A="&e12;"/>`;
}

const spreadOut = () =>
  zipOf({
    'TASKDATA.XML': taskData('<XFR A="A"/><XFR A="B"/>'),
    'A.XML': `<XFC>${' '.repeat(2e6)}</XFC>`,
    'B.XML': `<XFC>${' '.repeat(19e6)}</XFC>`,
  });

for (const [what, make, cause] of [
  ['an empty file', () => '', /empty/],
  ['broken JSON', () => '{ "type": ', /JSON is damaged/],
  ['a zip bomb', () => BOMB, /limit of 20 MB/],
  [
    'a zip bomb that understates its size',
    () => understated(Buffer.from(BOMB)),
    /more than it declares/,
  ],
  ['a zip bomb spread over external files', spreadOut, /limit of 20 MB/],
  ['expanding entities', entityBomb, /XML entities/],
  ['endless nesting', () => taskData('<TSK>'.repeat(1e6)), /nested deeper/],
  ['millions of empty elements', () => taskData('<TSK/>'.repeat(3e6)), /more elements/],
]) {
  test(`check:tasks refuses ${what} within 128 MB, and names the cause`, () => {
    const { status, stdout, stderr } = check(make());
    assert.match(stderr, cause);
    assert.deepEqual([status, stdout], [1, '']);
  });
}
