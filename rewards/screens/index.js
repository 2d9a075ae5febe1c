export const rewardsTabScreens = {};

/** Available with and without an account. */
export const partnerScreens = {};
