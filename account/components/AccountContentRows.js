import { t } from '../../i18n/index.js';
import { ListRow } from '../../ui/ListRow.js';

const getContentGroups = () => [
  {
    icon: 'route',
    title: t('Walks and rides'),
    subtitle: t('Every route, its statistics and your cobbles'),
  },
  { icon: 'photo-library', title: t('Your album'), subtitle: t('Discoveries, photos and reports') },
  { icon: 'redeem', title: t('What you’ve earned'), subtitle: t('Points, badges and vouchers') },
  { icon: 'person', title: t('Your profile'), subtitle: t('Name, e-mail address and friends') },
];

/** Lists what the server holds for an account. */
export function AccountContentRows({ iconColor }) {
  return getContentGroups().map((group) => (
    <ListRow key={group.title} iconColor={iconColor} {...group} />
  ));
}
