import { fuelRateLph, rounded, wander } from './readings.js';

const status = (level, message, values) => ({ level, message, values });
const around = (value, spread, decimals) =>
  rounded(value + spread * wander(performance.now() / 20_000 + value), decimals);

function guidance({ pose, moving }) {
  const activity = pose.working ? 'Following the pass' : 'Driving to the next pass';
  return status('ok', moving ? activity : 'Ready to steer', {
    crossTrackCm: pose.crossTrackCm,
    steeringAngleDeg: moving ? around(0, pose.working ? 1.5 : 30, 1) : 0,
  });
}

function gnss({ faults }) {
  if (faults.has('gnssQuiet')) return undefined;
  const float = faults.has('floatFix');
  return status(float ? 'warning' : 'ok', float ? 'RTK float' : 'RTK fixed', {
    fix: float ? 'rtk_float' : 'rtk_fixed',
    satellites: around(float ? 11 : 24, 3),
    correctionAgeS: float ? around(18, 6) : around(1.2, 0.6, 1),
    accuracyCm: float ? around(38, 12) : around(1.6, 0.4, 1),
  });
}

function camera({ faults }) {
  return faults.has('cameraUnavailable')
    ? status('warning', 'No picture from the cameras', { framesPerSecond: 0 })
    : status('ok', 'All cameras have a picture', { framesPerSecond: 8 });
}

function safety({ faults, estopLatched }) {
  const pressed = faults.has('bumper');
  const values = { bumpers: pressed ? 'Front pressed' : 'Clear', scannerRangeM: 25 };
  if (pressed) return status('fault', 'The front bumper is pressed', values);
  return estopLatched
    ? status('warning', 'The emergency stop is latched', values)
    : status('ok', 'Bumpers and stop buttons are clear', values);
}

function engine({ pose, moving }) {
  const [rpm, loadPct] = pose.working ? [1750, 68] : [moving ? 1300 : 850, moving ? 30 : 9];
  return status('ok', moving ? 'Running normally' : 'Idling', {
    speedRpm: around(rpm, 30),
    loadPct: around(loadPct, 5),
    coolantC: around(moving ? 88 : 74, 2),
    fuelRateLph: rounded(fuelRateLph(pose), 1),
    batteryV: around(14.1, 0.2, 1),
  });
}

function hitch({ faults, pose }) {
  if (faults.has('fault')) {
    return status('fault', 'No hydraulic pressure', { heightPct: 0, pressureBar: 4 });
  }
  return status('ok', pose.working ? 'Implement lowered' : 'Implement raised', {
    heightPct: pose.working ? 12 : 100,
    pressureBar: around(pose.working ? 172 : 188, 5),
  });
}

const SYSTEMS = Object.entries({ guidance, gnss, camera, safety, engine, hitch });

export const readSystems = (kit) =>
  Object.fromEntries(SYSTEMS.map(([name, read]) => [name, read(kit)]));
