import * as Haptics from 'expo-haptics';

const FEEDBACK_PLAYERS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const haptics = { playFeedback: (kind) => FEEDBACK_PLAYERS[kind]() };
