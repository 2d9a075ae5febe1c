import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { STAMP_GRID_SIZE } from '../../functions/game/stampCodec.js';
import { Icon } from '../Icon.js';
import { categories, radius, stampInks, stampPaper } from '../theme.js';
import { buildLayerPaths } from './stampPaths.js';

const INK_BY_CATEGORY = {
  castle: 'carmine',
  palace: 'plum',
  museum: 'cobalt',
  park: 'forest',
  viewpoint: 'teal',
};
// Most places are hidden corners, so their ink varies with the place.
const VARIED_INKS = ['rose', 'rust', 'ochre', 'indigo'];

export function getInk({ placeId, category, isQuiet }) {
  if (isQuiet) return stampInks.slate;
  const variedInk = VARIED_INKS[parseInt(placeId.slice(-2), 16) % VARIED_INKS.length];
  return stampInks[INK_BY_CATEGORY[category] ?? variedInk];
}

/** The category icon on the place's outline and streets. Without `stamp`, the icon on plain ink. */
export const StampDrawing = memo(function StampDrawing({ size, stamp = '', ...place }) {
  const ink = getInk(place);
  const paths = buildLayerPaths(stamp);
  const iconSize = Math.round(size * (paths.outline ? 0.24 : 0.32));
  const iconOffset = paths.outline ? size * 0.05 : (size - iconSize) / 2;
  const footpaths = <Path d={paths.path} stroke={ink.line} strokeWidth={0.5} />;

  return (
    <View testID="category-artwork" style={[styles.drawing, { backgroundColor: ink.ground }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${STAMP_GRID_SIZE} ${STAMP_GRID_SIZE}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={paths.green} fill={ink.green} />
          <Path d={paths.water} fill={ink.water} fillRule="evenodd" />
          <Path d={paths.river} stroke={ink.water} strokeWidth={2} />
          <Path d={paths.block} fill={ink.block} />
          {footpaths}
          <Path d={paths.street} stroke={ink.line} strokeWidth={1.1} />
          <Path d={paths.main} stroke={ink.line} strokeWidth={2} />
          <Path
            d={paths.outline}
            fill={ink.water}
            fillRule="evenodd"
            transform="translate(1.2 1.2)"
          />
          <Path d={paths.outline} fill={stampPaper.sheet} fillRule="evenodd" />
          {place.category === 'park' && footpaths}
        </G>
      </Svg>
      <View
        style={[
          styles.icon,
          { top: iconOffset, left: iconOffset, width: iconSize, height: iconSize },
          { borderColor: ink.water, borderWidth: size / STAMP_GRID_SIZE },
        ]}
      >
        <Icon name={categories[place.category].icon} size={iconSize * 0.6} color={ink.block} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { overflow: 'hidden' },
  icon: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: stampPaper.sheet,
  },
});
