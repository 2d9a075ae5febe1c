import { useState } from 'react';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { describePhotoError } from '../../services/photos/picker.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Dialog } from '../../ui/Dialog.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { Sheet } from '../../ui/Sheet.js';
import { colors } from '../../ui/theme.js';
import { useSheet } from '../../ui/useSheet.js';
import { usePhotoActions } from '../hooks/usePhoto.js';

// A Sheet is not a native modal, so iOS can present the system picker while it closes.
function PhotoSourceSheet({ title, onSelect, onDismiss }) {
  return (
    <Sheet title={title} subtitle={t('Only you can see it.')} onDismiss={onDismiss}>
      <ListRow icon="photo-camera" title={t('Take a photo')} onPress={() => onSelect('camera')} />
      <ListRow
        icon="photo-library"
        title={t('Choose from gallery')}
        onPress={() => onSelect('gallery')}
      />
    </Sheet>
  );
}

function PhotoErrorNotice({ error }) {
  const { appState } = useDrivers();
  if (error.reason === 'camera-denied') {
    return (
      <Notice
        tone="caution"
        text={formatError(error)}
        actionTitle={t('Open settings')}
        onPress={appState.openSystemSettings}
      />
    );
  }
  return <Notice tone="danger" text={describePhotoError(error)} />;
}

/** "Add photo", drawn as `addButtonVariant`, or "Replace" and "Delete" when `hasPhoto`. */
export function PhotoControls({ placeId, hasPhoto, addButtonVariant }) {
  const { addPhoto, deletePhoto, isPending, error } = usePhotoActions(placeId);
  const [isSheetOpen, openSheet, closeSheet] = useSheet();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleSourceSelect(source) {
    closeSheet();
    addPhoto(source);
  }

  function handleDeleteConfirm() {
    setIsDialogOpen(false);
    deletePhoto();
  }

  const pickButtonProps = {
    icon: 'add-a-photo',
    isLoading: isPending,
    onPress: openSheet,
  };

  return (
    <>
      {error && <PhotoErrorNotice error={error} />}
      {hasPhoto ? (
        <ButtonRow>
          <Button
            title={t('Replace')}
            label={t('Replace photo')}
            variant="secondary"
            {...pickButtonProps}
          />
          <Button
            title={t('Delete')}
            label={t('Delete photo')}
            icon="delete-outline"
            variant="secondary"
            disabled={isPending}
            onPress={() => setIsDialogOpen(true)}
          />
        </ButtonRow>
      ) : (
        <Button title={t('Add photo')} variant={addButtonVariant} {...pickButtonProps} />
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          title={hasPhoto ? t('Replace your photo') : t('Add your photo')}
          onSelect={handleSourceSelect}
          onDismiss={closeSheet}
        />
      )}
      {isDialogOpen && (
        <Dialog
          icon="delete-outline"
          iconColor={colors.dangerText}
          title={t('Delete this photo?')}
          text={t('The place stays in your album, and you keep its points.')}
          actions={[{ title: t('Delete photo'), variant: 'danger', onPress: handleDeleteConfirm }]}
          dismissTitle={t('Keep it')}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
