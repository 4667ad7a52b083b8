import { NO_RESPONSE } from '@swathline/domain/commands.js';

// How the data model's codes are shown. An entry with a tone can be spread onto a StatusBadge.

export const TONE_ICONS = {
  ok: 'checkmark-circle',
  warning: 'warning',
  fault: 'alert-circle',
  unknown: 'help-circle',
  info: 'information-circle',
};

export const MISSION_STATE_LABELS = {
  draft: { label: 'Draft', tone: 'unknown', icon: 'create' },
  ready: { label: 'Ready', tone: 'info', icon: 'flag' },
  starting: { label: 'Starting', tone: 'ok', icon: 'hourglass' },
  running: { label: 'Running', tone: 'ok', icon: 'play' },
  paused: { label: 'Paused', tone: 'warning', icon: 'pause' },
  completed: { label: 'Completed', tone: 'ok', icon: 'checkmark-circle' },
  stopped: { label: 'Stopped', tone: 'unknown', icon: 'stop' },
  failed: { label: 'Failed', tone: 'fault', icon: 'alert-circle' },
};

export const MISSION_SOURCE_LABELS = {
  cloud_task: { label: 'Imported task', icon: 'cloud-download-outline' },
  planner_mission: { label: 'From the planner', icon: 'cloud-done-outline' },
  local: { label: 'Made in the app', icon: 'copy-outline' },
};

export const CONNECTION_LABELS = {
  online: { label: 'Online', tone: 'ok', icon: 'ellipse' },
  stale: { label: 'Stale', tone: 'warning', icon: 'time' },
  offline: { label: 'Offline', tone: 'unknown', icon: 'cloud-offline' },
};

export const SYSTEM_LABELS = {
  guidance: { label: 'Guidance', icon: 'navigate' },
  gnss: { label: 'GNSS', icon: 'locate' },
  camera: { label: 'Cameras', icon: 'videocam' },
  safety: { label: 'Safety', icon: 'shield-checkmark' },
  engine: { label: 'Engine', icon: 'cog' },
  hitch: { label: 'Hitch', icon: 'link' },
};

export const LEVEL_LABELS = {
  ok: { label: 'OK', tone: 'ok' },
  warning: { label: 'Warning', tone: 'warning' },
  fault: { label: 'Fault', tone: 'fault' },
  unknown: { label: 'Unknown', tone: 'unknown' },
};

export const ALERT_TYPE_LABELS = {
  obstacle: { label: 'Obstacle', icon: 'hand-left' },
  fault: { label: 'Fault', icon: 'construct' },
  geofence: { label: 'Left the field', icon: 'exit' },
  mission_done: { label: 'Mission completed', icon: 'checkmark-done' },
  mission_failed: { label: 'Mission failed', icon: 'close-circle' },
  connection_lost: { label: 'Connection lost', icon: 'cloud-offline' },
  low_energy: { label: 'Low fuel or battery', icon: 'battery-dead' },
};

export const SEVERITY_LABELS = {
  info: { label: 'Info', tone: 'info' },
  warning: { label: 'Warning', tone: 'warning' },
  critical: { label: 'Critical', tone: 'fault' },
};

export const COMMAND_LABELS = {
  start: { label: 'Start', icon: 'play' },
  pause: { label: 'Pause', icon: 'pause' },
  resume: { label: 'Resume', icon: 'play' },
  stop: { label: 'Stop', icon: 'stop' },
  estop: { label: 'Emergency Stop', icon: 'hand-left' },
};

export const COMMAND_STATUS_LABELS = {
  pending: { label: 'Waiting for the machine', tone: 'unknown', icon: 'hourglass' },
  acked: { label: 'Acknowledged', tone: 'ok' },
  rejected: { label: 'Rejected', tone: 'fault' },
  timeout: { label: NO_RESPONSE, tone: 'warning' },
};

export const ROLE_LABELS = { viewer: 'Viewer', operator: 'Operator', manager: 'Manager' };
