import { mayUseMachine } from '@swathline/domain/access.js';
import { watch, watchQuery } from '../../models/database.js';
import { createBursts } from './bursts.js';
import { createMachineFeed } from './machineFeed.js';

/**
 * Sends the changes of a member's machines, and calls `onFleet` with their ids whenever the set
 * has changed and all of it has been sent. Returns the way to stop.
 */
export function watchFleet({ farm, member }, { send, onFleet, fail }) {
  const watched = new Map();
  const bursts = createBursts(send, () => watched.size);
  let handles = 0;
  let announced = false;

  function announce() {
    if (announced || [...watched.values()].some(({ live }) => !live)) return;
    announced = true;
    bursts.flush();
    onFleet([...watched.keys()]);
  }

  function update(entry, documents) {
    const { machine, live, feed } = Object.assign(entry, documents);
    const message = live && feed(machine, live);
    if (message) bursts.add(message);
  }

  function add(machine) {
    const entry = { machine, live: null, feed: createMachineFeed(handles++) };
    const onLive = (live) => {
      update(entry, { live });
      announce();
    };
    entry.stop = watch(farm.live(machine.id), onLive, fail);
    watched.set(machine.id, entry);
    announced = false;
  }

  function onChanges(machines, goneIds) {
    for (const machine of machines.filter(({ id }) => mayUseMachine(member, id))) {
      if (watched.has(machine.id)) update(watched.get(machine.id), { machine });
      else add(machine);
    }
    for (const id of goneIds.filter((gone) => watched.has(gone))) {
      watched.get(id).stop();
      watched.delete(id);
      announced = false;
    }
    announce();
  }

  const stop = watchQuery(farm.machines, onChanges, fail);
  return () => {
    stop();
    for (const entry of watched.values()) entry.stop();
    bursts.flush();
  };
}
