// Every query that filters or sorts is here, so that a test can hold each against the indexes.
import { ACTIVE_STATES } from '@swathline/domain/missionStates.js';
import { FieldPath } from 'firebase-admin/firestore';
import { database } from './database.js';
import { members, pushTokens } from './paths.js';

export const changedSince = (collection, since) => collection.where('updatedAt', '>', since);

export const newestSince = (collection, since) =>
  changedSince(collection, since)
    .orderBy('updatedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');

export const teamOf = (farm) => members().where('orgId', '==', farm.id);

export const tokensOf = (uid) => pushTokens().where('uid', '==', uid);

export const keptMissions = (farm) => farm.missions.where('deleted', '==', false);

export const missionsOfMachine = (farm, machineId) =>
  farm.missions.where('machineId', '==', machineId);

export const alertsOfMission = (farm, mission) => farm.alerts.where('missionId', '==', mission.id);

export const commandsOfMission = (farm, mission) =>
  farm.commands(mission.machineId).where('missionId', '==', mission.id);

export const outlinesAfter = (farm, mission, n) =>
  farm.pieces(mission.id).where('n', '>', n).select('n', 'outline');

export const machinesAtWork = () =>
  database().collectionGroup('machines').where('run.state', 'in', ACTIVE_STATES);

export const unsettledMissions = () =>
  database().collectionGroup('missions').where('unsettled', '==', true);
