import { confirmDiscovery } from './confirmDiscovery.js';

export const discoveries = { callables: { confirmDiscovery } };
