import express from 'express';
import { pairMachine } from '../../test/emulator/farm.js';
import { plotTask } from '../../test/emulator/plots.js';
import { serve } from '../../test/emulator/ports.js';
import { CAMERA_MODES } from '../../test/standins/camera/index.js';
import { FAULTS } from '../../test/standins/machine/faults.js';
import { FIELDS } from '../demo/fields.js';

const TIME_SCALES = [1, 5, 20, 100, 1000];

const choices = (target, key, values, labelOf = String) =>
  values.map((value) => ({
    label: labelOf(value),
    on: target[key] === value,
    press: () => Object.assign(target, { [key]: value }),
  }));

function machinePanel(machine, farm) {
  const faults = Object.entries(FAULTS).map(([name, { label, lasts }]) => ({
    label,
    on: lasts && machine.faults.has(name),
    press: () => machine.fault(name, !machine.faults.has(name)),
  }));
  const task = plotTask({ ...FIELDS.paddock, name: 'Harrow the paddock', machineId: machine.id });
  const latch = machine.estopLatched ? ', emergency stop latched' : '';
  return {
    title: machine.name,
    note: `${machine.mission?.state ?? 'idle'}, ${Math.round(machine.energyPct)}% fuel${latch}`,
    rows: {
      Time: choices(machine, 'timeScale', TIME_SCALES, (scale) => `${scale}×`),
      'Until cleared': faults.filter(({ on }) => on !== undefined),
      Once: faults.filter(({ on }) => on === undefined),
      Planner: [
        { label: 'Send a mission', press: () => farm.planner.sendWebhook(farm.webhookUrl, [task]) },
      ],
    },
  };
}

const farmPanel = ({ farm, cameraRig, pushRelay }) => ({
  title: 'Whole farm',
  note: '',
  rows: {
    Cameras: choices(cameraRig, 'mode', CAMERA_MODES),
    Planner: choices(
      farm.planner,
      'fault',
      [null, 'down', 'slow', 'wrong'],
      (name) => name ?? 'working',
    ),
    Notifications: choices(pushRelay, 'permission', ['granted', 'denied']),
  },
});

/** Serves the page on which someone trying the app works the stand-ins, on loopback only. */
export function startControls(standIns, port) {
  const { farm, cameraRig } = standIns;
  const panels = () => [
    ...farm.machines.map((machine) => machinePanel(machine, farm)),
    farmPanel(standIns),
  ];

  const app = express()
    .use(express.json())
    .get('/', (_request, response) => response.sendFile('page.html', { root: import.meta.dirname }))
    .get('/panels', (_request, response) => response.json(panels()))
    .post('/press', async ({ body }, response) => {
      const { rows = {} } = panels().find(({ title }) => title === body.title) ?? {};
      const button = Object.values(rows)
        .flat()
        .find(({ label }) => label === body.label);
      await button?.press();
      response.sendStatus(button ? 204 : 404);
    })
    .post('/pair', async ({ body }, response) => {
      const name = `Kit ${farm.machines.length + 1}`;
      try {
        farm.machines.push(await pairMachine(body.code, { name, cameras: cameraRig.cameras }));
        response.send(`Paired, and listed here as ${name}.`);
      } catch (error) {
        response.status(400).send(error.message);
      }
    });
  return serve(app, { port });
}
