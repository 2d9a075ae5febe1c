import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ProviderButtons } from '../../account/components/ProviderButtons.js';
import { ServicesContext } from '../../services/hooks/context.js';
import { DISABLED_OPACITY } from '../../ui/theme.js';

jest.useFakeTimers();

const AppleButton = () => null;
const socialAuth = { AppleButton, requestCredential: jest.fn(() => new Promise(() => {})) };

const flushMutation = () => act(() => jest.advanceTimersByTimeAsync(0));

async function pressAppleButton() {
  screen.UNSAFE_getByType(AppleButton).props.onPress();
  await flushMutation();
}

beforeEach(() =>
  renderAsync(
    <QueryClientProvider client={new QueryClient()}>
      <ServicesContext value={{ drivers: { socialAuth } }}>
        <ProviderButtons providerIds={['apple.com', 'google.com']} />
      </ServicesContext>
    </QueryClientProvider>,
    { wrapper: View },
  ),
);

test("Apple's button requests Apple's credential", async () => {
  await pressAppleButton();

  expect(socialAuth.requestCredential.mock.calls).toEqual([['apple.com']]);
});

describe('while a provider is pending', () => {
  beforeEach(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
    await flushMutation();
  });

  test("Apple's own button stays, dimmed", () => {
    expect(screen.UNSAFE_getByType(AppleButton).parent).toHaveStyle({ opacity: DISABLED_OPACITY });
  });

  test("Apple's button ignores a press", async () => {
    await pressAppleButton();

    expect(socialAuth.requestCredential.mock.calls).toEqual([['google.com']]);
  });
});
