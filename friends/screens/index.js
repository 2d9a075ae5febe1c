export const friendsTabScreens = {};

export const friendsRootScreens = {};
