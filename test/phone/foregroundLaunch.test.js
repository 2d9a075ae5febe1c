import { render, screen } from '@testing-library/react-native';

import { launchApp } from './support/launchApp.js';

// Fake timers keep Firebase's retries from outliving the test.
jest.useFakeTimers();

const App = launchApp({ appState: 'active' });

test('the app mounts with its real drivers and shows the sign-in screen', async () => {
  render(<App />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
