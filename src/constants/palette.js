const FOREST = '#012b13';
const LIME = '#c8d94d';
const WHITE = '#ffffff';

const SOLID = {
  ok: { solid: '#2e7d32', onSolid: WHITE },
  warning: { solid: '#ff9800', onSolid: FOREST },
  fault: { solid: '#d32f2f', onSolid: WHITE },
  unknown: { solid: '#667062', onSolid: WHITE },
  info: { solid: '#034d26', onSolid: WHITE },
};

const BRAND = {
  accent: LIME,
  onAccent: FOREST,
  onHeader: LIME,
  onHeaderMuted: '#d5e0c8',
  outline: '#7d8c6f',
  holdFill: '#8e1414',
  viewfinder: '#050a06',
  onViewfinder: '#e9f0e2',
};

export const LIGHT = {
  colors: {
    ...BRAND,
    header: FOREST,
    primary: '#034d26',
    onPrimary: WHITE,
    background: '#f8faf5',
    surface: WHITE,
    surfaceVariant: '#edf2e4',
    onSurface: FOREST,
    onSurfaceVariant: '#5a6b4d',
    outlineVariant: '#dfe6d5',
    shadow: 'rgba(1, 43, 19, 0.12)',
    backdrop: 'rgba(1, 20, 9, 0.55)',
  },
  tones: {
    ok: { ...SOLID.ok, soft: '#e8f5e9', onSoft: '#2e7d32' },
    warning: { ...SOLID.warning, soft: '#fff3e0', onSoft: '#8a5300' },
    fault: { ...SOLID.fault, soft: '#ffebee', onSoft: '#c62828' },
    unknown: { ...SOLID.unknown, soft: '#eceeea', onSoft: '#535c50' },
    info: { ...SOLID.info, soft: '#eef4d3', onSoft: '#034d26' },
  },
  map: {
    ground: '#e7e9dc',
    field: '#f7f6e4',
    boundary: '#034d26',
    route: '#8d9a7c',
    swath: '#8cc152',
    covered: '#8cc152',
    earlierSwath: '#b7cdc4',
    trail: '#1b5e20',
    doubled: '#2c6b2f',
    missed: '#fbc0bd',
    marker: FOREST,
    onMarker: LIME,
    staleMarker: '#667062',
    halo: WHITE,
    label: FOREST,
    operator: '#1565c0',
    startPoint: '#6a3fb5',
    hazard: '#ff9800',
  },
};

export const NIGHT = {
  colors: {
    ...BRAND,
    header: '#04200f',
    primary: LIME,
    onPrimary: FOREST,
    background: '#0a140d',
    surface: '#15231a',
    surfaceVariant: '#213226',
    onSurface: '#e9f0e2',
    onSurfaceVariant: '#a7b79b',
    outlineVariant: '#2c3e31',
    shadow: 'rgba(0, 0, 0, 0.5)',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    ok: { ...SOLID.ok, soft: '#17361d', onSoft: '#93d897' },
    warning: { ...SOLID.warning, soft: '#3a2a0c', onSoft: '#ffc670' },
    fault: { ...SOLID.fault, soft: '#431a1a', onSoft: '#ffaaa3' },
    unknown: { ...SOLID.unknown, soft: '#28312a', onSoft: '#bcc5b7' },
    info: { ...SOLID.info, soft: '#28381a', onSoft: '#d7e57a' },
  },
  map: {
    ground: '#0e1811',
    field: '#1c2b1e',
    boundary: '#9db58a',
    route: '#5d7058',
    swath: '#3f8a3a',
    covered: '#3f8a3a',
    earlierSwath: '#35524b',
    trail: '#b5e08c',
    doubled: '#c3e07a',
    missed: '#63262f',
    marker: LIME,
    onMarker: FOREST,
    staleMarker: '#8d978a',
    halo: '#0a140d',
    label: '#e9f0e2',
    operator: '#64b5f6',
    startPoint: '#b79cf0',
    hazard: '#ff9800',
  },
};

/** A phone map's layers, from the ground up. The photograph under them is the same at night. */
export const OVER_SATELLITE = {
  field: 'rgba(1, 43, 19, 0.25)',
  route: 'rgba(255, 255, 255, 0.7)',
  missed: 'rgba(251, 192, 189, 0.8)',
  covered: 'rgba(140, 193, 82, 0.75)',
  doubled: 'rgba(20, 80, 30, 0.9)',
  earlierSwath: 'rgba(183, 205, 196, 0.9)',
  swath: 'rgba(140, 193, 82, 0.75)',
  trail: '#f4ffb0',
  boundary: WHITE,
};
