import { isDeepStrictEqual } from 'node:util';
import { connectionOf } from '@swathline/domain/connection.js';
import { readOutline } from '@swathline/domain/trail/piece.js';
import { list, read } from '../../functions/models/database.js';
import { farmAt } from '../../functions/models/paths.js';
import { storedPoints } from '../emulator/storedPoints.js';

export const numberOf = ({ boot, seq }) => `${boot}/${seq}`;

/** An outline keeps only the corners of each stretch, which stand for all the points between. */
export const numbersDrawn = ({ pieces, open }) => [
  ...pieces
    .flatMap(({ outline }) => readOutline(outline))
    .flatMap((stretch) => {
      const { boot, seq } = stretch[0];
      const length = stretch.at(-1).seq - seq + 1;
      return Array.from({ length }, (_, step) => numberOf({ boot, seq: seq + step }));
    }),
  ...open.map(numberOf),
];

/** Names the first thing in which a party's picture differs from the machine's own, or null. */
function difference(scene, owedPoints, { machine, missions, alerts, numbersOf }) {
  const { machine: truth, facts } = scene;
  if (machine.currentMissionId !== (truth.underWay ? truth.mission.id : null)) {
    return 'the current mission';
  }
  if (machine.stopCount !== truth.stopCount) return 'the stop count';
  if (machine.estopLatched !== truth.estopLatched) return 'the latch';
  if (missions.length !== scene.missions.length) return 'the list of missions';

  for (const { id, state } of missions) {
    if (state !== (facts.mission.findLast((fact) => fact.id === id)?.state ?? 'ready')) {
      return "a mission's state";
    }
    const numbers = numbersOf(id);
    const held = new Set(numbers);
    if (held.size < numbers.length) return 'a doubled point';
    if (owedPoints.some((point) => point.missionId === id && !held.has(numberOf(point)))) {
      return 'a lost point';
    }
  }

  const raised = facts.event.map(({ text }) => text).sort();
  const listed = alerts.flatMap(({ text, count }) => Array(count).fill(text));
  const ofKit = listed.filter((text) => raised.includes(text)).sort();
  return isDeepStrictEqual(ofKit, raised) ? null : 'a lost or doubled alert';
}

function phoneDifference(scene, owedPoints, { phone }) {
  const { link, machines, missions, alerts, trails } = phone.state();
  const machine = machines[scene.machine.id];
  if (link !== 'live' || connectionOf(machine, phone.now()) !== 'online') return 'being online';
  return difference(scene, owedPoints, {
    machine,
    missions: Object.values(missions),
    alerts: Object.values(alerts),
    numbersOf: (id) => (trails[id] ? numbersDrawn(trails[id]) : []),
  });
}

async function serverDifference(scene, owedPoints) {
  const farm = farmAt(scene.farm.orgId);
  const [missions, alerts] = await Promise.all([list(farm.missions), list(farm.alerts)]);
  const numbers = {};
  for (const mission of missions) {
    numbers[mission.id] = (await storedPoints(farm.id, mission)).map(numberOf);
  }
  const [machine, live] = await read(farm.machine(scene.machine.id), farm.live(scene.machine.id));
  return difference(scene, owedPoints, {
    machine: { ...machine, ...live },
    missions,
    alerts,
    numbersOf: (id) => numbers[id],
  });
}

/** Says who differs from the machine and in what, or gives null once all agree. */
export async function disagreement(scene, owedPoints) {
  for (const operator of scene.operators) {
    const what = phoneDifference(scene, owedPoints, operator);
    if (what) return `${operator.name} differed from the machine in ${what}`;
  }
  const what = await serverDifference(scene, owedPoints);
  return what && `the server differed from the machine in ${what}`;
}
