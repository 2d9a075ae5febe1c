import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getFittingFontSize } from '../fitText.js';
import { Text } from '../Text.js';
import { fonts, stampPaper } from '../theme.js';
import { StampDrawing } from './StampDrawing.js';
import { buildSheetPath } from './stampPaths.js';

// In perforation holes.
const COLUMN_COUNT = 12;
const TITLED_ROW_COUNT = 16;
const MARGIN = 0.8;

export const TITLED_STAMP_ASPECT_RATIO = COLUMN_COUNT / TITLED_ROW_COUNT;

const SQUARE_SHEET_PATH = buildSheetPath(COLUMN_COUNT, COLUMN_COUNT);
const TITLED_SHEET_PATH = buildSheetPath(COLUMN_COUNT, TITLED_ROW_COUNT);
const MIN_TITLE_FONT_SIZE = 9;

/** The title is part of the print, so it scales with the stamp and not with the system's text size. */
function StampTitle({ title, width }) {
  const fittingSize = getFittingFontSize(title, width);
  const fontSize = Math.max(MIN_TITLE_FONT_SIZE, Math.min(fittingSize, 4 + width * 0.08));
  return (
    <View style={styles.titleBox}>
      <Text
        isCentered
        allowFontScaling={false}
        // On one line, a word that is still too long is truncated instead of broken.
        numberOfLines={fittingSize < MIN_TITLE_FONT_SIZE ? 1 : 2}
        style={[styles.title, { fontSize, lineHeight: Math.round(fontSize * 1.2) }]}
      >
        {title}
      </Text>
    </View>
  );
}

/**
 * A perforated stamp of a place: `{ placeId, category, stamp, isQuiet }`. It is square, or taller
 * with a `title`. `photoUri` replaces the drawing. Hidden from screen readers.
 */
export function Stamp({ width, title, photoUri, placeId, category, stamp, isQuiet }) {
  const rowCount = title ? TITLED_ROW_COUNT : COLUMN_COUNT;
  const height = (width * rowCount) / COLUMN_COUNT;
  const padding = Math.round((width * MARGIN) / COLUMN_COUNT);
  const size = width - 2 * padding;

  return (
    <View aria-hidden style={{ width, height, padding }}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${COLUMN_COUNT} ${rowCount}`}
        style={StyleSheet.absoluteFill}
      >
        <Path d={title ? TITLED_SHEET_PATH : SQUARE_SHEET_PATH} fill={stampPaper.sheet} />
      </Svg>
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={{ width: size, height: size }} />
      ) : (
        <StampDrawing
          size={size}
          placeId={placeId}
          category={category}
          stamp={stamp}
          isQuiet={isQuiet}
        />
      )}
      {title ? <StampTitle title={title} width={size} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBox: { flex: 1, justifyContent: 'center', backgroundColor: stampPaper.sheet },
  title: { fontFamily: fonts.bold, color: stampPaper.text },
});
