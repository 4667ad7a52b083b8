// Plays Cloud Scheduler, for which there is no emulator.

import { watchConnections, writeReports } from '../../functions/index.js';
import { reportReady } from './child.js';
import './mendListeners.js';

function fire() {
  for (const schedule of [watchConnections, writeReports]) {
    schedule.run({ scheduleTime: new Date().toISOString() }).catch(console.error);
  }
}

reportReady();
fire();
setInterval(fire, 60_000);
