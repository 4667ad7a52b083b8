import { createAlerts } from './alerts.js';
import { commandActions } from './commands.js';
import { createCore } from './core.js';
import { createFleet } from './fleet.js';
import { createLive } from './live.js';
import { managementActions } from './management.js';
import { missionActions } from './missions.js';
import { createPush } from './push.js';
import { createRecords } from './records.js';
import { routeActions } from './routes.js';
import { createSaved } from './saved.js';
import { createSession } from './session.js';
import { createTrails } from './trails.js';

/** The app without its screens. `start` sets it going, and returns the way to stop it. */
export function createAppStore(services) {
  const core = createCore(services);
  const fleet = createFleet(core);
  const records = createRecords(core);
  const trails = createTrails(core);
  const alerts = createAlerts(core, { records });
  const saved = createSaved(core, { fleet, records });
  const live = createLive(core, { fleet, records, trails, alerts, saved });
  const session = createSession(core, { live, saved, push: createPush(core, { alerts }) });

  return {
    store: core.store,
    now: core.time.now,
    actions: {
      ...session.actions,
      ...alerts.actions,
      ...commandActions(core),
      ...missionActions(core, { records }),
      ...routeActions(core),
      ...managementActions(core, { records }),
      refresh: live.refresh,
      followTrail: trails.follow,
    },
    start() {
      // Ages keep ticking when no data comes.
      const ticking = setInterval(() => core.set({ now: core.time.now() }), 1000);
      const stopSession = session.start();
      return () => {
        clearInterval(ticking);
        stopSession();
      };
    },
  };
}
