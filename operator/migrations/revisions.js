/** A phone stops listening to an account's documents once its profile has `revisions`. */
export const revisionsMigration = {
  id: 'revisions',
  format: 2,

  migrateAccount({ writer, ref, profile }) {
    if (!profile.revisions) writer.update(ref, { revisions: {} });
  },
};
