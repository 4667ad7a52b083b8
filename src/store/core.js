import { createStore } from 'zustand/vanilla';
import { NO_USER } from './state.js';
import { createTime } from './time.js';

/** What every part of the store builds on. */
export function createCore(services) {
  const time = createTime(services.wallClock);
  const store = createStore(() => ({ ...NO_USER, session: 'loading', now: time.now() }));
  const resetHandlers = [];
  let era = 0;

  /** Rejects if the user or their access changes first, so that no answer lands with the next. */
  async function ifStillWanted(promise) {
    const asked = era;
    const answer = await promise;
    if (asked !== era) throw new Error('Your access has changed. Try again.');
    return answer;
  }

  return {
    services,
    store,
    time,
    get: store.getState,
    set: store.setState,
    /** Sets one entry of a map in the state, or removes it if `value` is null. */
    setIn(map, key, value) {
      const { [key]: before, ...others } = store.getState()[map];
      if (value || before) store.setState({ [map]: value ? { ...others, [key]: value } : others });
    },
    ifStillWanted,
    call: (...request) => ifStillWanted(services.api.call(...request)),
    read: (...request) => ifStillWanted(services.api.read(...request)),
    onReset: (handler) => resetHandlers.push(handler),
    /** Forgets a farm: sets `state`, and has every part drop what it holds. */
    reset(state) {
      era += 1;
      store.setState(state);
      resetHandlers.forEach((handler) => handler());
    },
  };
}
