import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/index.js';
import { useBlockTouchesOnMount } from './DoubleTapGuard.js';
import { FittedText } from './FittedText.js';
import { IconButton } from './IconButton.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { colors, radius, space } from './theme.js';

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.35}
      accessibilityLabel={t('Dismiss')}
    />
  );
}

// The library's default background and handle are announced as sliders by screen readers.
function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet sized to its content, visible while mounted. It renders in a portal outside the
 * navigator, so `children` cannot use navigation hooks.
 */
export function Sheet({ leading, title, subtitle, onDismiss, children }) {
  const sheetRef = useRef(null);
  const insets = useSafeAreaInsets();
  useBlockTouchesOnMount();
  // The ref is null during the closing animation that follows an unmount.
  const dismissSheet = () => sheetRef.current?.dismiss();

  useEffect(() => {
    sheetRef.current.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + space.wide}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={onDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          // View does not translate `aria-modal` for iOS.
          accessibilityViewIsModal
          onAccessibilityEscape={dismissSheet}
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + space.pad }]}
        >
          <Row>
            {leading}
            <View style={styles.titles}>
              <FittedText role="heading" variant="section">
                {title}
              </FittedText>
              {subtitle ? (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon="close"
              label={t('Close')}
              color={colors.muted}
              onPress={dismissSheet}
            />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: { gap: space.gap, paddingHorizontal: space.pad },
  titles: { flex: 1 },
});
