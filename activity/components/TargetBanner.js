import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { useAccount, useSetting } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { IconButton } from '../../ui/IconButton.js';
import { IconTile } from '../../ui/IconTile.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { useHasLargeText } from '../../ui/useHasLargeText.js';
import { useSheet } from '../../ui/useSheet.js';
import { useGuidance } from '../hooks/useGuidance.js';
import { useToastOffset } from '../hooks/useToastOffset.js';
import { ARROW_SIZE, DirectionArrow } from './DirectionArrow.js';
import { SkipButton } from './SkipButton.js';

const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** The props of an IconButton that mutes or unmutes the guide. */
function useVoiceToggle() {
  const { settings } = useAccount();
  const isVoiceOn = useSetting('voice');
  return {
    icon: isVoiceOn ? 'volume-up' : 'volume-off',
    label: isVoiceOn ? t('Mute the guide') : t('Unmute the guide'),
    color: isVoiceOn ? colors.link : colors.muted,
    onPress: () => settings.setState({ voice: !isVoiceOn }),
  };
}

/** `children` are displayed below the title and the distance. */
function Headline({ guidance, children }) {
  const { icon, color, title, bearingDeg, distance } = guidance;
  if (icon)
    return (
      <>
        <IconTile icon={icon} color={color} size={ARROW_SIZE} />
        <View accessible style={styles.texts}>
          <Text variant="strong" numberOfLines={2} adjustsFontSizeToFit>
            {title}
          </Text>
          {children}
        </View>
      </>
    );
  return (
    <>
      <DirectionArrow bearingDeg={bearingDeg} color={color} />
      <View accessible style={styles.texts}>
        <Text variant="label" {...SINGLE_LINE_PROPS} style={{ color }}>
          {title}
        </Text>
        <Text variant="figure" {...SINGLE_LINE_PROPS}>
          {distance}
        </Text>
        {children}
      </View>
    </>
  );
}

function FullGuidance({ guidance, voiceToggle }) {
  const { text, isDetour, skipLabel, onSkip } = guidance;
  return (
    <>
      <Headline guidance={guidance}>
        <Text variant="caption" color={isDetour ? 'text' : 'muted'}>
          {text}
        </Text>
      </Headline>
      {onSkip && (
        <SkipButton
          title={t('Skip', { context: 'the target, in 6 letters' })}
          label={skipLabel}
          onPress={onSkip}
        />
      )}
      <IconButton {...voiceToggle} />
    </>
  );
}

/** Moves the explanation and the controls into a sheet. */
function CollapsedGuidance({ guidance, voiceToggle }) {
  const { title, distance, text, skipLabel, onSkip } = guidance;
  const [isSheetOpen, openSheet, closeSheet] = useSheet();

  function skipTarget() {
    closeSheet();
    onSkip();
  }

  return (
    <>
      <Headline guidance={guidance} />
      <IconButton icon="more-vert" label={t('Show details')} onPress={openSheet} />
      {isSheetOpen && (
        <Sheet title={title} onDismiss={closeSheet}>
          <Text>{distance ? `${distance} ${text}` : text}</Text>
          {onSkip && <Button title={skipLabel} variant="secondary" onPress={skipTarget} />}
          <Button title={voiceToggle.label} variant="secondary" onPress={voiceToggle.onPress} />
        </Sheet>
      )}
    </>
  );
}

export function TargetBanner() {
  const guidance = useGuidance();
  const voiceToggle = useVoiceToggle();
  const handleLayout = useToastOffset();
  const Guidance = useHasLargeText() ? CollapsedGuidance : FullGuidance;

  return (
    <Card role="region" aria-label={t('Next target')} onLayout={handleLayout} style={styles.banner}>
      <Guidance guidance={guidance} voiceToggle={voiceToggle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.tight,
    paddingLeft: space.gap,
    paddingRight: space.hair,
  },
  texts: { flex: 1, marginLeft: space.gap },
});
