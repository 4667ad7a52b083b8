import { frameAt } from '@swathline/domain/geometry/frame.js';
import { rounded, wander } from '../readings.js';
import { itinerary } from './itinerary.js';
import { createAreaMeter } from './progress.js';
import { createTerrain } from './terrain.js';
import { between, headingDeg, mix } from './vectors.js';

// The server takes a much longer step for a false fix, and paints nothing along it.
const LONGEST_STEP_M = 50;
const TURNING_KMH = 6;
const PASSING = { kmh: 2, metres: 10 };
const STRAYING = { kmh: 15, metres: 15 };

/** Drives a plan's route from where the machine stands. */
export function createRouteJob(plan, standing) {
  const { config, boundary, route } = plan;
  const origin = boundary.coordinates[0][0][0];
  const { toXY, toPosition } = frameAt(origin);
  const terrain = createTerrain(boundary.coordinates, origin);
  const areaHa = createAreaMeter(plan, route.coordinates);

  let place = toXY([standing.lon, standing.lat]);
  const planned = itinerary({
    passes: route.coordinates.map((pass) => pass.map(toXY)),
    from: place,
    start: config.startMode === 'chosen' ? toXY([config.startLon, config.startLat]) : place,
    terrain,
    headlandTurns: config.headlandTurns,
  });
  const detour = [];
  let leg = { to: place, working: false };
  let heading = standing.headingDeg;
  let workedM = 0;
  let slowForM = 0;

  function speedKmh() {
    if (!leg) return 0;
    if (slowForM > 0) return Math.min(config.speedKmh / 2, PASSING.kmh);
    return leg.kmh ?? Math.min(config.speedKmh, leg.working ? Infinity : TURNING_KMH);
  }

  function nextLeg() {
    leg = detour.shift() ?? planned.next().value;
    if (leg && between(place, leg.to) > 0) heading = headingDeg(place, leg.to);
  }

  function pose() {
    const [lon, lat] = toPosition(place);
    const working = leg?.working ?? false;
    return {
      lon: rounded(lon, 8),
      lat: rounded(lat, 8),
      headingDeg: heading,
      speedKmh: rounded(speedKmh(), 2),
      crossTrackCm: working ? rounded(3.5 * wander(workedM / 9), 1) : 0,
      working,
    };
  }

  /** Drives for `seconds`, and gives the pose at each corner on the way and at the end. */
  function step(seconds) {
    const poses = [];
    let leftS = seconds;
    while (leg && leftS > 0) {
      const speed = speedKmh() / 3.6;
      const legM = between(place, leg.to);
      const reachM = speed * leftS;
      const metres = Math.min(legM, reachM, slowForM > 0 ? slowForM : LONGEST_STEP_M);
      leftS = metres === reachM ? 0 : leftS - metres / speed;
      slowForM -= metres;
      if (leg.working) workedM += metres;
      place = metres === legM ? leg.to : mix(place, leg.to, metres / legM);
      if (metres === legM) nextLeg();
      poses.push(pose());
    }
    return poses;
  }

  return {
    pose,
    step,
    done: () => !leg,
    areaDoneHa: () => areaHa(workedM, !leg),
    slowDown() {
      slowForM = PASSING.metres;
    },
    /** Runs out of the field without noticing, and comes back to where it left its pass. */
    stray() {
      const away = { working: false, kmh: STRAYING.kmh };
      const outside = terrain.outside(place, STRAYING.metres);
      detour.unshift({ ...away, to: outside }, { ...away, to: place }, leg);
      nextLeg();
    },
  };
}
