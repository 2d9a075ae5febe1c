export const WatchFace = () => null;
