// The platforms break a word that is wider than its line at any letter, and `adjustsFontSizeToFit`
// shrinks text only once it runs out of lines. So widths are estimated here.

// Upper bounds of the advance widths in Inter ExtraBold, in em. The first match applies.
const CHARACTER_WIDTHS = [
  [/[ijlI.,:;'’!]/, 0.3],
  [/[frt()/-]/, 0.43],
  [/[mwæœMWÆŒ]/, 0.97],
  [/[acekszvxy]/, 0.6],
  [/\p{Lu}/u, 0.76],
];
const DEFAULT_CHARACTER_WIDTH = 0.65;

// A line may also break after a hyphen and between CJK characters.
const UNBREAKABLE_RUN = /[^\s\u2e80-\u9fff-]+-?/gu;

const getCharacterWidth = (character) =>
  CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;

const getWordWidth = (word) =>
  [...word].reduce((sum, character) => sum + getCharacterWidth(character), 0);

/** Returns the largest font size at which every word of `text` fits in `width`. */
export const getFittingFontSize = (text, width) =>
  width / Math.max(1, ...(text.match(UNBREAKABLE_RUN) ?? []).map(getWordWidth));
