import { accessFromClaims, hasRole } from '@swathline/domain/access.js';
import { unanswered } from '../services/failure.js';
import { keepLiveStream } from '../services/liveStream.js';
import { NO_FARM } from './state.js';
import { RETRY_MS } from './waits.js';

/** Feeds the live stream into the other parts of the store. */
export function createLive(core, { fleet, records, trails, alerts, saved }) {
  const { get, set, services, time } = core;
  let stream = null;
  const refreshing = [];

  function setLink(link) {
    set({ link, now: time.now() });
    refreshing.splice(0).forEach((tell) => tell(link));
  }

  async function renewAccess() {
    const access = await core.ifStillWanted(services.auth.renewAccess());
    set({ user: { ...get().user, ...access } });
  }

  function takeHello({ member, farm, displayName }) {
    const scope = member && JSON.stringify([member.orgId, member.machineIds]);
    if (get().loaded && scope !== get().scope) {
      core.reset(NO_FARM);
      services.cache.clear();
    }
    const { user } = get();
    const granted = accessFromClaims(member ?? {});
    // Rights are gained through the ID token, but lost without waiting for one.
    const role = hasRole(granted, user.role) ? user.role : granted.role;
    set({ scope, farm, user: { ...user, role, displayName } });
    if (granted.role !== user.role || granted.orgId !== user.orgId) {
      renewAccess().catch(() => setTimeout(() => stream?.renew(), RETRY_MS));
    }
  }

  function onEvent(event) {
    if (event.serverTime) set({ updatedAt: event.serverTime });
    else if (event.fleet) fleet.replace(event.fleet);
    else if (event.kind === 'alerts') alerts.take(event.records);
    else if (event.kind) records.take(event.kind, event.records);
    else {
      fleet.take(event.machine);
      trails.take(event);
    }
  }

  function onOpened([{ hello }, ...events]) {
    const { fleet: machineIds, complete } = events.at(-1);
    const { scope } = get();
    takeHello(hello);
    alerts.announceFrom(hello.serverTime);
    const moves = events.filter(({ machine }) => machine);
    events.filter(({ kind }) => kind).forEach(onEvent);
    fleet.replace(
      machineIds,
      moves.map(({ machine }) => machine),
    );
    moves.forEach(trails.take);

    // New access starts from nothing, whatever the stream was told that this phone had.
    const startsOver = hello.member && scope !== get().scope;
    records.streamOpened(hello.serverTime, complete && !startsOver);
    set({ loaded: true, updatedAt: time.now() });
    setLink('live');
    saved.save();
  }

  return {
    renewAccess,

    /** Keeps the store live until the returned function is called. */
    connect() {
      stream = keepLiveStream({
        open: (signal) => services.api.openLiveStream({ syncedAt: records.wantedSince() }, signal),
        clock: time,
        onLost: () => setLink('offline'),
        onCrash: services.crashReports.notify,
        onOpened,
        onEvent,
      });
      const unwatch = services.network.watch({ onLost: stream.restart, onBack: stream.renew });
      return () => {
        unwatch();
        stream.stop();
        stream = null;
      };
    },

    async refresh() {
      await renewAccess();
      stream.renew();
      const link = await new Promise((resolve) => refreshing.push(resolve));
      if (link !== 'live') throw unanswered();
    },
  };
}
