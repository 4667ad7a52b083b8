import { randomUUID } from 'node:crypto';

/** Posts JSON, and gives `{ status, body }` whatever the status. */
export async function postJson(url, body, bearer) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(bearer && { Authorization: `Bearer ${bearer}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

export const endpointUrl = (name) => `${process.env.FUNCTIONS_URL}/${name}`;

/** Calls a callable function. A refusal is thrown, with a `code` such as 'permission-denied'. */
export async function call(name, data = {}, idToken = undefined) {
  const { body } = await postJson(endpointUrl(name), { data }, idToken);
  if (!body.error) return body.result;
  const code = body.error.status.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(body.error.message), { code });
}

const authUrl = (path) => `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${path}`;

/** The Auth emulator takes the word "owner" for the project's admin credentials. */
async function askAuth(action, request) {
  const url = authUrl(`identitytoolkit.googleapis.com/v1/accounts:${action}`);
  const { body } = await postJson(url, request, 'owner');
  if (body.error) throw new Error(`${action} failed: ${body.error.message}`);
  return body;
}

export const madeUpEmail = (word) => `${word}-${randomUUID().slice(0, 8)}@farm.example`;

/** Registers an account that belongs to no farm, and gives its login. */
export async function makeAccount({
  email = madeUpEmail('person'),
  password = randomUUID(),
  emailVerified = true,
} = {}) {
  await askAuth('signUp', { email, password, emailVerified });
  return { email, password };
}

/** A signed-in person. Their `idToken` holds the claims of this moment, and lasts an hour. */
export async function signIn({ email, password }) {
  const { localId, idToken } = await askAuth('signInWithPassword', { email, password });
  return {
    uid: localId,
    email,
    password,
    idToken,
    call: (name, data) => call(name, data, idToken),
  };
}

/** Does what the owner of an address would with the newest set-password mail, if there is one. */
export async function setPasswordByMail(email) {
  const inbox = await fetch(authUrl(`emulator/v1/projects/${process.env.GCLOUD_PROJECT}/oobCodes`));
  const mail = (await inbox.json()).oobCodes.findLast(
    (sent) => sent.email === email && sent.requestType === 'PASSWORD_RESET',
  );
  if (!mail) return null;
  const password = randomUUID();
  await askAuth('resetPassword', { oobCode: mail.oobCode, newPassword: password });
  return { email, password };
}
