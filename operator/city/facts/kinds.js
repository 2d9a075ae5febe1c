import { fitsAny } from '../places/categories.js';

const matchArtwork = (type) => [
  { artwork_type: type },
  { memorial: type },
  { 'memorial:type': type },
];
const matchChurch = (denomination) => [
  { amenity: 'place_of_worship', religion: 'christian', denomination },
];
const matchMuseum = (museum) => [{ tourism: 'museum', museum }];
const matchBridge = (structure) => [{ man_made: 'bridge', 'bridge:structure': structure }];
const matchWorship = (religion) => ({ amenity: 'place_of_worship', religion });

/**
 * Rows of `[kind, family, matchers]`. The first row with a matching entry decides. A `kind` is
 * worded in i18n/facts/kinds.js, and is null where it would only repeat the category. The places
 * of one `family` are compared and collected together.
 */
export const KIND_TABLE = [
  ['botanicalGarden', 'park', [{ 'garden:type': ['botanical', 'arboretum'] }]],
  ['communityGarden', 'park', [{ 'garden:type': 'community' }]],
  ['natureReserve', 'park', [{ leisure: 'nature_reserve' }]],
  [null, 'park', [{ leisure: ['park', 'garden'] }]],
  [
    'fortress',
    'castle',
    [{ historic: ['fort', 'fortress', 'citadel'] }, { castle_type: 'fortress' }],
  ],
  ['manor', 'palace', [{ historic: 'manor' }, { castle_type: 'manor' }]],
  ['churchRuins', 'ruins', [{ ruins: ['church', 'chapel', 'cathedral'] }]],
  ['ruins', 'ruins', [{ historic: 'ruins' }, { ruins: 'yes' }]],
  ['archaeologicalSite', 'ruins', [{ historic: 'archaeological_site' }]],
  ['ship', null, [{ historic: 'ship' }, { building: 'ship' }]],
  ['artMuseum', 'museum', matchMuseum('art')],
  ['historyMuseum', 'museum', matchMuseum(['history', 'local', 'archaeological'])],
  ['scienceMuseum', 'museum', matchMuseum(['science', 'technology'])],
  ['natureMuseum', 'museum', matchMuseum('nature')],
  ['maritimeMuseum', 'museum', matchMuseum('maritime')],
  ['transportMuseum', 'museum', matchMuseum(['transport', 'railway', 'aviation'])],
  ['militaryMuseum', 'museum', matchMuseum(['military', 'war'])],
  ['openAirMuseum', 'museum', matchMuseum('open_air')],
  ['gallery', 'gallery', [{ tourism: 'gallery' }]],
  ['artsCentre', 'gallery', [{ amenity: 'arts_centre' }]],
  ['aquarium', null, [{ tourism: 'aquarium' }]],
  ['cathedral', 'church', [{ building: 'cathedral' }]],
  ['chapel', 'church', [{ building: 'chapel' }]],
  ['mosque', 'mosque', [{ building: 'mosque' }, matchWorship('muslim')]],
  ['synagogue', 'synagogue', [{ building: 'synagogue' }, matchWorship('jewish')]],
  ['buddhistTemple', 'temple', [matchWorship('buddhist')]],
  ['hinduTemple', 'temple', [matchWorship('hindu')]],
  ['shintoShrine', 'temple', [matchWorship('shinto')]],
  ['catholicChurch', 'church', matchChurch(['catholic', 'roman_catholic'])],
  ['lutheranChurch', 'church', matchChurch('lutheran')],
  ['anglicanChurch', 'church', matchChurch('anglican')],
  ['methodistChurch', 'church', matchChurch('methodist')],
  ['baptistChurch', 'church', matchChurch('baptist')],
  ['pentecostalChurch', 'church', matchChurch('pentecostal')],
  ['orthodoxChurch', 'church', matchChurch(/orthodox$/)],
  ['monastery', null, [{ amenity: 'monastery' }, { historic: 'monastery' }]],
  ['church', 'church', [{ building: 'church' }, { historic: 'church' }, matchWorship('christian')]],
  ['cemetery', null, [{ landuse: 'cemetery' }, { amenity: 'grave_yard' }]],
  ['grave', null, [{ historic: 'tomb' }, { memorial: 'grave' }]],
  ['warMemorial', null, matchArtwork('war_memorial')],
  ['stolperstein', null, matchArtwork('stolperstein')],
  ['fountain', 'fountain', [{ amenity: 'fountain' }, ...matchArtwork('fountain')]],
  ['archBridge', 'bridge', matchBridge('arch')],
  ['beamBridge', 'bridge', matchBridge('beam')],
  ['suspensionBridge', 'bridge', matchBridge(/suspension$/)],
  ['cableStayedBridge', 'bridge', matchBridge('cable-stayed')],
  ['bridge', 'bridge', [{ man_made: 'bridge' }, { historic: 'bridge' }]],
  ['market', null, [{ amenity: 'marketplace' }]],
  ['square', 'square', [{ place: 'square' }]],
  ['courtyard', null, [{ man_made: 'courtyard' }]],
  ['cityGate', 'gate', [{ historic: 'city_gate' }]],
  ['cityWall', null, [{ historic: 'citywalls' }]],
  ['theatre', 'theatre', [{ amenity: 'theatre' }]],
  ['concertHall', 'theatre', [{ amenity: 'concert_hall' }]],
  ['townHall', null, [{ amenity: 'townhall' }]],
  ['parliament', null, [{ government: /legislative|parliament/ }]],
  ['courthouse', null, [{ amenity: 'courthouse' }]],
  ['casino', null, [{ amenity: 'casino' }]],
  ['station', null, [{ building: 'train_station' }, { historic: 'railway_station' }]],
  ['farm', null, [{ historic: 'farm' }]],
  ['bunker', null, [{ historic: 'bunker' }, { military: 'bunker' }]],
  ['lighthouse', 'tower', [{ man_made: 'lighthouse' }]],
  ['waterTower', 'tower', [{ man_made: 'water_tower' }]],
  ['observationTower', 'tower', [{ 'tower:type': 'observation' }]],
  ['tower', 'tower', [{ man_made: 'tower' }, { historic: 'tower' }]],
  ['windmill', null, [{ man_made: 'windmill' }]],
  ['watermill', null, [{ man_made: 'watermill' }]],
  ['waterfall', null, [{ waterway: 'waterfall' }]],
  ['spring', null, [{ natural: 'spring' }]],
  ['cave', null, [{ natural: 'cave_entrance' }]],
  ['tree', null, [{ natural: 'tree' }]],
  ['boundaryStone', null, [{ historic: 'boundary_stone' }]],
  ['milestone', null, [{ historic: 'milestone' }]],
  ['waysideCross', null, [{ historic: 'wayside_cross' }]],
  ['waysideShrine', null, [{ historic: 'wayside_shrine' }]],
  ['cannon', null, [{ historic: 'cannon' }]],
  ['equestrianStatue', 'statue', [{ statue: 'equestrian' }]],
  ['statue', 'statue', matchArtwork('statue')],
  ['bust', 'bust', matchArtwork('bust')],
  ['sculpture', 'sculpture', matchArtwork('sculpture')],
  ['installation', 'installation', matchArtwork('installation')],
  ['relief', null, matchArtwork('relief')],
  ['mural', 'streetArt', matchArtwork('mural')],
  ['graffiti', 'streetArt', matchArtwork('graffiti')],
  ['mosaic', null, matchArtwork('mosaic')],
  ['obelisk', 'memorial', [{ man_made: 'obelisk' }, ...matchArtwork('obelisk')]],
  ['buildingWithPlaque', 'plaque', [{ building: /./, memorial: /plaque/ }]],
  ['bluePlaque', 'plaque', [{ memorial: 'blue_plaque' }]],
  ['plaque', 'plaque', matchArtwork(/plaque|plate/)],
  ['memorialStone', 'memorial', [{ memorial: ['stone', 'stele'] }]],
  ['memorial', 'memorial', [{ historic: ['memorial', 'monument'] }]],
  ['artwork', null, [{ tourism: 'artwork' }]],
  ['historicBuilding', null, [{ historic: ['building', 'house', 'yes'], building: /^(?!no$)/ }]],
].map(([kind, family, matchers]) => ({ kind, family, matchers }));

/** Returns `{ kind, family, matchers }`. Outside the hidden corners, the category limits the family. */
export function findKind({ tags, category }) {
  const row = KIND_TABLE.find(({ matchers }) => fitsAny(tags, matchers)) ?? {
    kind: null,
    family: null,
  };
  return category === 'hidden' || row.family === 'gallery' ? row : { ...row, family: category };
}
