import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundaryAreaHa } from '@swathline/domain/geometry/area.js';
import { workReport } from '@swathline/domain/report/workReport.js';
import Papa from 'papaparse';
import { coverageFile, logbookFile } from '../../../src/utils/exportFiles.js';
import { measuresIn } from '../../../src/utils/units.js';
import { aMission } from '../app/support/records.js';
import { drive, passes, ring } from './drives.js';
import { assertNear } from './measures.js';

const REPORT = workReport({
  points: drive(passes(4, 100, 10)),
  boundary: [[ring(0, 0, 100, 100)]],
  widthM: 10,
});

const ended = (changes) =>
  aMission({
    state: 'completed',
    endedAt: new Date(2027, 3, 12, 23, 45).getTime(),
    summary: REPORT.summary,
    ...changes,
  });

const csvOf = (missions, units = 'metric') => logbookFile(missions, measuresIn(units)).text;
const rowsOf = (...args) => Papa.parse(csvOf(...args), { header: true }).data;

test("the CSV holds the report's figures as plain numbers, in the user's units and time", () => {
  const [row] = rowsOf([ended()]);
  assert.deepEqual(
    [row.Ended, row.Result, row['Net area (ha)'], row.Customer],
    ['2027-04-12 23:45', 'Completed', '0.4', ''],
  );
  assert.equal(rowsOf([ended()], 'imperial')[0]['Net area (ac)'], '0.9884');
  assert.equal(rowsOf([ended({ summary: null })])[0]['Net area (ha)'], '');
});

test('names with accents, commas, quotes and line breaks survive the CSV', () => {
  const name = 'Große "Wiese",\nsüd';
  assert.ok(csvOf([ended({ name })]).startsWith('\uFEFF'));
  assert.equal(rowsOf([ended({ name })])[0].Mission, name);
});

test('names that look like formulas, numbers or dates stay text in a spreadsheet', () => {
  for (const name of ['=1+1', '+A1', '-2', '@home', ' =A1\nB', '007', '3-4', '12E3']) {
    assert.equal(rowsOf([ended({ fieldName: name })])[0].Field, `'${name}`);
  }
  assert.equal(rowsOf([ended({ fieldName: '12 Acres' })])[0].Field, '12 Acres');
});

test('the GeoJSON holds the covered ground, under a name that any file system takes', () => {
  const { name, text } = coverageFile(ended({ name: '../Drill: barley (continued)' }), REPORT);
  const [{ geometry, properties }] = JSON.parse(text).features;
  assert.equal(name, 'Drill-barley-continued-2027-04-12.geojson');
  assert.equal(properties.netAreaHa, 0.4);
  assertNear(boundaryAreaHa(geometry.coordinates), 0.4, 0.001);
});
