import { useNavigation } from '@react-navigation/native';

import { t } from '../../i18n/index.js';
import { Button } from '../../ui/Button.js';
import { useNewCobbles } from '../hooks/useNewCobbles.js';

/** Opens the postcard of `activity`, which receives no position and no order of places. */
export function ShareOutingButton({ activity }) {
  const navigation = useNavigation();
  const { mode, startedAt, validKm, points, lines } = activity;
  const cobbleCount = useNewCobbles(activity).count;
  const placeIds = lines.flatMap(({ placeId }) => placeId ?? []).sort();
  const outing = { mode, startedAt, validKm, points, cobbleCount, placeIds };
  return (
    <Button
      title={t('Share')}
      icon="ios-share"
      variant="secondary"
      onPress={() => navigation.navigate('OutingPostcard', outing)}
    />
  );
}
