import { string } from 'yup';

/** Safe as one segment of a database path, which may not begin with two underscores. */
export const ID_PATTERN = /^(?!__)[\w-]{1,128}$/;

export const idSchema = string()
  .typeError('${path} must be an id')
  .matches(ID_PATTERN, '${path} must be an id of letters, digits, - and _');
