import { t } from '../i18n/index.js';
import { colors } from '../ui/theme.js';

/** How the summary presents each verdict of functions/game/movement.js. */
const getVerdictStyles = () => ({
  counted: { title: t('Counted'), color: colors.link },
  vehicle: {
    title: t('Vehicle speed detected'),
    explanation: t('This looked like a car, bus or train. No harm done: it just earns no points.'),
    icon: 'directions-bus',
    color: colors.danger,
  },
  'too-fast': {
    title: t('Too fast to count'),
    explanation: t('Only the stretches over the speed limit were left out.'),
    icon: 'speed',
    color: colors.caution,
  },
  still: {
    title: t('Standing still'),
    explanation: t('GPS wanders a little while you rest, and that isn’t counted as distance.'),
    icon: 'chair',
    color: colors.muted,
  },
  'weak-signal': {
    title: t('Weak GPS signal'),
    explanation: t('Your phone couldn’t tell well enough where you were. Open sky helps.'),
    icon: 'gps-not-fixed',
    color: colors.muted,
    isDashed: true,
  },
  'lost-signal': {
    title: t('GPS signal lost'),
    explanation: t('There is a gap in the recording, as happens in a tunnel.'),
    icon: 'gps-off',
    color: colors.muted,
    isDashed: true,
  },
  mocked: {
    title: t('Simulated location'),
    explanation: t('Your phone reported that an app was setting its location.'),
    icon: 'wrong-location',
    color: colors.danger,
    isDashed: true,
  },
});

/** Groups `stretches` as `{ verdict, stretches, ...style }`, omitting verdicts that do not occur. */
export const groupByVerdict = (stretches) =>
  Object.entries(getVerdictStyles())
    .map(([verdict, style]) => ({
      ...style,
      verdict,
      stretches: stretches.filter((stretch) => stretch.verdict === verdict),
    }))
    .filter((group) => group.stretches.length > 0);
