export const createSocialAuthStandIn = () => null;
