import { ALERT_KEPT_MS } from '@swathline/domain/alerts.js';
import { nextUpdate } from './database.js';

export function writeAlert(tx, farm, machine, alert) {
  const { id, ...fields } = alert;
  const updatedAt = nextUpdate(alert);
  tx.replace(farm.alert(id), {
    ...fields,
    machineId: machine.id,
    machineName: machine.name,
    updatedAt,
    eraseAt: new Date(updatedAt + ALERT_KEPT_MS),
  });
  return { ...alert, updatedAt };
}
