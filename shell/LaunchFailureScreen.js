import { t } from '../i18n/index.js';
import { logErrorAs } from '../services/diagnostics/log.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Screen } from '../ui/Screen.js';
import { colors } from '../ui/theme.js';

/** Replaces the whole app, so it offers the diagnostics that are otherwise in Settings. */
export function LaunchFailureScreen({ diagnostics, onRetry }) {
  return (
    <Screen
      footer={
        <Button
          title={t('Share diagnostics')}
          variant="secondary"
          onPress={() => diagnostics.shareLog().catch(logErrorAs('share-failed'))}
        />
      }
    >
      <EmptyState
        icon="construction"
        iconColor={colors.caution}
        title={t('Cobblehop couldn’t start')}
        text={t('What you have recorded is safe on this phone.')}
        actionTitle={t('Try again')}
        onAction={onRetry}
      />
    </Screen>
  );
}
