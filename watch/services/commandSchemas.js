import { z } from 'zod';

import { id, instant } from '../../functions/game/inputs/fields.js';

/** The part of a command that is the same in every protocol version. */
export const watchCommandHeader = z.object({ version: z.int(), id: z.uuid() });

export const watchCommand = watchCommandHeader.extend({
  type: z.enum(['sync', 'start-walk', 'start-ride', 'pause', 'resume', 'finish']),
  sentAt: instant,
  // Swift's JSONEncoder omits a nil field.
  activityId: id.nullable().default(null),
});
