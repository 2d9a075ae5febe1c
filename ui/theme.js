export const colors = {
  screen: '#101014',
  bar: '#0D0F14',
  card: '#1A1C22',
  raised: '#262932',
  border: '#23262F',
  outline: '#6B7080',
  text: '#FFFFFF',
  muted: '#A8A8B3',
  ink: '#0D0F14',
  action: '#2563EB',
  link: '#60A5FA',
  go: '#34A853',
  goText: '#5FD383',
  danger: '#EF4444',
  dangerText: '#FCA5A5',
  caution: '#FB923C',
  points: '#F5B942',
  ground: '#A78BFA',
  undiscovered: '#5B6070',
  scrim: 'rgba(5, 6, 9, 0.72)',
  clear: 'transparent',
};

/** The base map, kept quiet so that markers and routes stand out. */
export const mapColors = {
  land: '#14161C',
  building: '#1D2028',
  square: '#20232C',
  street: '#2C303B',
  mainStreet: '#3A3F4D',
  park: '#15291E',
  water: '#12283F',
};

/** A `joint` is opaque, because its path covers each edge twice. */
export const cobbleColors = {
  explored: { fill: '#8B5CF62E', joint: '#43386B', outline: '#7C66C4' },
  new: { fill: '#A78BFA66', joint: '#8F7AD6', outline: '#D6CCFF' },
};

/** A stamp is printed on `stampPaper` with one of `stampInks`. */
export const stampPaper = { sheet: '#F6EFDF', text: '#23201B', muted: '#655D4F', rule: '#D9CFB8' };

export const stampInks = {
  carmine: {
    ground: '#B8323F',
    block: '#99222F',
    line: '#F0A79F',
    green: '#7E1C28',
    water: '#27405F',
  },
  plum: {
    ground: '#71429B',
    block: '#5B3182',
    line: '#CDAEE6',
    green: '#48246B',
    water: '#232F66',
  },
  cobalt: {
    ground: '#2563A8',
    block: '#1A4E8A',
    line: '#A5CBEE',
    green: '#1D6A70',
    water: '#11294D',
  },
  forest: {
    ground: '#2F7A4A',
    block: '#23623A',
    line: '#AFD9A4',
    green: '#194C2C',
    water: '#173F58',
  },
  teal: {
    ground: '#16808A',
    block: '#0F6770',
    line: '#A3DED6',
    green: '#0D5548',
    water: '#0E3550',
  },
  rose: {
    ground: '#C2477F',
    block: '#A43368',
    line: '#F6B9D0',
    green: '#852553',
    water: '#363470',
  },
  rust: {
    ground: '#CC5F2B',
    block: '#AE491C',
    line: '#F8C69B',
    green: '#7C4A1C',
    water: '#1F4B5E',
  },
  ochre: {
    ground: '#B98A1F',
    block: '#9C7014',
    line: '#F4DFA0',
    green: '#6E6C1E',
    water: '#245263',
  },
  indigo: {
    ground: '#424A9E',
    block: '#323882',
    line: '#B7BDF0',
    green: '#2A5468',
    water: '#181C4A',
  },
  slate: {
    ground: '#565C69',
    block: '#474C58',
    line: '#B4B9C4',
    green: '#3B4648',
    water: '#29303D',
  },
};

/** Fixed by Google's branding guidelines for its sign-in button. */
export const googleLogoColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
};

export const categories = {
  castle: { icon: 'castle', color: '#FB7185' },
  palace: { icon: 'account-balance', color: '#C084FC' },
  museum: { icon: 'museum', color: '#38BDF8' },
  park: { icon: 'park', color: '#86E05A' },
  viewpoint: { icon: 'landscape', color: '#2DD4BF' },
  hidden: { icon: 'vpn-key', color: '#F59AD0' },
};

export const modes = {
  walk: { icon: 'directions-walk' },
  bike: { icon: 'directions-bike' },
};

/** A theme colour at a low opacity, as a ground for that same colour. */
export const tint = (color) => `${color}24`;

export const space = { hair: 4, tight: 8, gap: 12, pad: 16, wide: 24 };
export const radius = { control: 10, card: 16, chip: 20, round: 999 };
export const TOUCH = 44;

export const DISABLED_OPACITY = 0.55;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
};

const tabular = { fontVariant: ['tabular-nums'] };

export const type = {
  hero: { fontFamily: fonts.heavy, fontSize: 44, lineHeight: 52, ...tabular },
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, ...tabular },
  title: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  credit: { fontFamily: fonts.regular, fontSize: 10, lineHeight: 14 },
};
