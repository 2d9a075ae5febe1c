import { deletePhoto, savePhoto } from './changePhoto.js';

export const photos = { callables: { savePhoto, deletePhoto } };
