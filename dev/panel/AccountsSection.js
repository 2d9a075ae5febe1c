import { useState } from 'react';

import { PROJECT, urlOf } from '../addresses.js';
import { logins } from '../logins.js';
import { samplePartners } from '../partners.js';
import { Section, useActionRunner } from './controls.js';

/** Follows the latest password reset link from the Auth emulator. Returns the account's address. */
async function followResetLink(newPassword) {
  const { oobCodes } = await (
    await fetch(`${urlOf('auth')}/emulator/v1/projects/${PROJECT}/oobCodes`)
  ).json();
  const resetRequest = oobCodes.findLast(({ requestType }) => requestType === 'PASSWORD_RESET');
  if (!resetRequest) throw new Error('No password reset has been requested.');

  const resetUrl = new URL(resetRequest.oobLink);
  resetUrl.searchParams.set('newPassword', newPassword);
  const response = await fetch(resetUrl);
  if (!response.ok)
    throw new Error(`The Auth emulator refused the reset with status ${response.status}.`);
  return resetRequest.email;
}

export function AccountsSection({ drivers }) {
  const { runAction, errorText } = useActionRunner();
  const [resetEmail, setResetEmail] = useState(null);
  const submitReset = (formData) =>
    runAction(async () => setResetEmail(await followResetLink(formData.get('password'))));

  return (
    <Section title="Test logins" errorText={errorText}>
      <div className="buttons">
        {Object.values(logins).map(({ name, email, password, about }) => (
          <button
            key={email}
            title={`${email}: ${about}`}
            onClick={() => runAction(() => drivers.auth.signInWithEmail(email, password))}
          >
            {name}
          </button>
        ))}
      </div>
      <form action={submitReset}>
        <input
          name="password"
          aria-label="New password"
          placeholder="New password"
          minLength={8}
          required
        />
        <button>Open the reset link</button>
      </form>
      {resetEmail && <p>The password of {resetEmail} was changed.</p>}
      <p>
        Shop PINs:{' '}
        {samplePartners
          .map(({ name, pin, shopCode }) => `${name} ${pin} (code ${shopCode})`)
          .join(', ')}
      </p>
    </Section>
  );
}
