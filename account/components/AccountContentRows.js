import { ListRow } from '../../ui/ListRow.js';

const CONTENT_GROUPS = [
  { icon: 'route', title: 'Walks and rides', subtitle: 'Every route and its statistics' },
  { icon: 'photo-library', title: 'Your album', subtitle: 'Discoveries, photos and reports' },
  { icon: 'redeem', title: 'What you’ve earned', subtitle: 'Points, badges and vouchers' },
  { icon: 'person', title: 'Your profile', subtitle: 'Name, e-mail address and friends' },
];

/** Lists what the server holds for an account. */
export function AccountContentRows({ iconColor }) {
  return CONTENT_GROUPS.map((group) => (
    <ListRow key={group.title} iconColor={iconColor} {...group} />
  ));
}
