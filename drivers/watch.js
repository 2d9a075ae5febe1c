export const watch = null;
