import { ground } from './ground/index.js';
import { account } from './account/index.js';
import { activities } from './activities/index.js';
import { discoveries } from './discoveries/index.js';
import { friends } from './friends/index.js';
import { history } from './history/index.js';
import { multipliers } from './multipliers/index.js';
import { photos } from './photos/index.js';
import { profiles } from './profiles/index.js';
import { reports } from './reports/index.js';
import { rewards } from './rewards/index.js';

const subjects = [
  account,
  activities,
  discoveries,
  friends,
  ground,
  history,
  multipliers,
  photos,
  profiles,
  reports,
  rewards,
];
const gather = (kind) => Object.assign({}, ...subjects.map((subject) => subject[kind]));

export const callables = gather('callables');
export const schedules = gather('schedules');
