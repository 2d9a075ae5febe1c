import { t } from './index.js';

const TITLES = {
  'first-discovery': () => t('First find', { context: 'badge' }),
  'discoveries-25': () => t('Curious', { context: 'badge' }),
  'discoveries-100': () => t('Cartographer', { context: 'badge' }),
  'museums-10': () => t('Curator', { context: 'badge' }),
  'castles-3': () => t('Gatekeeper', { context: 'badge' }),
  'palaces-3': () => t('Courtier', { context: 'badge' }),
  'parks-5': () => t('Park keeper', { context: 'badge' }),
  'viewpoints-3': () => t('Lookout', { context: 'badge' }),
  'hidden-20': () => t('Key holder', { context: 'badge' }),
  'every-category': () => t('Full set', { context: 'badge' }),
  'one-outing-8': () => t('Grand tour', { context: 'badge' }),
  'streak-3': () => t('Warming up', { context: 'badge' }),
  'streak-7': () => t('Full week', { context: 'badge' }),
  'streak-30': () => t('Regular', { context: 'badge' }),
  'walked-10': () => t('Stroller', { context: 'badge' }),
  'walked-100': () => t('Worn soles', { context: 'badge' }),
  'cycled-100': () => t('Century', { context: 'badge' }),
  'cycled-1000': () => t('Chain breaker', { context: 'badge' }),
  'long-walk': () => t('Long way round', { context: 'badge' }),
  'goals-10': () => t('On target', { context: 'badge' }),
  multiplier: () => t('Right on time', { context: 'badge' }),
  'city-half': () => t('Local', { context: 'badge' }),
  'city-all': () => t('Key to the city', { context: 'badge' }),
  'cobbles-100': () => t('Stone turner', { context: 'badge' }),
  'cobbles-1000': () => t('Pathfinder', { context: 'badge' }),
  'cobbles-10000': () => t('No stone unturned', { context: 'badge' }),
  'weeks-1': () => t('Hat trick', { context: 'badge' }),
  'weeks-10': () => t('Week after week', { context: 'badge' }),
  'weeks-52': () => t('All seasons', { context: 'badge' }),
};

const RULES_BY_STAT = {
  discoveries: (count) => t('Discover {count, plural, one {a place} other {# places}}', { count }),
  museum: (count) => t('Discover {count, plural, one {a museum} other {# museums}}', { count }),
  castle: (count) => t('Discover {count, plural, one {a castle} other {# castles}}', { count }),
  palace: (count) => t('Discover {count, plural, one {a palace} other {# palaces}}', { count }),
  park: (count) => t('Discover {count, plural, one {a park} other {# parks}}', { count }),
  viewpoint: (count) =>
    t('Discover {count, plural, one {a viewpoint} other {# viewpoints}}', { count }),
  hidden: (count) =>
    t('Discover {count, plural, one {a hidden corner} other {# hidden corners}}', { count }),
  categories: () => t('Discover all six kinds of place'),
  mostDiscoveries: (count) =>
    t('Discover {count, plural, one {a place} other {# places}} in one outing', { count }),
  bestStreak: (days) =>
    t('Keep a {days, plural, one {#-day streak} other {#-day streak}}', { days }),
  walkM: (metres, units) =>
    t('Walk {distance} in all', { distance: units.formatRequiredDistance(metres) }),
  bikeM: (metres, units) =>
    t('Cycle {distance} in all', { distance: units.formatRequiredDistance(metres) }),
  longestWalkM: (metres, units) =>
    t('Walk {distance} in one go', { distance: units.formatRequiredDistance(metres) }),
  goalsMet: (count) =>
    t('Meet your daily goal {count, plural, one {once} other {# times}}', { count }),
  multipliersCaught: () => t('Earn points in a multiplier'),
  cityPercent: (percent) =>
    percent < 100 ? t('Discover half of a city’s places') : t('Discover all of a city’s places'),
  cobbles: (count) => t('Turn over {count, plural, one {a cobble} other {# cobbles}}', { count }),
  wholeWeeks: (count) =>
    t('Meet all three challenges in {count, plural, one {a week} other {# weeks}}', { count }),
};

export const formatBadgeTitle = ({ id }) => TITLES[id]();

export const formatBadgeRule = ({ stat, target }, units) => RULES_BY_STAT[stat](target, units);
