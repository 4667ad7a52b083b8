export const SYSTEMS = ['guidance', 'gnss', 'camera', 'safety', 'engine', 'hitch'];
export const SYSTEM_LEVELS = ['ok', 'warning', 'fault', 'unknown'];

export const FIX_LABELS = {
  none: 'No fix',
  single: 'Single point',
  dgps: 'DGPS',
  rtk_float: 'RTK float',
  rtk_fixed: 'RTK fixed',
};

const UNKNOWN_AFTER_MS = 30_000;

/** A subsystem's level at server time `now`: `unknown` once it has gone quiet. */
export function systemLevel(machine, system, now) {
  const status = machine.systems[system];
  const fresh = status && !machine.fromCache && now - status.updatedAt < UNKNOWN_AFTER_MS;
  return fresh ? status.level : 'unknown';
}
