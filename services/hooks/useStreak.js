import { useStore } from 'zustand';

import { streakOn, wasActive } from '../../functions/game/streak.js';
import { useAccount, useProfile } from './context.js';
import { useToday } from './time.js';

/** The streak with waiting activities counted. `isProvisional` is true when they change it. */
export function useStreak() {
  const today = useToday();
  const profile = useProfile();
  const state = useStore(useAccount().days.store);
  const streakDays = streakOn(state, today);
  return {
    streakDays,
    activeDays: state.activeDays,
    isTodayActive: wasActive(state.activeDays, today),
    isProvisional: streakDays !== streakOn(profile, today),
  };
}
