import { exitWith } from '../../emulator/setupProblem.js';
import { startSite } from './site.js';

export default async function globalSetup() {
  const site = await startSite().catch(exitWith);
  process.env.APP_URL = site.url;
  return site.stop;
}
