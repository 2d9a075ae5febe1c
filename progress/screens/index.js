export const progressTabScreens = {};
