import { v5 as uuidV5 } from 'uuid';

export const placeIdOf = (osmRef) => uuidV5(`https://www.openstreetmap.org/${osmRef}`, uuidV5.URL);
