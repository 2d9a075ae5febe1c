import { useState } from 'react';

import { logins } from '../logins.js';
import { followResetLink, followVerificationLink } from '../mailLinks.js';
import { samplePartners } from '../partners.js';
import { Section, useActionRunner } from './controls.js';

export function AccountsSection({ drivers }) {
  const { runAction, errorText } = useActionRunner();
  const [resetEmail, setResetEmail] = useState(null);
  const [verifiedEmail, setVerifiedEmail] = useState(null);
  const verifyEmail = () => runAction(async () => setVerifiedEmail(await followVerificationLink()));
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
      <div className="buttons">
        <button onClick={verifyEmail}>Open the verification link</button>
      </div>
      {verifiedEmail && <p>{verifiedEmail} is verified.</p>}
      <p>
        Shop PINs:{' '}
        {samplePartners
          .map(({ name, pin, shopCode }) => `${name} ${pin} (code ${shopCode})`)
          .join(', ')}
      </p>
    </Section>
  );
}
