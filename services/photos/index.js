export const createPhotoService = () => null;
