import { requireNativeModule } from 'expo';

/**
 * The native module in modules/system.
 * - Both platforms, sync: `getUptimeMs()`, which includes sleep, and `getBootId()`, a string or null.
 * - Android: sync `canScheduleExactAlarms()`, and the event `onClockChange`.
 * - iOS: `excludeFromBackup(directoryUri)` and `setSpeechSessionActive(isActive)`.
 */
export const systemModule = requireNativeModule('CobblehopSystem');
