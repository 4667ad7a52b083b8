import { COMMAND_KINDS, movesMachine } from '@swathline/domain/commands.js';
import { idSchema } from '@swathline/domain/ids.js';
import { mixed, number, object, string } from 'yup';

// A stop is never refused for a clock, count or hash, so it does not even have them read.
const forMotion = (schema) =>
  mixed().when('kind', ([kind], any) =>
    movesMachine(kind) ? schema.required() : any.nullable().strip(),
  );

export const stopInput = object({
  id: idSchema.required(),
  machineId: idSchema.required(),
  missionId: idSchema.nullable().default(null),
});

export const commandInput = stopInput.shape({
  kind: string().required().oneOf(COMMAND_KINDS),
  missionId: stopInput.fields.missionId.when('kind', {
    is: movesMachine,
    then: (schema) => schema.required(),
  }),
  deadline: forMotion(number()),
  stopCount: forMotion(number().integer()),
  hash: forMotion(idSchema),
});
