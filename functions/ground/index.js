import { clearGround } from './clearGround.js';

export const ground = { callables: { clearGround } };
