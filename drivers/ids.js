import { randomUUID } from 'expo-crypto';

export const ids = { createUuid: randomUUID };
