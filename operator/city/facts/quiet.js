// A cheerful reveal at a memorial to victims is worse than a quiet one at a statue, so these rules
// prefer false positives.

import { fitsAny, isMonument } from '../places/categories.js';

const MEMORIAL_TYPES = /war_memorial|stolper|grave|tomb|cenotaph|ghost_bike|cross/;
const QUIET_TAGS = [
  { landuse: 'cemetery' },
  { amenity: ['grave_yard', 'crematorium'] },
  { cemetery: /./ },
  { tomb: /./ },
  { building: ['mausoleum', 'tomb', 'ossuary'] },
  { historic: /tomb|grave|cemetery|battlefield|gallows|execution|(concentration|prison)_camp/ },
  { memorial: MEMORIAL_TYPES },
  { 'memorial:type': MEMORIAL_TYPES },
  { 'memorial:conflict': /./ },
];

/** Builds a pattern from space-separated alternatives, in which `<` and `>` are word boundaries. */
const compileWords = (...lines) =>
  new RegExp(
    lines
      .join(' ')
      .split(' ')
      .join('|')
      .replace(/[<>]/g, (mark) => (mark === '<' ? '(?<!\\p{L})' : '(?!\\p{L})')),
    'u',
  );

const ATROCITY_WORDS = compileWords(
  'holo[ck]aust olocaust <sho?ah> auschwitz deport(ed|at|as|ier|er|é|ad|ac|az|ow) gedeporteerd',
  'genoc[ií]d völkermord pogrom massa[ck]r massaker masacre <eccidio concentration.camp',
  'konzentrationslager <kz> stolperstein snublestein mahnmal gedenkstätte холокост',
  '<terror attentat atentado bombenanschlag теракт',
);
const VICTIM_WORDS = compileWords(
  'v[ií]c?tim vittim opfern?> <ofre(ne)?> <offren> slachtoffer <ofiar <obět áldozat жертв',
  '<fallen> gefallene <falne> <falt> <faldne> <stupade> gevallen <caduti> ca[ií]dos poległ павши',
  'aux.morts morts?.pour fusillé fusilad murdered ermordet assass?inat asesinad <killed> <drept',
  'omkom henrett hingericht <executed> lost.their.lives gave.their.lives gav?.sitt.liv погибш',
  'war.memorial kriegerdenkmal ehrenmal c[eé]nota(ph|f) 慰霊 şehit',
);
const GRAVE_WORDS = compileWords(
  '<graves?> gravestone <tomb(e|eau|a|stone)?> <tumba> <grav(en|sted|minne|lund)?> <grab(mal|stätte|stein)?>',
  'mausole[uo] mausolée her.under.hviler here.lies hier.ruh ci-gît могил',
);
// On a memorial of no stated type, these suggest a loss rather than an honour.
const REMEMBRANCE_WORDS = compileWords('m[eé]morial minnesmerke minnested gedenkstein');
// A museum or memorial that is named after a day mostly recalls an attack or a disaster.
const MONTH_STEMS =
  'jan|ene|gen|feb|fév|m[aä]r|a[pbv]r|ma[iyg]|ju[nli]|giu|lug|aug|ago|aoû|se[pt]|o[ckt]t|nov|d[eéi][csz]';
const DAY_NAME = new RegExp(
  String.raw`\b\d\d?(\.|th)? (de |of )?(${MONTH_STEMS})|\b(9/|september )11`,
);

const TEXT_KEY = /^(inscription|description|note|subject|memorial:|wikipedia)/;
const NAME_KEY = /^((alt|official)_)?name(:en)?$/;

const joinValues = (tags, keyPattern) =>
  Object.keys(tags)
    .filter((key) => keyPattern.test(key))
    .map((key) => tags[key])
    .join('\n');

/** Whether `place` is a grave, a memorial to victims or the like, by its tags, name and `history`. */
export function isQuietPlace({ tags, name }, history) {
  if (fitsAny(tags, QUIET_TAGS)) return true;
  // An unnamed viewpoint is named after a neighbour.
  if (tags.tourism === 'viewpoint' && !tags.name) return false;

  const names = `${name}\n${joinValues(tags, NAME_KEY)}`.toLowerCase();
  if ([ATROCITY_WORDS, VICTIM_WORDS, GRAVE_WORDS].some((words) => words.test(names))) return true;
  const isCommemorative = tags.tourism === 'museum' || tags.historic === 'memorial';
  if (isCommemorative && DAY_NAME.test(names)) return true;

  const texts = joinValues(tags, TEXT_KEY).toLowerCase();
  const textsAndHistory = `${texts}\n${history.toLowerCase()}`;
  if (!isMonument(tags) && tags.historic !== 'memorial') {
    return tags.tourism === 'museum' && ATROCITY_WORDS.test(textsAndHistory);
  }
  return (
    ATROCITY_WORDS.test(textsAndHistory) ||
    VICTIM_WORDS.test(textsAndHistory) ||
    GRAVE_WORDS.test(texts) ||
    (!tags.memorial && !tags.artwork_type && REMEMBRANCE_WORDS.test(names))
  );
}
