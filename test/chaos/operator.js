import { openPhone } from '../emulator/phone.js';
import { makeDevice } from '../standins/device.js';
import { openLink } from './link.js';

const CLOCK_ERROR_MS = 10 * 60_000;

/**
 * An operator whose phone has a link of its own and a wrong clock, and shows the trail of every
 * mission that it knows. `onScreen` hears of each state that it shows.
 */
export async function addOperator(farm, name, dice) {
  const [person, link] = await Promise.all([farm.addPerson('operator'), openLink()]);
  let clockErrorMs;
  const setClock = () => (clockErrorMs = Math.round(dice.between(-1, 1) * CLOCK_ERROR_MS));
  setClock();
  const device = { ...makeDevice(), wallClock: () => Date.now() + clockErrorMs };
  const phone = await openPhone(person, { base: link.url, device });

  function look() {
    const followed = new Map();
    const follow = ({ missions }) => {
      for (const id of Object.keys(missions)) {
        if (!followed.has(id)) followed.set(id, phone.actions.followTrail(id));
      }
    };
    follow(phone.state());
    const unsubscribe = phone.store.subscribe((state) => {
      follow(state);
      operator.onScreen(state);
    });
    return () => [unsubscribe, ...followed.values()].forEach((stop) => stop());
  }
  let lookAway = look();

  const operator = {
    name,
    link,
    phone,
    setClock,
    onScreen() {},
    relaunch({ withCache }) {
      lookAway();
      if (!withCache) device.cache.clear();
      phone.relaunch();
      lookAway = look();
    },
    close() {
      lookAway();
      return Promise.all([phone.close(), link.close()]);
    },
  };
  return operator;
}
