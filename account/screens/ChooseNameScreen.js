import { nameForm } from '../../functions/game/inputs/profile.js';
import { useAccount, useServices } from '../../services/hooks/context.js';
import { useSource } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { FormField } from '../../ui/FormField.js';
import { Notice } from '../../ui/Notice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { HowItWorksCard } from '../components/HowItWorksCard.js';

function NewProfileForm() {
  const { profile, callFunction, drivers } = useAccount();

  async function createProfile({ displayName }) {
    profile.setData(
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
      <Card title="What shall we call you?">
        <FormField
          control={form.control}
          name="displayName"
          label="Display name"
          hint="3 to 20 characters. Only friends see it."
          autoCapitalize="words"
          autoComplete="nickname"
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
        <Notice tone="danger" text={form.submitError} />
        <Button title="Start exploring" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Card>
      <HowItWorksCard />
    </>
  );
}

/** Shown until the account has a profile. The form appears only once the server reports none. */
export function ChooseNameScreen() {
  const { session } = useServices();
  const profileQuery = useSource(useAccount().profile);

  return (
    <Screen
      title="Welcome"
      hasBackButton={false}
      headerRight={<Button title="Sign out" variant="link" isCompact onPress={session.signOut} />}
    >
      <QueryBoundary
        query={profileQuery}
        offlineText="Connect once to fetch your profile. After that, Cobblehop works offline."
      >
        {() => <NewProfileForm />}
      </QueryBoundary>
    </Screen>
  );
}
