import { render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { View } from 'react-native';

import { socialAuth } from '../../drivers/socialAuth.js';

test("AppleButton is Apple's native button, with a size and a press handler", () => {
  // On Android, where the app never shows it, the library warns.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const onPress = jest.fn();
  render(<socialAuth.AppleButton onPress={onPress} />, { wrapper: View });

  expect(screen.UNSAFE_getByType(AppleAuthenticationButton).props).toMatchObject({
    onPress,
    style: { width: '100%', height: 52 },
  });
});
