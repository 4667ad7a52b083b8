/** Where `npm run dev` listens. */
export const DEV_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  controls: 8090,
  cameras: 8091,
  signOn: 8092,
  push: 8093,
};
