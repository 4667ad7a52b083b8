import { fromYard } from '../../test/emulator/plots.js';
import { FIELDS } from './fields.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const work = (name, implement, widthM, speedKmh, product) => (place) => ({
  ...place,
  id: `${name}, ${place.field.name}`,
  name,
  implement: { id: implement, name: implement, widthM },
  speedKmh,
  product,
});

const cultivate = work('Cultivate stubble', 'Tine cultivator', 5, 9);
const drill = work('Drill winter wheat', 'Seed drill', 4, 8, 'Winter wheat');
const roll = work('Roll seedbed', 'Ring roller', 8, 10);
const lime = work('Spread lime', 'Disc spreader', 12, 10, 'Ground limestone');
const hoe = work('Hoe sugar beet', 'Inter-row hoe', 3, 5);

/**
 * Each machine's `runs` began `agoMs` before the farm was made, and have gone on since unless
 * `stopped`. Its `ready` missions are saved, and its `toImport` tasks wait in the planner.
 */
export const FLEET = [
  {
    name: 'North Tractor',
    model: 'Fieldhand 240',
    position: fromYard([14, 10]),
    energyPct: 78,
    runs: [{ task: cultivate(FIELDS.pond), agoMs: 50 * MINUTE }],
    toImport: [cultivate(FIELDS.mill)],
  },
  {
    name: 'South Tractor',
    model: 'Fieldhand 180',
    position: fromYard([28, -16]),
    energyPct: 94,
    ready: [drill(FIELDS.long)],
    toImport: [drill(FIELDS.pond), roll(FIELDS.long)],
  },
  {
    name: 'Spreader',
    model: 'Fieldhand 120',
    position: fromYard([-12, 12]),
    energyPct: 66,
    runs: [
      { task: lime(FIELDS.mill), agoMs: 51 * HOUR },
      { task: lime(FIELDS.dyke), agoMs: 26 * HOUR },
    ],
    toImport: [lime(FIELDS.paddock)],
  },
  {
    name: 'Weeding Robot',
    model: 'Rowrunner 3',
    position: fromYard([-14, -10]),
    energyPct: 43,
    runs: [{ task: hoe(FIELDS.paddock), agoMs: 40 * MINUTE, stopped: true }],
    toImport: [hoe(FIELDS.dyke)],
  },
];
