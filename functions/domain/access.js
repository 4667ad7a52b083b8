import { array, boolean, number, object, string } from 'yup';
import { idSchema } from './ids.js';
import { LIMITS } from './limits.js';
import { widthSchema } from './missionConfig.js';

/** Each role may do all that those before it may. */
export const ROLES = ['viewer', 'operator', 'manager'];

export const hasRole = (person, role) => ROLES.indexOf(person?.role) >= ROLES.indexOf(role);
export const canControl = (person) => hasRole(person, 'operator');
export const canManage = (person) => hasRole(person, 'manager');

/** What an ID token's claims grant: no role means viewer, and no farm means no machines. */
export const accessFromClaims = ({ role, orgId }) => ({
  role: ROLES.includes(role) ? role : 'viewer',
  orgId: orgId ?? null,
});

export const isCurrentMember = (member, now) =>
  Boolean(member) && (member.until === null || now < member.until);

export const mayUseMachine = ({ machineIds }, machineId) =>
  machineIds === null || machineIds.includes(machineId);

export const nameSchema = string()
  .typeError('Enter a name')
  .trim()
  .required('Enter a name')
  .max(60, 'A name can have at most 60 characters');

export const emailSchema = string()
  .typeError('Enter an e-mail address')
  .trim()
  .lowercase()
  .required('Enter an e-mail address')
  .max(254, 'This e-mail address is too long')
  .email('This is not an e-mail address');

/** A manager runs the whole farm with no end date, so the last one can never lapse. */
const unlessManager = (schema) =>
  schema
    .nullable()
    .default(null)
    .when('role', { is: 'manager', then: (limit) => limit.transform(() => null) });

export const membershipSchema = object({
  role: string().required('Choose a role').oneOf(ROLES, 'Choose a role'),
  machineIds: unlessManager(
    array(idSchema.required()).min(1, 'Choose at least one machine').max(LIMITS.machinesPerFarm),
  ),
  until: unlessManager(number().typeError('The end of access must be a date').integer().positive()),
});

export const implementSchema = (showWidth) =>
  object({
    name: nameSchema,
    defaultWidthM: widthSchema(showWidth),
    retired: boolean().default(false),
  });
