import { t } from '../i18n/index.js';

export const getAlwaysSharedText = () =>
  t('Friends always see your name, your level, and your points for this week and last.');
