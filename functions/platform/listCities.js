import { directoryRef } from './paths.js';

export const listCities = async (db) =>
  Object.values((await directoryRef(db).get()).data()?.cities ?? {});
