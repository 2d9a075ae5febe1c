export const history = { callables: {} };
