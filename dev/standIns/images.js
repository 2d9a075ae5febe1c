export const createImagesStandIn = () => null;
