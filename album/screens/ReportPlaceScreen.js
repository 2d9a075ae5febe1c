import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { reportForm } from '../../functions/game/inputs/report.js';
import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useAlbumEntries } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';
import { Dialog } from '../../ui/Dialog.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { FormField } from '../../ui/FormField.js';
import { FittedText } from '../../ui/FittedText.js';
import { Notice } from '../../ui/Notice.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { ReportedNotice } from '../../ui/ReportedNotice.js';
import { Screen } from '../../ui/Screen.js';
import { colors, space } from '../../ui/theme.js';
import { useSchemaForm } from '../../ui/useSchemaForm.js';
import { ProblemField } from '../components/ProblemField.js';

/** Asks for confirmation before any navigation removes the screen while `hasNote`. */
function DiscardNoteGuard({ navigation, hasNote }) {
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasNote, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function discardReport() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      title={t('Discard this report?')}
      text={t('It hasn’t been sent yet.')}
      actions={[{ title: t('Discard'), variant: 'danger', onPress: discardReport }]}
      dismissTitle={t('Keep writing')}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}

export function ReportPlaceScreen({ navigation, route }) {
  const { placeId } = route.params;
  // The name comes only from the album, so an undiscovered place stays anonymous.
  const entry = useAlbumEntries()[placeId];
  const placeName = entry && getPlaceName(entry);
  const { mutateAsync: reportPlace, isSuccess } = useFunctionMutation('reportPlace');
  const { control, submitForm, isSubmitting, submitError } = useSchemaForm({
    schema: reportForm,
    defaultValues: { problem: null, note: '' },
    onSubmit: (values) => reportPlace({ placeId, ...values }),
  });
  const note = useWatch({ control, name: 'note' });

  if (isSuccess) {
    return (
      <Screen
        title={t('Report a problem')}
        footer={<Button title={t('Done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon="check"
          iconColor={colors.goText}
          title={t('Thanks for telling us')}
          text={t('Your report has gone to the people who look after this city’s map.')}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Notice tone="danger" text={submitError} />
      <Button title={t('Send report')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );

  return (
    <Screen title={t('Report a problem')} footer={footer}>
      {!submitError && <OfflineNotice text={t('You’re offline. A report needs a connection.')} />}
      <ReportedNotice placeId={placeId} />
      <FittedText variant="section">
        {placeName
          ? t('What’s the matter with {name}?', { name: placeName })
          : t('What’s the matter with this place?')}
      </FittedText>
      <ProblemField control={control} />
      <FormField
        control={control}
        name="note"
        label={t('Details (optional)')}
        placeholder={t('What did you find there?')}
        multiline
        autoCapitalize="sentences"
        autoCorrect
        style={styles.note}
      />
      <DiscardNoteGuard navigation={navigation} hasNote={note.trim() !== ''} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 104, paddingTop: space.gap, paddingBottom: space.gap, verticalAlign: 'top' },
});
