import { activities } from './activities/index.js';
import { discoveries } from './discoveries/index.js';
import { multipliers } from './multipliers/index.js';
import { profiles } from './profiles/index.js';

const subjects = [profiles, activities, discoveries, multipliers];
const gather = (kind) => Object.assign({}, ...subjects.map((subject) => subject[kind]));

export const callables = gather('callables');
export const schedules = gather('schedules');
