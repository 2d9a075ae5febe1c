import { formatError } from '../../i18n/format.js';
import { useIsOnline, useServices } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { Button } from '../../ui/Button.js';

/** Calls `functionName` for `profileId` without confirmation, and shows a failure as a toast. */
export function RelationActionButton({ functionName, profileId, title, label }) {
  const { uiEvents } = useServices();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useFunctionMutation(functionName, {
    onError: (error) => uiEvents.showToast(formatError(error), 'danger'),
  });

  return (
    <Button
      title={title}
      label={label}
      variant="link"
      isCompact
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => mutate({ profileId })}
    />
  );
}
