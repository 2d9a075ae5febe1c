import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from '../../drivers/haptics.js';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test('tap plays a light impact', async () => {
  await haptics.playFeedback('tap');

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test.each(['success', 'warning'])('%s plays that notification feedback', async (kind) => {
  await haptics.playFeedback(kind);

  expect(notificationAsync).toHaveBeenCalledWith(kind);
});
