import { answerPermissionPrompt } from '../simulator/device.js';

/** Reports the panel's `motionType` with each simulated fix. */
export const createMotionStandIn = ({ device, gps }) => ({
  getPermission: async () => device.getState().motionPermission,
  requestPermission: async () => answerPermissionPrompt(device, 'motionPermission'),
  watchMotion: async (listener) =>
    gps.onFixes(() => {
      const { motionPermission, motionType } = device.getState();
      if (motionPermission === 'granted' && motionType)
        listener({ type: motionType, confidence: 'high' });
    }),
});
