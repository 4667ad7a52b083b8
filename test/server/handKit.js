import { writeLive } from '../../functions/models/live.js';
import { farmAt } from '../../functions/models/paths.js';
import { transact } from '../../functions/models/transaction.js';
import { commandFor } from '../emulator/farm.js';
import { endpointUrl, postJson } from '../emulator/people.js';
import { fromYard } from '../emulator/plots.js';
import { until } from '../emulator/until.js';

const READY = {
  gnss: { level: 'ok', values: { fix: 'rtk_fixed' } },
  safety: { level: 'ok' },
};

/** A paired kit that posts only what a test tells it to. `kit.reports` is its lasting state. */
export async function handKit(farm) {
  const counts = { state: 0, point: 0, event: 0 };
  const stamp = (list) => ({ boot: 1, seq: (counts[list] += 1), ts: Date.now() });

  const kit = {
    ...(await farm.addKit()),
    reports: { energyPct: 80, stopCount: 0, estopLatched: false, mission: null, systems: READY },
    postOnce: (body) => postJson(endpointUrl('kitUplink'), { v: 1, ...body }, kit.secret),
    post: (body) =>
      until('the rate limit to lift', async () => {
        const reply = await kit.postOnce(body);
        return reply.status !== 429 && reply;
      }),
    state: (changes) => ({ ...stamp('state'), ...Object.assign(kit.reports, changes) }),
    report: (changes, more) => kit.post({ state: kit.state(changes), ...more }),

    /** Changes what the server remembers of this kit, where waiting for it would take too long. */
    rememberedAs: (fields) =>
      transact(async (tx) => {
        const stored = farmAt(farm.orgId);
        const [live] = await tx.read(stored.live(kit.id));
        writeLive(tx, stored, { ...live, ...fields });
      }),

    /** A point `x` metres east of the yard, along the plot's middle. */
    point(x, changes) {
      const [lon, lat] = fromYard([x, 30]);
      const readings = { headingDeg: 90, speedKmh: 8, crossTrackCm: 1, working: true };
      return {
        ...stamp('point'),
        missionId: kit.reports.mission?.id,
        lat,
        lon,
        ...readings,
        ...changes,
      };
    },

    event: (changes) => ({
      ...stamp('event'),
      type: 'fault',
      severity: 'warning',
      text: 'The RTK fix is lost.',
      ...changes,
    }),

    /** Has the manager start a new mission, and reports it running since `startedAt`. */
    async run(startedAt = Date.now()) {
      const mission = await farm.readyMission(kit);
      await kit.report({ plans: [mission.hash] });
      const start = commandFor({ id: kit.id, ...kit.reports }, 'start', mission);
      const answer = farm.manager.call('sendCommand', start);
      await until('the Start', async () => (await kit.post()).body.commands.length);
      const running = { id: mission.id, state: 'running', areaDoneHa: 0, startedAt };
      await kit.report({ mission: running }, { acks: [{ id: start.id, status: 'acked' }] });
      await answer;
      return mission;
    },
  };
  return kit;
}

/** A farm's missions or alerts for one machine, as the app would get them. */
export async function recordsOf(farm, kind, machine) {
  const { records } = await farm.manager.call('listChanges', { kind });
  return records.filter(({ machineId }) => machineId === machine.id);
}
