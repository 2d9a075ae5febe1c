export const reports = { callables: {} };
