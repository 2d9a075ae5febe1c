/** The `format` of new profiles and activities. Raise it in a release that adds a migration. */
export const DATA_FORMAT = 2;
