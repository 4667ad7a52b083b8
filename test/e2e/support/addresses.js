export const machineAt = ({ id }, ...screen) => ['/machines', id, ...screen].join('/');

export const missionAt = ({ id }, screen) => `/missions/${id}/${screen}`;

export const checklistOf = (mission) => missionAt(mission, `pre-start/${mission.hash}`);
