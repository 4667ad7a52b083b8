import { COMMAND_CHECKS } from './commandGuard.js';
import { FAULTS } from './faults.js';
import { Kit } from './kit.js';
import { openLink } from './link/index.js';

/**
 * A machine with an autonomy kit, which talks to the functions at `base` from the moment it is
 * made. It emits what it does, where `at` is the true time:
 *
 * - `command`: the command with `{ acted, reason, at }`, each time that one is decided
 * - `mission`: `{ id, state, reason, startedAt, endedAt, at }`, on each change of state
 * - `point`, `event`: each one as it is made
 * - `post`: the body about to be sent, and `reply`: `{ body, reply, stored }`
 */
export class Machine extends Kit {
  #settings;
  #link = null;
  #timer;

  constructor({ base, secret, cameras = [], checks = COMMAND_CHECKS, ...vehicle }) {
    super({ energyPct: 90, timeScale: 1, ...vehicle });
    this.#settings = { base, secret, cameras, checks };
    this.#reconnect();
    this.#timer = setInterval(() => {
      this.tick();
      this.#link?.tick();
    }, 1000);
  }

  /** Brings about one of `FAULTS`, or with `false` clears one that lasts. */
  fault(name, on = true) {
    const { lasts, begin } = FAULTS[name];
    if (lasts && on === this.faults.has(name)) return;
    this.drive();
    if (lasts) this.faults[on ? 'add' : 'delete'](name);
    if (on) begin?.(this);
    if (name === 'silent' || name === 'reboot') this.#reconnect();
    this.emit('news');
  }

  /** Goes on with the secret from pairing again. */
  renewSecret(secret) {
    this.#settings.secret = secret;
    this.#reconnect();
  }

  stop() {
    clearInterval(this.#timer);
    this.#link?.close();
  }

  #reconnect() {
    this.#link?.close();
    this.#link = this.faults.has('silent') ? null : openLink(this, this.#settings);
  }
}
