export const account = { callables: {} };
