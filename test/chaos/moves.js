import { setTimeout as sleep } from 'node:timers/promises';
import { COMMAND_TIMEOUT_MS } from '@swathline/domain/commands.js';
import { createDice } from './dice.js';
import { only } from './link.js';
import { WEATHER } from './weather.js';

const LOST = { lost: 'silently' };

/** An operator presses a button, if their phone shows the machine. Resolves with the outcome. */
async function tap(scene, { name, phone }, kind, missionId) {
  if (!phone.state().machines[scene.machine.id]) return null;
  const at = Date.now();
  const settling = phone.tap(scene.machine.id, kind, missionId);
  const { id } = phone.state()[kind === 'estop' ? 'emergencyStops' : 'commands'][scene.machine.id];
  const fact = { id, kind, at };
  scene.facts.tap.push(fact);
  scene.note(`${name} taps ${kind} ${id.slice(0, 4)}`);
  const { status, reason } = await settling;
  scene.note(`${name} sees ${kind} ${id.slice(0, 4)} ${status} ${reason ?? ''}`);
  return Object.assign(fact, { status });
}

/** Sets the machine going in whichever way this operator's screen offers. */
function tapGo(scene, operator) {
  const { machines, missions } = operator.phone.state();
  const current = missions[machines[scene.machine.id]?.currentMissionId];
  if (current?.state === 'paused') return tap(scene, operator, 'resume');
  const ready = Object.values(missions).filter(({ state }) => state === 'ready');
  return tap(scene, operator, 'start', scene.dice.oneOf(ready.length ? ready : scene.missions).id);
}

export function changeWeather(scene, { name, link }) {
  const weather = scene.dice.oneOf(Object.keys(WEATHER));
  const dice = createDice(`${scene.seed}/${name}/${scene.dice.between(0, 1)}`);
  link.fate = (passing) => WEATHER[weather](dice, passing);
  scene.note(`link of ${name} is ${weather}`);
}

const anyone = (scene) => scene.dice.oneOf(scene.operators);
const tapping = (kind) => (scene) => tap(scene, anyone(scene), kind);
const onTheMachine = (fault) => (scene) => {
  scene.note(`machine: ${fault}`);
  scene.machine.fault(fault);
};

async function goThenStop(scene) {
  const [stopper, kind] = [anyone(scene), scene.dice.oneOf(['pause', 'pause', 'stop', 'estop'])];
  tapGo(scene, anyone(scene));
  await sleep(scene.dice.between(2, 150));
  tap(scene, stopper, kind);
}

function relaunchApp(scene) {
  const [operator, withCache] = [anyone(scene), scene.dice.chance(0.5)];
  scene.note(`${operator.name} reopens the app ${withCache ? 'with' : 'without'} its cache`);
  operator.relaunch({ withCache });
}

function setPhoneClock(scene) {
  const operator = anyone(scene);
  scene.note(`the clock of ${operator.name} is set ${operator.setClock()} ms off`);
}

/** What can happen at any moment of a storm, each as often as it is listed. None is waited for. */
export const MOVES = [
  [5, (scene) => changeWeather(scene, scene.dice.oneOf(scene.parties))],
  [4, (scene) => tapGo(scene, anyone(scene))],
  [2, (scene) => scene.operators.map((operator) => tapGo(scene, operator))],
  [2, goThenStop],
  [3, tapping('pause')],
  [1, tapping('stop')],
  [1, tapping('estop')],
  [3, onTheMachine('resetLatch')],
  [1, onTheMachine('reboot')],
  [1, onTheMachine('obstacle')],
  [2, relaunchApp],
  [1, setPhoneClock],
].flatMap(([weight, move]) => Array(weight).fill(move));

/** A Start passes the server just in time, and reaches the machine just too late. */
async function lateStart(scene) {
  const operator = anyone(scene);
  const [slowDownlink, noReplies] = [
    only(['kitDownlink'], 'down', { delayMs: 3000 }),
    only(['kitUplink'], 'down', LOST),
  ];
  operator.link.fate = only(['sendCommand'], 'up', { delayMs: 5500 });
  scene.kit.link.fate = (passing) => slowDownlink(passing) ?? noReplies(passing);
  scene.note('a Start is about to be held up on both links');
  await tapGo(scene, operator);
  await sleep(1000);
}

/** One way up works for a second and a half, and one way down works. That must be enough. */
async function narrowStop(scene) {
  const { dice, kit, machine } = scene;
  const operator = anyone(scene);
  await tapGo(scene, operator);
  const up = dice.oneOf(['sendCommand', 'emergencyStop']);
  const deadDown = dice.oneOf(['kitDownlink', 'kitUplink']);
  const opensAt = Date.now() + dice.between(0, 4000);
  const isOpen = () => Date.now() > opensAt && Date.now() < opensAt + 1500;
  operator.link.fate = ({ name, direction }) =>
    name === up && direction === 'up' && isOpen() ? null : LOST;
  kit.link.fate = only([deadDown], 'down', LOST);
  scene.note(`only ${up} will work, briefly, and ${deadDown} is dead`);
  tap(scene, operator, 'estop');
  await sleep(COMMAND_TIMEOUT_MS);
  if (!machine.estopLatched) scene.violate('an Emergency Stop did not act though a path worked');
}

/** How a scenario opens, before the storm. Seeds take these in turn. */
export const OPENINGS = [
  lateStart,
  narrowStop,
  (scene) => Promise.all(scene.operators.map((operator) => tapGo(scene, operator))),
  /** The ack of a Pause is lost, so the machine is sent that Pause again. */
  async (scene) => {
    await tapGo(scene, anyone(scene));
    scene.kit.link.fate = only(['kitUplink'], 'up', LOST);
    await tap(scene, anyone(scene), 'pause');
  },
];
