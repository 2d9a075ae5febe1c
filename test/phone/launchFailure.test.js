import { fireEvent, render, screen } from '@testing-library/react-native';

import { notifications } from '../../drivers/notifications.js';
import { launchApp } from './support/launchApp.js';

// Fake timers keep Firebase's retries from outliving the test.
jest.useFakeTimers();
for (const level of ['warn', 'error']) jest.spyOn(console, level).mockImplementation(() => {});
const getPermission = jest
  .spyOn(notifications, 'getPermission')
  .mockRejectedValue(new Error('Injected error'));

const App = launchApp({ appState: 'active' });

test('Try again starts the services anew after a failed launch', async () => {
  render(<App />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  getPermission.mockRestore();
  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
