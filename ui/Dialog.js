import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/index.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { DoubleTapGuard, useBlockTouchesOnMount } from './DoubleTapGuard.js';
import { IconTile } from './IconTile.js';
import { FittedText } from './FittedText.js';
import { Notice } from './Notice.js';
import { FONT_SCALE_LIMITS, FontScaleLimitContext, Text } from './Text.js';
import { colors, space } from './theme.js';
import { useIsScreenCovered } from './useIsScreenCovered.js';

/**
 * A modal dialog, visible while mounted. `actions` are Button props. The dismiss button, omitted when
 * `dismissTitle` is null, and the Android back button call `onDismiss`. While an action `isLoading`,
 * that button reads "Close", because a sent request cannot be cancelled. See `useDialogMutation`.
 */
export function Dialog({
  icon,
  iconColor,
  title,
  text,
  errorText,
  actions = [],
  dismissTitle = t('Cancel'),
  onDismiss,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isScreenCovered = useIsScreenCovered();
  useBlockTouchesOnMount();
  // A native modal would stay above a screen that an event opens, such as a reveal.
  if (isScreenCovered) return null;

  const isBusy = actions.some((action) => action.isLoading);
  const safeAreaPadding = {
    paddingTop: insets.top + space.pad,
    paddingBottom: insets.bottom + space.pad,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onDismiss()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, safeAreaPadding]}
        >
          <FontScaleLimitContext value={FONT_SCALE_LIMITS.scrolling}>
            <Card style={styles.card}>
              {icon && <IconTile icon={icon} color={iconColor} size={52} />}
              <FittedText role="heading" variant="title">
                {title}
              </FittedText>
              {text ? <Text color="muted">{text}</Text> : null}
              {children}
              <Notice tone="danger" text={errorText} />
              <View style={styles.actions}>
                {actions.map((action) => (
                  <Button key={action.title} {...action} disabled={isBusy || action.disabled} />
                ))}
                {dismissTitle && (
                  <Button
                    title={isBusy ? t('Close') : dismissTitle}
                    variant="secondary"
                    onPress={onDismiss}
                  />
                )}
              </View>
            </Card>
          </FontScaleLimitContext>
        </ScrollView>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.pad,
  },
  card: { width: '100%', maxWidth: 400, padding: 20 },
  actions: { gap: space.tight, marginTop: space.hair },
});
