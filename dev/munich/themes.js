const QUIET_NAMES = ['War Memorial'];

const THEMES = [
  {
    theme: { type: 'architect', value: 'Leo von Klenze' },
    names: [
      'Court Church of All Saints',
      'National Theatre',
      'Max Joseph Monument',
      'Palais Ludwig Ferdinand',
      'Palais Toerring-Jettenbach',
      'Residenz Museum and Treasury',
    ],
  },
  {
    theme: { type: 'century', value: 18 },
    names: [
      'Asam Church',
      'Bürgersaal',
      'Damenstiftskirche',
      'Holy Trinity Church',
      'Palais Holnstein',
      'Palais Lerchenfeld',
    ],
  },
];

/** Returns `{ themes, isQuiet }` for a demo place of `family`, which may be undefined. */
export const getThemeFields = ({ name }, family) => ({
  themes: [
    ...THEMES.filter(({ names }) => names.includes(name)).map(({ theme }) => theme),
    ...(family ? [{ type: 'kind', value: family }] : []),
  ],
  isQuiet: QUIET_NAMES.includes(name),
});
