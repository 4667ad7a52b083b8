// A large fleet reports hundreds of times a second, and each arrival wakes the phone. So its changes
// leave in bursts this far apart per machine: at once for a few, four times a second for 500.
const GAP_MS_PER_MACHINE = 0.5;

/** Passes what is added on to `send`, in order. */
export function createBursts(send, countMachines) {
  const waiting = [];
  let gap = null;

  const flush = () => waiting.splice(0).forEach((message) => send(message));

  function flushAndRest() {
    gap = waiting.length ? setTimeout(flushAndRest, countMachines() * GAP_MS_PER_MACHINE) : null;
    flush();
  }

  return {
    flush,
    add(message) {
      waiting.push(message);
      if (!gap) flushAndRest();
    },
  };
}
