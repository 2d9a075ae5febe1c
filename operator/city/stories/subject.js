// Mappers often link a statue to the article on its sitter, its sculptor or a lost ship.
// This tells those from articles on the place itself, and says no when in doubt.

import { distanceM } from '../../../functions/game/geo.js';
import { getNameKey } from '../../../functions/game/text.js';
import { isMonument } from '../places/categories.js';

const SAME_SPOT_M = 3000;
const OPENING_LENGTH = 250;

const BORN =
  /[(;,] ?(\*|†|(born|née?|født|född|geb\.|geboren|nat[oa]|nacid[oa]|ur\.) )[^()]*\d{3}/iu;
const LIFE_DATES = /\([^()]*\p{L}[^()]*\d{3,4}[^()]*[–—-][^()]*\p{L}[^()]*\d{3,4}[^()]*\)/u;
const BORN_IN_FRENCH = /\bnée? (le|en|vers|à) /u;
const YEAR_SPAN = /\(\d{3,4} ?[–—-] ?\d{3,4}\)/;
const CALLING =
  /\b(is|was) an? (\S+ ){0,4}(artist|sculptor|painter|architect|writer|author|poet|playwright|composer|actor|actress|politician|statesman)(?=[.,]| (and|who|of|from|known)\b)/;
const SHIP_TITLE =
  /^(M[/.]?[SFV]|[DS][/.]?S|HMS|HNoMS|KNM|RMS|SMS|USS) |\(.*(ship|schiff|skip|navire).*\)/i;
const SHIP_OPENING =
  /\b(is|was|ist|war|er|var|est|était) (an?|eine?|e[nt]|une?) (\S+ ){0,4}((steam|war|battle)?ship|ferry|liner|frigate|cruiser|\S*schiff|\S*fähre|\S*ferge|navire|paquebot)(?=[.,]| (that|which|built|of|owned|der|die|das|som|qui)\b)/i;
const MONUMENT_WORD =
  /m[eé]morial|monument|statu[ae]|estatua|s[ck]ulptur|scultura|escultura|installation|artwork|\bbust|büste|byste|mural|obelis|column|colonn[ae]|säule|denkmal|mahnmal|gedenk|standb|plastik|minnes|pomnik|fountain|fontaine|fontana|fontene|fuente|brunnen|\btomb|mausole|cenotaph|\bar(ch|c|co)\b|plaque|памятник/iu;

const openingOf = ({ text }) => text.slice(0, OPENING_LENGTH).split(/(?<=\p{Ll}{3}[.!?])\s/u)[0];

function isBiography(article, name) {
  const opening = openingOf(article);
  if ([BORN, LIFE_DATES, BORN_IN_FRENCH, CALLING].some((sign) => sign.test(opening))) return true;
  return YEAR_SPAN.test(opening) && getNameKey(article.title) !== getNameKey(name);
}

const isMuseumShip = ({ tags }) => tags.historic === 'ship' || tags.building === 'ship';
const isElsewhere = ({ marker }, position) => position && distanceM(marker, position) > SAME_SPOT_M;

export const isItemAbout = (place, item) =>
  !item.isPerson && (!item.isShip || isMuseumShip(place)) && !isElsewhere(place, item.position);

/** `item` is the Wikidata item of the article's subject, if it is known. */
export function isArticleAbout(place, article, item) {
  if ((item && !isItemAbout(place, item)) || isElsewhere(place, article.position)) return false;
  const isShip = SHIP_TITLE.test(article.title) || SHIP_OPENING.test(openingOf(article));
  if (isShip) return isMuseumShip(place);
  if (item?.position) return true;
  if (isBiography(article, place.name)) return false;
  if (article.position || !isMonument(place.tags)) return true;
  return MONUMENT_WORD.test(`${article.title} ${openingOf(article)}`);
}
