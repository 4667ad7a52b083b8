// A large fleet's changes come in bursts, and the screens hear of them at most once a frame.
const FRAME_MS = 16;

const byName = new Intl.Collator(undefined, { numeric: true });

function idsByName(machines, before) {
  const ids = Object.values(machines)
    .sort((a, b) => byName.compare(a.name, b.name))
    .map(({ id }) => id);
  return ids.join() === before.join() ? before : ids;
}

export function createFleet({ get, set, onReset }) {
  const waiting = new Map();
  let gap = null;
  onReset(() => waiting.clear());

  /** Applies the waiting changes. With `ids`, these are the whole fleet. */
  function flush(ids) {
    const before = get();
    let machines = { ...before.machines };
    let renamed = false;
    for (const [id, machine] of waiting) {
      renamed ||= machines[id]?.name !== machine.name;
      machines[id] = machine;
    }
    waiting.clear();
    if (ids) machines = Object.fromEntries(ids.map((id) => [id, machines[id]]));
    const machineIds = ids || renamed ? idsByName(machines, before.machineIds) : before.machineIds;
    set({ machines, machineIds });
  }

  function flushAndRest() {
    gap = null;
    if (!waiting.size) return;
    flush();
    gap = setTimeout(flushAndRest, FRAME_MS);
  }

  return {
    take(machine) {
      waiting.set(machine.id, machine);
      if (!gap) flushAndRest();
    },
    /** Makes `ids` the whole fleet, with any news of its `machines`. */
    replace(ids, machines = []) {
      for (const machine of machines) {
        // A new stream that was slow to open can be behind the one that it replaces.
        const known = get().machines[machine.id];
        if (!(known?.lastSeenAt > machine.lastSeenAt)) waiting.set(machine.id, machine);
      }
      flush(ids);
    },
  };
}
