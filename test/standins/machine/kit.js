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
  /** The newest state that the server is known to have. */
  storedState = { boot: 0, seq: 0 };
  #job;
  #seq;
  #drivenAt;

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

  /** Until the server has been heard, this computer's clock plays GNSS time. */
  stamp = () => this.clock.earliest() ?? Date.now();

  #numbered = (list, ts = this.stamp()) => ({ boot: this.boot, seq: ++this.#seq[list], ts });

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

  recordPoint(ts) {
    const point = {
      ...this.#numbered('points', ts),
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
    if (this.mission?.state !== 'running') return;
    const realSeconds = (performance.now() - this.#drivenAt) / 1000;
    const seconds = realSeconds * this.timeScale;
    const steps = Math.max(1, Math.round(Math.min(seconds, realSeconds * POINTS_PER_SECOND)));
    const poses = [];
    for (let n = 0; n < steps && !this.#job.done() && this.energyPct > RESERVE_PCT; n += 1) {
      poses.push(...this.#job.step(seconds / steps));
      this.energyPct -= fuelUsedPct(poses.at(-1) ?? this.pose, seconds / steps);
    }
    this.#passThrough(poses);
    if (this.moving && this.energyPct <= RESERVE_PCT) {
      this.raise('low_energy', 'critical', OUT_OF_FUEL);
      this.pause(OUT_OF_FUEL);
    }
  }

  /** Drives all that is left of the job in no time. */
  finish() {
    if (!this.underWay) return;
    if (this.mission.state !== 'running') this.#enter('running');
    this.#passThrough(this.#job.step(Infinity));
  }

  #passThrough(poses) {
    const spanMs = performance.now() - this.#drivenAt;
    const now = this.stamp();
    this.#drivenAt += spanMs;
    poses.forEach((pose, index) => {
      this.pose = pose;
      this.recordPoint(now - Math.floor(spanMs * (1 - (index + 1) / poses.length)));
    });
    if (this.#job.done()) this.#enter('completed');
  }

  #start(id, plan) {
    this.plan = plan;
    this.missionsRun.add(id);
    this.#job = this.track ? createTrackJob(plan, this.track) : createRouteJob(plan, this.pose);
    this.mission = { id, state: 'starting', startedAt: this.stamp() };
    this.#enter('starting');
  }

  #enter(state, reason = null) {
    const ended = isEnded(state);
    this.pose =
      state === 'running' ? this.#job.pose() : { ...this.pose, speedKmh: 0, working: false };
    this.#drivenAt = performance.now();
    // The point where the machine came to rest still belongs to the mission.
    if (ended) this.recordPoint();
    this.mission = { ...this.mission, state, reason, endedAt: ended ? this.stamp() : null };
    if (!ended) this.recordPoint();
    this.emit('mission', { ...this.mission, at: Date.now() });
    this.emit('news');
  }
}
