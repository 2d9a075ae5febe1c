/** Fills the `{target}` placeholder of a badge's rule with a distance in the user's `units`. */
export const formatBadgeRule = ({ rule, target }, units) =>
  rule.replace('{target}', units.formatDistance(target));
