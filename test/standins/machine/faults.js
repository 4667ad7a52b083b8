const RTK_LOST = 'The RTK fix is lost.';
const BUMPER = 'The front bumper is pressed.';
const NO_PRESSURE = 'The hitch has lost hydraulic pressure.';

const pausing = (type, severity, text) => (kit) => {
  kit.raise(type, severity, text);
  if (kit.moving) kit.pause(text);
};

function meetObstacle(kit) {
  if (kit.underWay && kit.plan.config.obstacleAction === 'slow') {
    kit.raise('obstacle', 'warning', 'Slowing down to pass an obstacle.');
    kit.steer('slowDown');
  } else {
    pausing('obstacle', 'critical', 'An obstacle is in the path.')(kit);
  }
}

function breakDown(kit) {
  kit.raise('fault', 'critical', NO_PRESSURE);
  kit.end('failed', NO_PRESSURE);
}

function reboot(kit) {
  kit.powerOn();
  if (kit.moving) kit.raise('fault', 'warning', 'The kit has restarted.');
  kit.pause('The kit has restarted.');
}

const set = (values) => (kit) => Object.assign(kit, values);

/**
 * What can be done to a machine, by name. One that `lasts` stays in `kit.faults` until it is
 * cleared, and `begin` runs as it sets in.
 */
export const FAULTS = {
  floatFix: {
    label: 'Float fix',
    lasts: true,
    forbidsMoving: RTK_LOST,
    begin: pausing('fault', 'warning', RTK_LOST),
  },
  gnssQuiet: { label: 'GNSS goes quiet', lasts: true, forbidsMoving: 'GNSS does not answer.' },
  bumper: {
    label: 'Bumper pressed',
    lasts: true,
    forbidsMoving: BUMPER,
    begin: pausing('fault', 'critical', BUMPER),
  },
  fault: { label: 'Hitch fault', lasts: true, forbidsMoving: NO_PRESSURE, begin: breakDown },
  cameraUnavailable: { label: 'Cameras unavailable', lasts: true },
  ignoresCommands: { label: 'Ignores commands', lasts: true },
  rejects: { label: 'Rejects commands', lasts: true },
  silent: { label: 'Goes silent', lasts: true },
  obstacle: { label: 'Obstacle', begin: meetObstacle },
  leavesField: { label: 'Leaves the field', begin: (kit) => kit.steer('stray') },
  finishesNow: { label: 'Finishes now', begin: (kit) => kit.finish() },
  lowFuel: { label: 'Low fuel', begin: set({ energyPct: 9 }) },
  refuel: { label: 'Refuel', begin: set({ energyPct: 100 }) },
  resetLatch: { label: 'Reset emergency stop', begin: set({ estopLatched: false }) },
  reboot: { label: 'Reboot', begin: reboot },
};
