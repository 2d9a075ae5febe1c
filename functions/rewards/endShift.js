import { endShiftInput } from '../game/inputs/rewards.js';
import { getShiftRef } from './paths.js';

export const endShift = {
  open: true,
  input: endShiftInput,
  async run({ db, input }) {
    await getShiftRef(db, input.shiftToken).delete();
    return {};
  },
};
