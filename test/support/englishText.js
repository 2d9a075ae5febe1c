import { LANGUAGES } from '../../i18n/languages.js';

const { catalog } = LANGUAGES.de;

const listWords = (text) => text.toLowerCase().match(/[\p{L}’]{2,}/gu) ?? [];

// Placeholder names and select cases are English in every catalogue.
const removeIcuSyntax = (message) => message.replace(/\{\w+(, \w+,?|\})|(?<=[,}] )[\w=]+ \{/g, ' ');

const germanWords = new Set(Object.values(catalog).map(removeIcuSyntax).flatMap(listWords));
const englishWords = new Set(
  Object.keys(catalog)
    .flatMap(listWords)
    .filter((word) => !germanWords.has(word)),
);

/** A share, because a German story or a name may contain a word that is also English. */
function isEnglish(text) {
  const words = listWords(text);
  return words.filter((word) => englishWords.has(word)).length > words.length / 3;
}

/** Runs in the page. Includes covered screens, which must follow a change of language too. */
const readTexts = () =>
  [...document.querySelectorAll('body :not(script, noscript, style, canvas)')].flatMap(
    (element) => [
      element.getAttribute('aria-label') ?? '',
      element.getAttribute('placeholder') ?? '',
      ...[...element.childNodes].map((node) => (node.nodeName === '#text' ? node.data : '')),
    ],
  );

/** The English texts and accessibility labels on a `page` that should be German. */
export const listEnglishTexts = async (page) =>
  [...new Set(await page.evaluate(readTexts))].filter(isEnglish);
