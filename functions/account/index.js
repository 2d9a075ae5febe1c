import { deleteAccount } from './deleteAccount.js';
import { exportAccountPage, exportAccountSummary } from './exportAccount.js';
import { finishAccountDeletions } from './purgeAccount.js';
import { updateDisplayName } from './updateDisplayName.js';

export const account = {
  callables: { deleteAccount, exportAccountPage, exportAccountSummary, updateDisplayName },
  schedules: {
    finishAccountDeletions: {
      options: { schedule: '*/15 * * * *', timeoutSeconds: 540 },
      run: finishAccountDeletions,
    },
  },
};
