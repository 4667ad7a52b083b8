export const START_MODES = [
  { value: 'nearest', label: 'Nearest' },
  { value: 'chosen', label: 'Chosen on the map' },
];

export const OBSTACLE_ACTIONS = [
  { value: 'stop', label: 'Stop' },
  { value: 'slow', label: 'Slow down' },
];
