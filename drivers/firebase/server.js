import { httpsCallable } from 'firebase/functions';

import { Refusal } from '../../functions/game/refusals/index.js';

/** The SDK gives a failed request and an HTTP 500 the same code, but ends its message with the status. */
function getReason({ code, message }) {
  const httpStatus = /\[(\d+)\]$/.exec(message)?.[1];
  const didTimeOut = code === 'functions/deadline-exceeded' && !httpStatus;
  if (httpStatus === '0' || didTimeOut) return 'unreachable';
  return code === 'functions/unauthenticated' ? 'signed-out' : 'server-error';
}

export const createServerDriver = (functions) => ({
  async callFunction(name, data) {
    try {
      return (await httpsCallable(functions, name)(data)).data;
    } catch (error) {
      if (error.details?.reason) throw new Refusal(error.details.reason, error.details);
      throw new Refusal(getReason(error), { functionsCode: error.code });
    }
  },
});
