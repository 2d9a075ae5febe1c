import { MINUTE_MS } from '../../functions/game/rules.js';
import { useClock } from '../../services/hooks/time.js';

const ceilToMinute = (timeMs) => Math.ceil(timeMs / MINUTE_MS) * MINUTE_MS;

/** The time rounded up to a minute, so that an expired voucher is never shown as valid. */
export const useMinuteTimeMs = () => useClock(ceilToMinute);
