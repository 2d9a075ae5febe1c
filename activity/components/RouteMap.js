import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { IconButton } from '../../ui/IconButton.js';
import { GroundLayer } from '../../ui/map/GroundLayer.js';
import { MiniMap } from '../../ui/map/MiniMap.js';
import { space } from '../../ui/theme.js';
import { useDecodedRoute } from '../hooks/useDecodedRoute.js';
import { useNewCobbles } from '../hooks/useNewCobbles.js';
import { RecordedRouteLayer } from '../layers/RecordedRouteLayer.js';
import { RouteLegend } from './RouteLegend.js';

/** A static preview of an activity's route. Renders nothing when the activity has no track. */
export function RouteMap({ activity, onExpand }) {
  const decodedRoute = useDecodedRoute(activity);
  const { positions } = decodedRoute;
  const newCobbleIds = useNewCobbles(activity).ids;
  if (positions.length === 0) return null;

  return (
    <View style={styles.container}>
      <MiniMap positions={positions} label={t('Map of your route')} height={240}>
        {newCobbleIds && <GroundLayer newIds={newCobbleIds} />}
        <RecordedRouteLayer decodedRoute={decodedRoute} />
      </MiniMap>
      <IconButton
        icon="open-in-full"
        label={t('Open the full map')}
        isFloating
        onPress={onExpand}
        style={styles.expandButton}
      />
      <RouteLegend decodedRoute={decodedRoute} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.tight },
  expandButton: { position: 'absolute', top: space.tight, right: space.tight },
});
