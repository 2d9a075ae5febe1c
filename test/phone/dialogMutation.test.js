import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { Refusal } from '../../functions/game/refusals/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { AccountContext, ServicesContext } from '../../services/hooks/context.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { createQueryClient } from '../../services/platform/queryCache.js';

jest.useFakeTimers();

const runAndFlush = (callback) =>
  act(async () => {
    callback();
    await jest.advanceTimersByTimeAsync(10);
  });

const createAccount = () => ({ queryClient: createQueryClient() });

/** Sends a dialog's request, and closes the dialog before `request` is settled. */
async function closeDuringRequest(options) {
  const request = {};
  const mutationFn = jest.fn(
    () => new Promise((resolve, reject) => Object.assign(request, { resolve, reject })),
  );
  const [showToast, onSuccess, onDone] = [jest.fn(), jest.fn(), jest.fn()];
  const session = { store: createStore(() => ({ account: createAccount() })) };
  const getAccount = () => session.store.getState().account;
  const wrapper = ({ children }) => (
    <ServicesContext value={{ session, uiEvents: { showToast } }}>
      <AccountContext value={getAccount()}>
        <QueryClientProvider client={getAccount().queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </ServicesContext>
  );
  const hookOptions = { title: 'Coffee', mutationFn, onSuccess, onDone, ...options };
  const openDialog = (mutationKey = ['redeem', 'coffee']) =>
    renderHook(() => useDialogMutation({ mutationKey, ...hookOptions }), { wrapper });

  const dialog = openDialog();
  await runAndFlush(dialog.result.current.mutate);
  dialog.unmount();
  return { request, session, mutationFn, showToast, onSuccess, onDone, openDialog };
}

test('the result of a closed dialog is applied', async () => {
  const { request, onSuccess } = await closeDuringRequest();

  await runAndFlush(() => request.resolve('result'));

  expect(onSuccess.mock.calls).toEqual([['result']]);
});

test('the success of a closed dialog is shown in a toast', async () => {
  const { request, showToast } = await closeDuringRequest({ closedSuccessText: 'Issued' });

  await runAndFlush(request.resolve);

  expect(showToast.mock.calls).toEqual([['Coffee\nIssued', 'success']]);
});

test('the failure of a closed dialog is shown in a toast', async () => {
  const { request, showToast } = await closeDuringRequest();

  await runAndFlush(() => request.reject(new Refusal('unreachable')));

  expect(showToast.mock.calls).toEqual([[`Coffee\n${formatRefusal('unreachable')}`, 'danger']]);
});

test('the result of a closed dialog does not close another dialog', async () => {
  const { request, onDone, openDialog } = await closeDuringRequest();
  openDialog(['redeem', 'tea']);

  await runAndFlush(request.resolve);

  expect(onDone).not.toHaveBeenCalled();
});

test('a reopened dialog sends no second request', async () => {
  const { mutationFn, openDialog } = await closeDuringRequest();

  await runAndFlush(openDialog().result.current.mutate);

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

test('a reopened dialog receives the result', async () => {
  const { request, onDone, openDialog } = await closeDuringRequest();
  openDialog();

  await runAndFlush(() => request.resolve('result'));

  expect(onDone.mock.calls).toEqual([['result']]);
});

test('a reopened dialog receives the failure', async () => {
  const { request, openDialog } = await closeDuringRequest();
  const { result } = openDialog();

  await runAndFlush(() => request.reject(new Refusal('unreachable')));

  expect(result.current).toMatchObject({ isPending: false, error: { reason: 'unreachable' } });
});

test('a result after sign-out is not applied', async () => {
  const { request, session, onSuccess } = await closeDuringRequest();
  session.store.setState({ account: null });

  await runAndFlush(request.resolve);

  expect(onSuccess).not.toHaveBeenCalled();
});

test('a failure after sign-out shows no toast', async () => {
  const { request, session, showToast } = await closeDuringRequest();
  session.store.setState({ account: null });

  await runAndFlush(() => request.reject(new Refusal('unreachable')));

  expect(showToast).not.toHaveBeenCalled();
});

test('a result does not close the dialog of the next account', async () => {
  const { request, session, onDone, openDialog } = await closeDuringRequest();
  session.store.setState({ account: createAccount() });
  openDialog();

  await runAndFlush(request.resolve);

  expect(onDone).not.toHaveBeenCalled();
});
