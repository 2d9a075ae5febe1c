export const PROJECT = 'demo-cobblehop';
export const HOST = '127.0.0.1';

const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  inspector: 9339,
  eventarc: 9298,
  tasks: 9499,
  hub: 4400,
  logging: 4505,
  control: 8790,
  web: 8081,
};

/** Added to every port. The page reads it from its own address, so one build serves any stack. */
export const PORT_OFFSET = globalThis.location
  ? Number(location.port) - BASE_PORTS.web
  : Number(process.env.COBBLEHOP_PORT_OFFSET ?? 0);

export const PORTS = Object.fromEntries(
  Object.entries(BASE_PORTS).map(([name, port]) => [name, port + PORT_OFFSET]),
);

export const urlOf = (name) => `http://${HOST}:${PORTS[name]}`;

export const FUNCTIONS_URL = `${urlOf('functions')}/${PROJECT}/us-central1`;
