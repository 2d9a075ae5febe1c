import { StyleSheet, View } from 'react-native';

import { getFittingFontSize } from '../../ui/fitText.js';
import { Logo } from '../../ui/Logo.js';
import { Row } from '../../ui/Row.js';
import { getInk } from '../../ui/stamp/StampDrawing.js';
import { Text } from '../../ui/Text.js';
import { fonts, stampInks, stampPaper } from '../../ui/theme.js';
import { PostcardArt } from './PostcardArt.js';

// Sizes are for a postcard of this width. They scale with it, and not with the system's text size.
const DESIGN_WIDTH = 360;
const LONG_TITLE_LENGTH = 22;
const APP_NAME = 'Cobblehop';

function PrintedText({ size, font = 'regular', color = stampPaper.text, ...props }) {
  const style = { fontSize: size, lineHeight: size * 1.3, fontFamily: fonts[font], color };
  return <Text allowFontScaling={false} style={style} {...props} />;
}

/** `figures` are `{ label, value }`. See PostcardArt for `art`. `ref` is the view to capture. */
export function Postcard({ ref, width, caption, title, fact, figures, credit, ...art }) {
  const scale = width / DESIGN_WIDTH;
  const ink = art.stamps.length > 0 ? getInk(art.stamps[0]) : stampInks.indigo;
  const titleSize = Math.min(
    title.length > LONG_TITLE_LENGTH ? 19 : 25,
    getFittingFontSize(title, 0.85 * DESIGN_WIDTH),
  );

  return (
    <View ref={ref} collapsable={false} style={[styles.card, { width, padding: 10 * scale }]}>
      <PostcardArt width={width} ink={ink} {...art} />
      <View style={{ gap: 3 * scale, padding: 8 * scale, paddingTop: 12 * scale }}>
        <PrintedText size={11 * scale} font="bold" color={ink.water} numberOfLines={1}>
          {caption.toUpperCase()}
        </PrintedText>
        <PrintedText size={titleSize * scale} font="heavy" numberOfLines={2}>
          {title}
        </PrintedText>
        {fact ? (
          <PrintedText size={13 * scale} numberOfLines={art.stamps.length > 3 ? 3 : 5}>
            {fact}
          </PrintedText>
        ) : null}
        <Row
          gap={14 * scale}
          style={[styles.figures, { marginTop: 6 * scale, paddingTop: 8 * scale }]}
        >
          {figures.map(({ label, value }) => (
            <View key={label} style={styles.figure}>
              <PrintedText size={15 * scale} font="heavy" numberOfLines={1}>
                {value}
              </PrintedText>
              <PrintedText size={10 * scale} color={stampPaper.muted} numberOfLines={1}>
                {label}
              </PrintedText>
            </View>
          ))}
          <Row gap={5 * scale} style={styles.brand}>
            <Logo size={22 * scale} />
            <PrintedText size={12 * scale} font="heavy">
              {APP_NAME}
            </PrintedText>
          </Row>
        </Row>
        {credit ? (
          <PrintedText size={7 * scale} color={stampPaper.muted} numberOfLines={2}>
            {credit}
          </PrintedText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 3 / 4, backgroundColor: stampPaper.sheet },
  figures: { borderTopWidth: 1, borderTopColor: stampPaper.rule },
  figure: { flexShrink: 1 },
  brand: { marginLeft: 'auto' },
});
