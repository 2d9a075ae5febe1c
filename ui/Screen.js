import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/index.js';
import { FittedText } from './FittedText.js';
import { IconButton } from './IconButton.js';
import { FONT_SCALE_LIMITS, FontScaleLimitContext } from './Text.js';
import { colors, space } from './theme.js';
import { useScrollToFocusedInput } from './useScrollToFocusedInput.js';

function Header({ title, hasBackButton, headerRight }) {
  const navigation = useContext(NavigationContext);
  return (
    <View style={[styles.header, hasBackButton && styles.headerWithBack]}>
      {hasBackButton && (
        <IconButton icon="arrow-back" label={t('Back')} onPress={navigation.goBack} />
      )}
      <FittedText role="heading" variant="title" numberOfLines={2} style={styles.fill}>
        {title}
      </FittedText>
      <FontScaleLimitContext value={FONT_SCALE_LIMITS.fixed}>{headerRight}</FontScaleLimitContext>
    </View>
  );
}

/**
 * The frame of a screen: safe area, header, keyboard avoidance, scrolling body and fixed `footer`.
 * Pass `isScrollable={false}` when `children` is a FlatList.
 */
export function Screen({
  title,
  hasBackButton = true,
  headerRight,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const scrollViewProps = useScrollToFocusedInput();

  return (
    <View style={[styles.screen, { paddingBottom: isInsideTabs ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {title ? (
          <Header title={title} hasBackButton={hasBackButton} headerRight={headerRight} />
        ) : null}
        {isScrollable ? (
          <ScrollView
            {...scrollViewProps}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  fill: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.pad,
    paddingVertical: space.tight,
  },
  headerWithBack: { paddingLeft: space.hair },
  content: { flexGrow: 1, gap: space.gap, padding: space.pad, paddingTop: space.hair },
  footer: {
    gap: space.tight,
    paddingHorizontal: space.pad,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
