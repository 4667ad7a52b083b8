import { useState } from 'react';

const IDLE = { busy: false, error: null, result: undefined };

/** Tracks a call to `action`. `run` never rejects: it resolves to whether the action worked. */
export function useAsyncAction(action) {
  const [status, setStatus] = useState(IDLE);

  async function run(...args) {
    setStatus({ ...IDLE, busy: true });
    try {
      setStatus({ ...IDLE, result: await action(...args) });
      return true;
    } catch (error) {
      setStatus({ ...IDLE, error: error.message });
      return false;
    }
  }

  return { ...status, run, reset: () => setStatus(IDLE) };
}
