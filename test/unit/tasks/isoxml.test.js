import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insideBoundary } from '@swathline/domain/geometry/boundary.js';
import { frameAt } from '@swathline/domain/geometry/frame.js';
import { readTasks } from '../../../functions/services/planner/readTasks.js';
import { YARD } from '../../emulator/plots.js';
import {
  at,
  BOUNDARY,
  box,
  carrying,
  FIELD,
  hectaresOf,
  lsg,
  onlyReason,
  onlyTask,
  pfd,
  pln,
  POND,
  taskData,
  tsk,
  zipOf,
} from './samples.js';

const taskIn = (...elements) => onlyTask(carrying(taskData(...elements)));
const inMetres = (line) =>
  line
    .map(frameAt(YARD).toXY)
    .map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`)
    .join(', ');
const pattern = (id, attributes, line) =>
  `<GGP A="GGP${id}"><GPN A="GPN${id}" ${attributes}>${lsg(5, at(line))}</GPN></GGP>`;

test('a task brings its field, customer and product, and the area is measured, not believed', () => {
  const task = taskIn(
    '<CTR A="CTR1" B="Estate &amp; Sons"/><PDT A="PDT1" B="Winter wheat"/>',
    pfd(pln(1, lsg(1, FIELD.slice(1)), lsg(2, POND))),
    tsk('<PAN A="PDT1"/><TZN><PDV C="PDT1"/></TZN>', 'C="CTR1"'),
  );
  assert.deepEqual(
    [task.name, task.field.name, hectaresOf(task), task.field.holes, task.customer, task.product],
    ['Drill', 'Mill Field', 1.96, 1, 'Estate & Sons', 'Winter wheat'],
  );
});

const [MAIN, ANNEX, HOLE] = [lsg(1, FIELD), lsg(1, box(300, 0, 100, 100)), lsg(2, POND)];
for (const [layout, polygons] of Object.entries({
  'one polygon': pln(1, MAIN, ANNEX, HOLE),
  'a polygon for each part': pln(1, MAIN, HOLE) + pln(1, ANNEX),
  'a polygon for each ring': pln(1, HOLE) + pln(1, MAIN) + pln(1, ANNEX),
})) {
  test(`a field in two parts with a pond is read from ${layout}`, () => {
    const task = taskIn(pfd(polygons));
    assert.deepEqual(
      [hectaresOf(task), task.field.boundary.length, task.field.holes],
      [2.96, 2, 1],
    );
  });
}

test('marked obstacles are kept out of, without changing the area of the field', () => {
  const [[lon, lat]] = at('150 50');
  const marks = `${pln(6, lsg(9, POND))}${lsg(7, at('100 20, 100 80'))}<PNT A="5" C="${lat}" D="${lon}"/>`;
  const task = taskIn(pfd(BOUNDARY + marks + pln(2, lsg(1, box(5, 5, 20, 20)))));
  const drivable = at('60 50, 101 50, 151 50, 10 10').map((spot) =>
    insideBoundary(task.field.boundary, spot),
  );
  assert.deepEqual(drivable, [false, false, false, true]);
  assert.equal(hectaresOf(task), 2);
  assert.match(task.notes[0], /Obstacles .* are cut out/);
});

test('a file with no task gives a draft for each field that has a boundary', () => {
  const { tasks, skipped } = readTasks(carrying(taskData(pfd(), pfd('', 'PFD2', 'Unsurveyed'))));
  assert.deepEqual(
    tasks.map(({ name }) => name),
    ['Mill Field'],
  );
  assert.match(skipped[0].reason, /“Unsurveyed” has no boundary/);
});

test('TSK1 is another task in another file, or on another field', () => {
  const keys = [
    carrying(taskData(pfd(), tsk()), 'spring'),
    carrying(taskData(pfd(), tsk()), 'autumn'),
    carrying(taskData(pfd(BOUNDARY, 'PFD1', 'Top Field'), tsk()), 'spring'),
  ].map((entry) => onlyTask(entry).key);
  assert.equal(new Set(keys).size, 3);
});

test('a version 3 guidance line gives the direction and the width', () => {
  const { guidance, widthM } = taskIn(pfd(BOUNDARY + lsg(5, at('0 0, 10 90'), 'C="6000"')));
  assert.deepEqual([inMetres(guidance), widthM], ['0 0, 10 90', 6]);
});

test('an A+ pattern runs from its point along its compass heading', () => {
  const { guidance } = taskIn(pfd(BOUNDARY + pattern(1, 'C="2" G="90"', '10 10')));
  assert.equal(inMetres(guidance), '10 10, 510 10');
});

test('the line allocated to the task is followed, with its shift', () => {
  const patterns = pattern(1, 'C="1"', '0 0, 90 0') + pattern(2, 'C="1"', '0 0, 0 90');
  const task = taskIn(pfd(BOUNDARY + patterns), tsk('<GAN A="GGP2"><GST C="2000"/></GAN>'));
  assert.deepEqual([inMetres(task.guidance), task.notes], ['2 0, 2 90', []]);
});

for (const [shape, guide] of Object.entries({
  curved: lsg(5, at('0 0, 50 9, 100 0')),
  'a pivot': pattern(1, 'C="4"', '50 50'),
  'a spiral': pattern(1, 'C="5"', '0 0, 90 0'),
})) {
  test(`the operator is told that a pattern which is ${shape} is not followed`, () => {
    const { guidance, notes } = taskIn(pfd(BOUNDARY + guide));
    assert.equal(guidance, null);
    assert.match(notes[0], new RegExp(`is ${shape} and is not followed`));
  });
}

const part = (id, type, parent, ...properties) =>
  `<DET A="DET${id}" B="${id}" C="${type}" F="${parent}">${properties.map((one) => `<DOR A="${one}"/>`).join('')}</DET>`;
const PROPERTIES =
  '<DPT A="90" B="0043" C="3000"/><DPT A="91" B="0046" C="0"/><DPT A="92" B="0087" C="3000"/>';
for (const [what, parts, log, widthM] of [
  ['three sections of 3 m', part(2, 4, 1, 90) + part(3, 4, 1, 90) + part(4, 4, 1, 90), '', 9],
  ['two 3 m booms, one behind the other', part(2, 2, 1, 90) + part(3, 2, 1, 90), '', 3],
  ['two 3 m booms side by side', part(2, 2, 1, 90) + part(3, 2, 1, 90, 92), '', 6],
  ['a logged maximum width of 24 m', '', '<TIM><DLV A="0046" B="24000" C="DET1"/></TIM>', 24],
  ['only a width of zero', '', '', null],
]) {
  test(`an implement with ${what} gives ${widthM ? `${widthM} m` : 'no width'}`, () => {
    const device = `<DVC A="DVC1" B="Drill">${part(1, 1, 0, 91)}${parts}${PROPERTIES}</DVC>`;
    const task = taskIn(device, pfd(), tsk(`<DAN C="DVC1"/>${log}`));
    assert.deepEqual([task.widthM, task.implement?.defaultWidthM ?? null], [widthM, widthM]);
  });
}

test('a zip is read through deep folders, macOS litter, external files and any letter case', () => {
  const zip = zipOf({
    '__MACOSX/usb/TASKDATA/TASKDATA.XML': 'litter',
    'usb/My Export/taskdata/._TaskData.xml': 'litter',
    'usb/My Export/taskdata/TaskData.xml': taskData('<XFR A="PFD00001" B="1"/>', tsk()),
    'usb/My Export/taskdata/pfd00001.xml': `<XFC>${pfd()}</XFC>`.toLowerCase(),
  });
  assert.equal(hectaresOf(onlyTask(carrying(zip))), 2);
});

test('a missing external file is named, and the rest imports', () => {
  const { tasks, skipped } = readTasks(carrying(taskData('<XFR A="CTR00001"/>', pfd(), tsk())));
  assert.deepEqual([tasks.length, skipped[0].name], [1, 'CTR00001.XML']);
});

test('a re-saved file gives the same mission, accents included', () => {
  const text = taskData(pfd(BOUNDARY, 'PFD1', 'Große Wiese'));
  const plain = onlyTask(carrying(text));
  assert.equal(plain.name, 'Große Wiese');
  for (const saved of [
    `\ufeff${text.replaceAll('\n', '\r\n')}`,
    text.replace('ß', '&#223;').replaceAll('"', "'"),
    text.replace('UTF-8', 'utf-16'),
    Buffer.from(text.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
    Buffer.from(`\ufeff${text}`, 'utf16le'),
  ]) {
    assert.deepEqual(onlyTask(carrying(saved)), plain);
  }
});

const WHOLE = taskData(pfd(), tsk());
for (const [what, content, reason] of [
  ['a cancelled task', taskData(pfd(), tsk('', 'G="6"')), /cancelled/],
  ['a task with no field', taskData(tsk()), /has no field/],
  ['a point with no latitude', WHOLE.replace(/C="52[\d.]+"/, 'C=""'), /missing or damaged/],
  [
    'a boundary in a binary file',
    taskData(pfd(pln(1, '<LSG A="1"><PNT J="PNT00001"/></LSG>'))),
    /binary file/,
  ],
  ['a file that is cut short', WHOLE.slice(0, 300), /damaged at line \d/],
  [
    'a zip that is cut short',
    zipOf({ 'TASKDATA.XML': WHOLE }).subarray(0, 99),
    /zip file is damaged/,
  ],
  ['a zipped shapefile', zipOf({ 'field.shp': 'shapes' }), /no TASKDATA.XML/],
  ['other XML', '<kml/>', /not ISOXML/],
  ['task data with nothing in it', taskData(), /no task and no field/],
]) {
  test(`${what} is skipped with that reason`, () =>
    assert.match(onlyReason(carrying(content)), reason));
}
