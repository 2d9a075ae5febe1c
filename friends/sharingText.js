export const ALWAYS_SHARED_TEXT =
  'Friends always see your name, your level, and your points for this week and last.';
