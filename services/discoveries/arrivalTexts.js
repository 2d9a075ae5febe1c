import { listFacts } from '../../i18n/facts/index.js';
import { UNIT_SYSTEMS } from '../../i18n/units.js';

const MAX_ANNOUNCED_FACT_COUNT = 3;

/** Returns the `{ text, language? }` to announce for `story`: its history, or else its first facts. */
export function getStoryAnnouncement(story, settings) {
  if (story?.history) return { text: story.history, language: story.language };
  const facts = listFacts(story ?? {}, UNIT_SYSTEMS[settings.getState().units]);
  return {
    text: facts
      .slice(0, MAX_ANNOUNCED_FACT_COUNT)
      .map(({ text }) => text)
      .join(' '),
  };
}
