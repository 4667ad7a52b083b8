import { insideBoundary, metresOutside } from '@swathline/domain/geometry/boundary.js';
import { distanceM } from '@swathline/domain/geometry/frame.js';
import { draftConfig } from '@swathline/domain/missionConfig.js';
import { planRoute } from '@swathline/domain/planning/planRoute.js';
import { workReport } from '@swathline/domain/report/workReport.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELDS } from '../../../dev/demo/fields.js';
import { fromYard, polygonOf, YARD } from '../../emulator/plots.js';
import { FAULTS } from '../../standins/machine/faults.js';
import { Kit } from '../../standins/machine/kit.js';

const DAY_MS = 24 * 3_600_000;

// prettier-ignore
const STRIP = {
  boundary: [polygonOf([[0, 0], [100, 0], [100, 18], [0, 18]]).coordinates],
  route: [3, 9, 15].map((y) => [fromYard([0, y]), fromYard([100, y])]),
  routeBy: 'planner',
};

const positionOf = ({ lon, lat }) => [lon, lat];

/** A kit that set off from the yard `agoMs` ago, with all the points that it has made since. */
function drive(geometry, settings, agoMs = DAY_MS) {
  const config = { ...draftConfig({ widthM: 6 }), ...settings };
  const { route, totalAreaHa } = planRoute(geometry, config);
  const kit = new Kit({ position: YARD, energyPct: 90, timeScale: 1 });
  const points = [];
  kit.on('point', (point) => points.push(point));
  kit.plans.set('h', {
    config,
    boundary: { coordinates: geometry.boundary },
    route: { coordinates: route },
  });
  kit.headStartMs = agoMs;
  kit.obey({ kind: 'start', missionId: 'm', hash: 'h' });
  kit.drive();
  return { kit, points, route, totalAreaHa };
}

for (const { field, geojson } of [FIELDS.pond, FIELDS.mill]) {
  for (const headlandTurns of [true, false]) {
    const turns = headlandTurns ? 'on' : 'off';
    test(`The machine works all of ${field.name} and keeps to it, with headland turns ${turns}`, () => {
      const boundary = [geojson.coordinates];
      const geometry = { boundary, guidance: null, routeBy: 'app' };
      const { kit, points, route, totalAreaHa } = drive(geometry, { headlandTurns });

      const positions = points.map(positionOf);
      const entered = positions.slice(positions.findIndex((at) => insideBoundary(boundary, at)));
      const holes = geojson.coordinates.slice(1).map((ring) => [ring]);
      assert.deepEqual(
        entered.filter((at) => metresOutside(boundary, at) > 5 || insideBoundary(holes, at)),
        [],
      );

      const { summary } = workReport({ points, boundary, route, widthM: 6 });
      assert.ok(Math.abs(summary.netAreaHa / totalAreaHa - 1) < 0.002);
      assert.equal(kit.nextState().mission.areaDoneHa, totalAreaHa);
      assert.equal(kit.mission.state, 'completed');
      assert.ok(kit.energyPct < 90);
    });
  }
}

test('Three passes of 100 m at 3.6 km/h take five minutes of work', () => {
  const { points } = drive(STRIP, { speedKmh: 3.6 });
  const workedMs = points.reduce(
    (sum, { ts, working }, n) => sum + (working ? points[n + 1].ts - ts : 0),
    0,
  );
  assert.equal(Math.round(workedMs / 10_000), 30);
});

test('Work begins on the pass nearest the machine, or nearest the chosen start point', () => {
  const firstWorked = (settings) =>
    positionOf(drive(STRIP, settings).points.find(({ working }) => working));
  const [startLon, startLat] = fromYard([80, 16]);
  assert.ok(distanceM(firstWorked({}), fromYard([0, 3])) < 0.1);
  assert.ok(
    distanceM(firstWorked({ startMode: 'chosen', startLon, startLat }), fromYard([100, 15])) < 0.1,
  );
});

test('The machine loops beyond the end of a pass only with headland turns on', () => {
  const reachM = (headlandTurns) =>
    Math.max(
      ...drive(STRIP, { headlandTurns }).points.map((point) =>
        metresOutside(STRIP.boundary, positionOf(point)),
      ),
    );
  assert.ok(reachM(true) > 2);
  assert.ok(reachM(false) < 0.1);
});

test('At an obstacle the machine pauses or slows down, as its settings say', () => {
  const [stopping, slowing] = ['stop', 'slow'].map((obstacleAction) => {
    const { kit } = drive(STRIP, { obstacleAction }, 10_000);
    FAULTS.obstacle.begin(kit);
    kit.drive();
    return [kit.mission.state, kit.pose.speedKmh, kit.stopCount];
  });
  assert.deepEqual(stopping, ['paused', 0, 1]);
  assert.deepEqual(slowing, ['running', 2, 0]);
});
