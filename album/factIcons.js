const TYPES_BY_ICON = {
  accessible: ['wheelchair'],
  architecture: ['architect', 'style'],
  badge: ['namedAfter', 'oldName', 'localName', 'otherName'],
  'confirmation-number': ['fee'],
  explore: ['panorama', 'view', 'landmark', 'museumCluster', 'isolated', 'sharedBuilding'],
  'format-quote': ['inscription'],
  groups: ['capacity', 'operator'],
  height: ['height', 'storeys', 'elevation'],
  history: ['date', 'commemorates', 'conflict'],
  'info-outline': ['kind', 'depicts'],
  leaderboard: ['oldest', 'largest'],
  map: ['works', 'contains'],
  palette: ['artist'],
  park: ['amenities'],
  schedule: ['openingHours'],
  shield: ['heritage', 'worldHeritage'],
  'square-foot': ['area', 'footprint'],
  texture: ['material', 'facade', 'cobbled'],
  water: ['spans', 'waterway', 'drinkingWater'],
};

/** Returns the icon for a `type` of composed fact or visit detail, if it has one. */
export const findFactIcon = (type) =>
  Object.keys(TYPES_BY_ICON).find((icon) => TYPES_BY_ICON[icon].includes(type));
