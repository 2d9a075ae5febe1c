import { nameForm } from '../../functions/game/inputs/profile.js';
import { t } from '../../i18n/index.js';
import { useAccount, useServices } from '../../services/hooks/context.js';
import { useSource } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { DisplayNameField } from '../components/DisplayNameField.js';
import { HowItWorksCard } from '../components/HowItWorksCard.js';

function NewProfileForm({ onDeleteAccount }) {
  const { profile, callFunction, drivers } = useAccount();

  async function createProfile({ displayName }) {
    profile.patchDocument(
      await callFunction('createProfile', { displayName, timeZone: drivers.clock.getTimeZone() }),
    );
  }
  const form = useSchemaForm({
    schema: nameForm,
    defaultValues: { displayName: '' },
    onSubmit: createProfile,
  });

  return (
    <>
      <Card title={t('What shall we call you?')}>
        <DisplayNameField form={form} />
        <Notice tone="danger" text={form.submitError} />
        <Button
          title={t('Start exploring')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
      <HowItWorksCard />
      <Button title={t('Delete account')} variant="link" isCompact onPress={onDeleteAccount} />
    </>
  );
}

/** Shown until the account has a profile. The form appears only once the server reports none. */
export function ChooseNameScreen({ navigation }) {
  const { session } = useServices();
  const profileQuery = useSource(useAccount().profile);

  return (
    <Screen
      title={t('Welcome')}
      hasBackButton={false}
      headerRight={
        <Button title={t('Sign out')} variant="link" isCompact onPress={session.signOut} />
      }
    >
      <QueryBoundary
        query={profileQuery}
        offlineText={t('Connect once to fetch your profile. After that, Cobblehop works offline.')}
      >
        {() => <NewProfileForm onDeleteAccount={() => navigation.navigate('DeleteAccount')} />}
      </QueryBoundary>
    </Screen>
  );
}
