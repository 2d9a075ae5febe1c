import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Refusal } from '../../functions/game/refusals/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { DestructiveDialog } from '../../ui/DestructiveDialog.js';

jest.useFakeTimers();

function renderDialog(mutation) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <DestructiveDialog title="Delete it?" confirmTitle="Delete" mutation={mutation} />
    </SafeAreaInsetsContext>,
  );
}

test('confirming starts the mutation without variables', async () => {
  const mutate = jest.fn();
  renderDialog({ mutate });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(mutate.mock.calls).toEqual([[]]);
});

test('a pending mutation replaces Cancel with Close', async () => {
  renderDialog({ isPending: true });

  expect(await screen.findByRole('button', { name: 'Close' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('a failed mutation shows its error', async () => {
  renderDialog({ error: new Refusal('unreachable') });

  expect(await screen.findByText(formatRefusal('unreachable'))).toBeOnTheScreen();
});
