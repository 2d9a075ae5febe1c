import { colors } from '../ui/theme.js';
import { HOST, PORTS } from './addresses.js';

const LOCK_NAME = 'dev/phone';

function createWaitingMessage() {
  // Another origin has its own storage, so it is a separate phone.
  const otherHost = location.hostname === HOST ? 'localhost' : HOST;
  const link = Object.assign(document.createElement('a'), {
    href: `http://${otherHost}:${PORTS.web}`,
    textContent: 'open a second phone',
    style: `color: ${colors.link}`,
  });
  const message = Object.assign(document.createElement('p'), {
    style: `position: fixed; inset: 0; margin: 0; padding: 32px; font: 16px sans-serif;
      color: ${colors.text}; background: ${colors.screen}`,
  });
  message.append('This phone is open in another tab. Close that tab, or ', link, '.');
  return message;
}

/**
 * Resolves once no other tab runs the app, and holds the lock until this tab closes. Tabs share the
 * simulated phone's storage, so two running apps would write to the same recording.
 */
export async function acquireTabLock() {
  const message = createWaitingMessage();
  const { held: heldLocks } = await navigator.locks.query();
  if (heldLocks.some(({ name }) => name === LOCK_NAME)) document.body.append(message);

  await new Promise((resolve) => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise(() => {});
    });
  });
  message.remove();
}
