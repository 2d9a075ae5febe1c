export const photos = { callables: {} };
