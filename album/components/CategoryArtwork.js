import { StyleSheet, View } from 'react-native';

import { CategoryIcon } from '../../ui/IconTile.js';
import { categories, tint } from '../../ui/theme.js';

/** Fills its parent with the icon and colour of `category`, in place of a photo. */
export function CategoryArtwork({ category, iconSize }) {
  const backgroundColor = tint(categories[category].color);
  return (
    <View
      testID="category-artwork"
      style={[StyleSheet.absoluteFill, styles.artwork, { backgroundColor }]}
    >
      <CategoryIcon category={category} size={iconSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
});
