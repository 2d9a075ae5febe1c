import { deleteAccount } from './deleteAccount.js';
import { exportAccountPage, exportAccountSummary } from './exportAccount.js';
import { finishAccountDeletions } from './purgeAccount.js';

export const account = {
  callables: { deleteAccount, exportAccountPage, exportAccountSummary },
  schedules: {
    finishAccountDeletions: {
      options: { schedule: '*/15 * * * *', timeoutSeconds: 540 },
      run: finishAccountDeletions,
    },
  },
};
