import { t } from '../../i18n/index.js';
import { watchCommand, watchCommandHeader } from './commandSchemas.js';

export const PROTOCOL_VERSION = 1;

const MAX_COMMAND_LENGTH = 1000;

/** Maps each refusal reason to a sentence that is short enough for a watch. */
export const getRefusalTexts = () => ({
  'signed-out': t('Sign in to Cobblehop on your phone.'),
  'no-permission': t('Allow location for Cobblehop on your phone.'),
  'location-off': t('Switch on location on your phone.'),
  approximate: t('Turn on precise location for Cobblehop on your phone.'),
  'open-app': t('Open Cobblehop on your phone to set off.'),
  'storage-full': t('Your phone’s storage is full. Free some space.'),
  'looks-like-ride': t(
    'Were you cycling or running? Finish on your phone to choose how this is scored.',
  ),
  'stops-left': t('Your outing has stops left. Tap Finish again to end it.'),
  stale: t('That didn’t reach your phone in time. Try again.'),
  'unsupported-version': t('Update Cobblehop on your phone and your watch.'),
  malformed: t('Your phone didn’t understand that. Try again.'),
  failed: t('That didn’t work. Try again on your phone.'),
});

function parseJson(json) {
  if (typeof json !== 'string' || json.length > MAX_COMMAND_LENGTH) return null;
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Returns `{ commandId, command }`, or `{ commandId, reason }` when `json` is not a valid command. */
export function parseCommand(json) {
  const message = parseJson(json);
  const { data: header } = watchCommandHeader.safeParse(message);
  if (!header) return { commandId: null, reason: 'malformed' };

  const commandId = header.id;
  if (header.version !== PROTOCOL_VERSION) return { commandId, reason: 'unsupported-version' };
  const { data: command } = watchCommand.safeParse(message);
  return command ? { commandId, command } : { commandId, reason: 'malformed' };
}

/** A null `reason` acknowledges the command. */
export const createReply = (commandId, reason, snapshot) => ({
  version: PROTOCOL_VERSION,
  commandId,
  refusal: reason ? { reason, text: getRefusalTexts()[reason] } : null,
  snapshot,
});
