import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { formatError } from '../../i18n/format.js';
import { getLanguage, t } from '../../i18n/index.js';
import { useDrivers, useServices } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';

function VerificationOffer() {
  const { auth } = useDrivers();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => auth.sendEmailVerification(getLanguage()),
  });

  return (
    <>
      {isSuccess ? (
        <Notice
          tone="success"
          icon="mark-email-read"
          text={t(
            'The link is on its way. If nothing arrives, check your spam folder and the spelling above.',
          )}
          isAnnounced
        />
      ) : (
        <Text color="muted">
          {t('Verifying is optional. It makes sure that a password reset can reach you.')}
        </Text>
      )}
      <Notice tone="danger" text={formatError(error)} />
      <Button
        title={isSuccess ? t('Send again') : t('Verify my address')}
        variant={isSuccess ? 'secondary' : 'primary'}
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}

/** The address of `user`, with its pending change or else the offer to verify it. */
export function EmailCard({ user }) {
  const { credentials } = useServices().session;
  const newEmail = useStore(credentials.store, credentials.getPendingChange)?.newEmail;
  const isChanging = Boolean(newEmail) && newEmail !== user.email;

  return (
    <Card>
      <Text variant="strong">{user.email}</Text>
      <Row>
        {user.isEmailVerified ? (
          <Tag title={t('Verified')} icon="check-circle" color="goText" />
        ) : (
          <Tag title={t('Not verified')} />
        )}
      </Row>
      {isChanging && (
        <Notice
          icon="forward-to-inbox"
          text={t(
            'Open the link we sent to {newEmail}, then sign in with that address. No link is sent if it has an account already.',
            { newEmail },
          )}
          isAnnounced
        />
      )}
      {!isChanging && !user.isEmailVerified && <VerificationOffer />}
    </Card>
  );
}
