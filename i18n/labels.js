export const categoryLabels = {
  castle: { label: 'Castle', plural: 'Castles' },
  palace: { label: 'Palace', plural: 'Palaces' },
  museum: { label: 'Museum', plural: 'Museums' },
  park: { label: 'Park', plural: 'Parks' },
  viewpoint: { label: 'Viewpoint', plural: 'Viewpoints' },
  hidden: { label: 'Hidden corner', plural: 'Hidden corners' },
};

export const modeLabels = {
  walk: { label: 'Walk', noun: 'walk' },
  bike: { label: 'Ride', noun: 'ride' },
};
