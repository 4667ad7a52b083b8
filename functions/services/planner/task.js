import { SPEED_KMH, WIDTH_M } from '@swathline/domain/missionConfig.js';
import { OBSTACLE_CLEARANCE_M } from '@swathline/domain/planning/outline.js';
import { chooseGuidance } from './guidance.js';
import { entersAHole, readRoute } from './route.js';
import { nameOf, numberOf } from './text.js';

const OBSTACLE_NOTE = `Obstacles marked in the task are cut out of the field, with ${OBSTACLE_CLEARANCE_M} m around points and lines. Check them on the map.`;
const HOLE_NOTE = "The planner's route runs through a hole or obstacle. Check it on the map.";

const within = (value, { min, max }) => (value >= min && value <= max ? value : null);

function implementOf(implement, taskWidthM) {
  const name = nameOf(implement?.name);
  const defaultWidthM = within(numberOf(implement?.widthM), WIDTH_M) ?? taskWidthM;
  return name && defaultWidthM ? { key: nameOf(implement.id) ?? name, name, defaultWidthM } : null;
}

/** Joins what a reader found with what the planner's entry states. */
export function buildTask(name, content, entry) {
  const { field, lines, patterns } = content;
  // A route's own spacing outranks the implement's width. Planners write 0 for one not known.
  const statedWidthM = [
    entry.widthM,
    lines && content.widthM,
    entry.implement?.widthM,
    content.widthM,
  ]
    .map(numberOf)
    .find(Boolean);
  const statedSpeedKmh = numberOf(entry.speedKmh);
  const widthM = within(statedWidthM, WIDTH_M);
  const speedKmh = within(statedSpeedKmh, SPEED_KMH);
  const { guidance, notes } = chooseGuidance(lines ? [] : patterns, field.boundary);
  const plan = lines
    ? readRoute(lines, field, widthM)
    : { route: null, passes: 0, totalAreaHa: field.areaHa };

  return {
    name,
    field: {
      ...field,
      id: nameOf(entry.field?.id) ?? field.id,
      name: nameOf(entry.field?.name) ?? field.name ?? name,
    },
    ...plan,
    guidance,
    widthM,
    speedKmh,
    implement: implementOf(entry.implement ?? content.implement, widthM),
    customer: nameOf(entry.customer ?? content.customer),
    product: nameOf(entry.product ?? content.product),
    notes: [
      ...notes,
      plan.route && entersAHole(field.boundary, plan.route) && HOLE_NOTE,
      field.obstacles > 0 && OBSTACLE_NOTE,
      statedWidthM &&
        !widthM &&
        `The task's width of ${statedWidthM} m is out of range and is not used.`,
      statedSpeedKmh &&
        !speedKmh &&
        `The task's speed of ${statedSpeedKmh} km/h is out of range and is not used.`,
      ...content.notes,
    ].filter(Boolean),
  };
}
