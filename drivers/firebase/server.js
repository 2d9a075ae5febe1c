import { httpsCallable } from 'firebase/functions';

import { Refusal } from '../../functions/game/refusals/index.js';

export const createServerDriver = (functions) => ({
  async callFunction(name, data) {
    try {
      return (await httpsCallable(functions, name)(data)).data;
    } catch (error) {
      // The SDK uses the same codes for offline, proxy and server errors. Only a Refusal has a `reason`.
      if (error.details?.reason) throw new Refusal(error.details.reason, error.details);
      throw new Refusal('unreachable', { functionsCode: error.code });
    }
  },
});
