export const friends = { callables: {} };
