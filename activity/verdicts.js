import { SHORTEST_REST_MS } from '../functions/game/movement/stretches.js';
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
    isTimed: true,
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

/** How the summary presents each reason of functions/game/gaps.js. */
function getGapStyles() {
  const style = { color: colors.muted, isTimed: true, isGap: true };
  return {
    paused: {
      ...style,
      title: t('Paused'),
      explanation: t('Nothing is recorded between Pause and Resume.'),
      icon: 'pause',
    },
    'app-closed': {
      ...style,
      title: t('Cobblehop was closed'),
      explanation: t('Nothing was recorded while the app wasn’t running.'),
      icon: 'phonelink-erase',
    },
    'off-screen': {
      ...style,
      title: t('Cobblehop was off screen'),
      explanation: t(
        'To record from your pocket, allow location “Always” or “All the time” in your phone’s settings.',
      ),
      icon: 'screen-lock-portrait',
    },
    'tracking-stopped': {
      ...style,
      title: t('Location updates stopped'),
      explanation: t(
        'Your phone stopped sending your position. Check its location and battery settings.',
      ),
      icon: 'location-disabled',
    },
    unknown: {
      ...style,
      title: t('Not recorded'),
      explanation: t('The recording was paused or interrupted.'),
      icon: 'pause',
    },
  };
}

const groupByStyle = (styles, items, field) =>
  Object.entries(styles)
    .map(([verdict, style]) => ({
      ...style,
      verdict,
      stretches: items.filter((item) => item[field] === verdict),
    }))
    .filter((group) => group.stretches.length > 0);

const isNoticeable = ({ metres, startT, endT }) => metres > 0 || endT - startT >= SHORTEST_REST_MS;

/** Groups `stretches` as `{ verdict, stretches, ...style }`, without short stops and empty groups. */
export const groupByVerdict = (stretches) =>
  groupByStyle(getVerdictStyles(), stretches.filter(isNoticeable), 'verdict');

/** Groups an activity's `gaps` by reason, in the shape of groupByVerdict. */
export const groupGaps = (gaps = []) => groupByStyle(getGapStyles(), gaps, 'reason');
