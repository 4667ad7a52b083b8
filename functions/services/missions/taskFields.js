import { draftConfig } from '@swathline/domain/missionConfig.js';
import { writeBlob } from '../../models/blobs.js';
import { shortHash } from '../../models/hash.js';
import { boundaryText, routeText } from '../../models/missions.js';

/** A planner's task with the ids that make importing it again find the same records. */
export function identify(task, machine) {
  const texts = {
    boundary: boundaryText(task.field.boundary),
    route: routeText(task.route),
    guidance: JSON.stringify(task.guidance),
  };
  return {
    task,
    machine,
    texts,
    id: shortHash(`${machine.id}/${task.key}`),
    implementId: task.implement && shortHash(task.implement.key),
    sourceHash: shortHash(Object.values(texts).join()),
  };
}

/** What the planner decides about a mission, in place of what `before` held. */
export function plannedFields(tx, farm, { id, task, texts, sourceHash }, before) {
  return {
    name: task.name,
    fieldId: task.field.id,
    fieldName: task.field.name,
    fieldAreaHa: task.field.areaHa,
    customer: task.customer,
    product: task.product,
    notes: task.notes,
    routeBy: task.route ? 'planner' : 'app',
    plannedWidthM: task.route ? task.widthM : null,
    passes: task.passes,
    totalAreaHa: task.totalAreaHa,
    sourceHash,
    guidance: texts.guidance,
    boundaryBlob: writeBlob(tx, farm, id, texts.boundary, before?.boundaryBlob),
    routeBlob: writeBlob(tx, farm, id, texts.route, before?.routeBlob),
  };
}

/** What a mission starts with, and an operator may then make their own. */
export const openingFields = ({ task, machine, implementId }) => ({
  machineId: machine.id,
  machineName: machine.name,
  config: draftConfig({ speedKmh: task.speedKmh, widthM: task.widthM, implementId }),
  earlierIds: [],
});
