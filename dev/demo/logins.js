export const PASSWORD = 'swathline';

const loginOf = (name) => ({ email: `${name}@farm.example`, password: PASSWORD });

export const LOGINS = {
  manager: loginOf('manager'),
  operator: loginOf('operator'),
  viewer: loginOf('viewer'),
  /** Belongs to no farm. */
  newcomer: loginOf('new'),
};
