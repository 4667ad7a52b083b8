import { isActive, isEnded } from '@swathline/domain/missionStates.js';
import { createServerClock } from '@swathline/domain/serverClock.js';
import { EventEmitter } from 'node:events';
import { createRouteJob } from './driving/routeJob.js';
import { createTrackJob } from './driving/trackJob.js';
import { FAULTS } from './faults.js';
import { createOutbox } from './outbox.js';
import { fuelUsedPct, rounded } from './readings.js';

const RESERVE_PCT = 5;
const OUT_OF_FUEL = 'The fuel is down to the reserve.';
// Half of what the posts can carry, however fast time runs.
const POINTS_PER_SECOND = 500;

/**
 * The machine's own state, and all that it keeps across a restart. It knows nothing of the link:
 * it fills the outbox, and emits `news` when the server should hear at once.
 */
export class Kit extends EventEmitter {
  outbox = createOutbox();
  plans = new Map();
  answers = new Map();
  missionsRun = new Set();
  faults = new Set();
  boot = 0;
  stopCount = 0;
  estopLatched = false;
  mission = null;
  /** The plan of the mission last started. */
  plan = null;
  /** Logged fixes that missions replay in place of their route. */
  track = null;
  /** Makes the next mission start as though this long ago, and back-fill the work since. */
  headStartMs = 0;
  /** The newest state that the server is known to have. */
  storedState = { boot: 0, seq: 0 };
  #job;
  #seq;
  #drivenAt = 0;

  constructor({ position: [lon, lat], energyPct, timeScale }) {
    super();
    this.pose = { lon, lat, headingDeg: 0, speedKmh: 0, crossTrackCm: 0, working: false };
    this.energyPct = energyPct;
    this.timeScale = timeScale;
    this.powerOn();
  }

  get underWay() {
    return isActive(this.mission?.state);
  }

  get moving() {
    return this.underWay && this.mission.state !== 'paused';
  }

  powerOn() {
    this.boot += 1;
    this.#seq = { state: 0, points: 0, events: 0 };
    this.clock = createServerClock(() => performance.now());
  }

  /** The time at `at` on the monotonic clock. This computer's own clock plays GNSS time. */
  #stamp(at = performance.now()) {
    return (this.clock.earliest() ?? Date.now()) - Math.round(performance.now() - at);
  }

  #numbered = (list, at) => ({ boot: this.boot, seq: ++this.#seq[list], ts: this.#stamp(at) });

  #missionId = () => (this.underWay ? this.mission.id : null);

  nextState() {
    return {
      ...this.#numbered('state'),
      energyPct: rounded(this.energyPct, 1),
      stopCount: this.stopCount,
      estopLatched: this.estopLatched,
      mission: this.mission && { ...this.mission, areaDoneHa: this.#job.areaDoneHa() },
      plans: [...this.plans.keys()],
    };
  }

  recordPoint(at) {
    const point = {
      ...this.#numbered('points', at),
      missionId: this.#missionId(),
      ...this.pose,
      ...(this.mission?.state === 'paused' && { paused: true }),
    };
    this.outbox.addPoint(point);
    this.emit('point', point);
  }

  raise(type, severity, text) {
    const event = { ...this.#numbered('events'), missionId: this.#missionId() };
    this.outbox.addEvent(Object.assign(event, { type, severity, text }));
    this.emit('event', event);
    this.emit('news');
  }

  whyUnsafe() {
    if (this.energyPct <= RESERVE_PCT) return OUT_OF_FUEL;
    return [...this.faults].map((name) => FAULTS[name].forbidsMoving).find(Boolean);
  }

  obey({ kind, missionId, hash }) {
    if (kind === 'start') return this.#start(missionId, this.plans.get(hash));
    if (kind === 'resume') return this.#enter('running');
    if (kind === 'pause') return this.pause(null);
    this.stopCount += 1;
    this.estopLatched ||= kind === 'estop';
    return this.end('stopped', kind === 'estop' ? 'Emergency stop.' : 'Stopped by the operator.');
  }

  pause(reason) {
    this.stopCount += 1;
    if (this.moving) this.#enter('paused', reason);
  }

  end(state, reason) {
    if (this.underWay) this.#enter(state, reason);
  }

  /** Lets a fault change how the job is driven: one of its `slowDown` and `stray`. */
  steer(manoeuvre) {
    if (this.underWay) this.#job[manoeuvre]?.();
  }

  /** To be called once a second. */
  tick() {
    if (this.mission?.state === 'starting') this.#enter('running');
    else if (this.mission?.state === 'paused') this.recordPoint();
    else this.drive();
  }

  /** Drives on for the time since the last point, and spreads the new points over that time. */
  drive() {
    const spanMs = performance.now() - this.#drivenAt;
    const steps = Math.max(
      1,
      Math.round((spanMs / 1000) * Math.min(this.timeScale, POINTS_PER_SECOND)),
    );
    const seconds = (spanMs / steps / 1000) * this.timeScale;
    for (let n = 0; n < steps && this.mission?.state === 'running'; n += 1) {
      this.energyPct -= fuelUsedPct(this.pose, seconds);
      this.#passThrough(this.#job.step(seconds), spanMs / steps);
      if (this.moving && this.energyPct <= RESERVE_PCT) {
        this.raise('low_energy', 'critical', OUT_OF_FUEL);
        this.pause(OUT_OF_FUEL);
      }
    }
  }

  /** Drives all that is left of the job in no time. */
  finish() {
    if (!this.underWay) return;
    if (this.mission.state !== 'running') this.#enter('running');
    this.#passThrough(this.#job.step(Infinity), 0);
  }

  #passThrough(poses, spanMs) {
    const from = this.#drivenAt;
    this.#drivenAt += spanMs;
    poses.forEach((pose, index) => {
      this.pose = pose;
      this.recordPoint(from + (spanMs * (index + 1)) / poses.length);
    });
    if (this.#job.done()) this.#enter('completed', null, this.#drivenAt);
  }

  #start(id, plan) {
    const at = performance.now() - this.headStartMs;
    this.plan = plan;
    this.missionsRun.add(id);
    this.#job = this.track ? createTrackJob(plan, this.track) : createRouteJob(plan, this.pose);
    this.mission = { id, startedAt: this.#stamp(at) };
    this.#enter('starting', null, at);
    if (this.headStartMs > 0) this.#enter('running', null, at);
    this.headStartMs = 0;
  }

  #enter(state, reason = null, at = performance.now()) {
    const ended = isEnded(state);
    this.pose =
      state === 'running' ? this.#job.pose() : { ...this.pose, speedKmh: 0, working: false };
    this.#drivenAt = at;
    // The point where the machine came to rest still belongs to the mission.
    if (ended) this.recordPoint(at);
    this.mission = { ...this.mission, state, reason, endedAt: ended ? this.#stamp(at) : null };
    if (!ended) this.recordPoint(at);
    this.emit('mission', { ...this.mission, at: Date.now() });
    this.emit('news');
  }
}
