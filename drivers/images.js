export const images = null;
