import { parseArgs } from 'node:util';
import { idSchema } from '@swathline/domain/ids.js';
import { string } from 'yup';
import { connectPlanner, createFarm } from '../services/farms.js';

const USAGE = `Usage:
  npm run farm -- create --name NAME --email ADDRESS
  PLANNER_KEY=... npm run farm -- planner --farm ID --url URL`;

// The key travels with every request, so it leaves this computer only under TLS.
const plannerUrl = string()
  .required('Give the address of the planner with --url.')
  .matches(/^(https:\/\/\S|http:\/\/(localhost|127\.0\.0\.1)[:/])/, 'The address must be https.');
const plannerKey = string()
  .required("Put the planner's key in PLANNER_KEY.")
  .min(16, 'PLANNER_KEY must have at least 16 characters.');

const ACTIONS = {
  async create({ name, email }) {
    const { orgId } = await createFarm({ name, email });
    return `Created farm ${orgId}.\n${email} is its manager, and sets a password with "Forgot password?" in the app.`;
  },
  async planner({ farm, url }) {
    await connectPlanner(idSchema.label('--farm').required().validateSync(farm), {
      url: plannerUrl.validateSync(url),
      key: plannerKey.validateSync(process.env.PLANNER_KEY),
    });
    return `Connected. The planner sends its webhook to plannerWebhook?farm=${farm}.`;
  },
};

try {
  const text = { type: 'string' };
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { name: text, email: text, farm: text, url: text },
  });
  if (!Object.hasOwn(ACTIONS, positionals[0])) throw new Error(USAGE);
  console.log(await ACTIONS[positionals[0]](values));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
