export const createWatchStandIn = () => null;
