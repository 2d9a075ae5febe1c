export const PROJECT = 'demo-cobblehop';
export const HOST = '127.0.0.1';

/** The emulators' ports are also in firebase.json. */
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  inspector: 9339,
  hub: 4400,
  logging: 4500,
  control: 8790,
  web: 8081,
};

export const urlOf = (name) => `http://${HOST}:${PORTS[name]}`;

export const FUNCTIONS_URL = `${urlOf('functions')}/${PROJECT}/us-central1`;
