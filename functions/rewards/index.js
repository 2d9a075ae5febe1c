export const rewards = { callables: {} };
