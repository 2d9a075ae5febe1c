import castleUndiscovered from '../../assets/markers/castle-undiscovered.png';
import castleFound from '../../assets/markers/castle-found.png';
import castleTarget from '../../assets/markers/castle-target.png';
import palaceUndiscovered from '../../assets/markers/palace-undiscovered.png';
import palaceFound from '../../assets/markers/palace-found.png';
import palaceTarget from '../../assets/markers/palace-target.png';
import museumUndiscovered from '../../assets/markers/museum-undiscovered.png';
import museumFound from '../../assets/markers/museum-found.png';
import museumTarget from '../../assets/markers/museum-target.png';
import parkUndiscovered from '../../assets/markers/park-undiscovered.png';
import parkFound from '../../assets/markers/park-found.png';
import parkTarget from '../../assets/markers/park-target.png';
import viewpointUndiscovered from '../../assets/markers/viewpoint-undiscovered.png';
import viewpointFound from '../../assets/markers/viewpoint-found.png';
import viewpointTarget from '../../assets/markers/viewpoint-target.png';
import hiddenUndiscovered from '../../assets/markers/hidden-undiscovered.png';
import hiddenFound from '../../assets/markers/hidden-found.png';
import hiddenTarget from '../../assets/markers/hidden-target.png';
import castleDot from '../../assets/markers/dot-castle.png';
import palaceDot from '../../assets/markers/dot-palace.png';
import museumDot from '../../assets/markers/dot-museum.png';
import parkDot from '../../assets/markers/dot-park.png';
import viewpointDot from '../../assets/markers/dot-viewpoint.png';
import hiddenDot from '../../assets/markers/dot-hidden.png';
import undiscoveredDot from '../../assets/markers/dot-undiscovered.png';
import cluster5 from '../../assets/markers/cluster-5.png';
import cluster6 from '../../assets/markers/cluster-6.png';
import cluster7 from '../../assets/markers/cluster-7.png';
import cluster8 from '../../assets/markers/cluster-8.png';
import cluster9 from '../../assets/markers/cluster-9.png';
import cluster10 from '../../assets/markers/cluster-10.png';
import cluster25 from '../../assets/markers/cluster-25.png';
import cluster50 from '../../assets/markers/cluster-50.png';
import cluster100 from '../../assets/markers/cluster-100.png';
import cluster500 from '../../assets/markers/cluster-500.png';
import stop1 from '../../assets/markers/stop-1.png';
import stop2 from '../../assets/markers/stop-2.png';
import stop3 from '../../assets/markers/stop-3.png';
import stop4 from '../../assets/markers/stop-4.png';
import stop5 from '../../assets/markers/stop-5.png';
import stop6 from '../../assets/markers/stop-6.png';
import stop7 from '../../assets/markers/stop-7.png';
import stop8 from '../../assets/markers/stop-8.png';
import stop9 from '../../assets/markers/stop-9.png';
import stop10 from '../../assets/markers/stop-10.png';
import stop11 from '../../assets/markers/stop-11.png';
import stop12 from '../../assets/markers/stop-12.png';
import stop13 from '../../assets/markers/stop-13.png';
import stop14 from '../../assets/markers/stop-14.png';
import stop15 from '../../assets/markers/stop-15.png';
import stop16 from '../../assets/markers/stop-16.png';
import stop17 from '../../assets/markers/stop-17.png';
import stop18 from '../../assets/markers/stop-18.png';
import stop19 from '../../assets/markers/stop-19.png';
import stop20 from '../../assets/markers/stop-20.png';
import position from '../../assets/markers/position.png';
import start from '../../assets/markers/start.png';
import finish from '../../assets/markers/finish.png';
import shop from '../../assets/markers/shop.png';
import gap from '../../assets/markers/gap.png';

// Every image is anchored at its centre; its size is in points.
const image = (source, size) => ({ source, size });

const placeStates = (undiscovered, found, target, foundDot) => ({
  undiscovered: image(undiscovered, 30),
  found: image(found, 34),
  target: image(target, 44),
  dots: { undiscovered: image(undiscoveredDot, 24), found: image(foundDot, 24) },
});

const places = {
  castle: placeStates(castleUndiscovered, castleFound, castleTarget, castleDot),
  palace: placeStates(palaceUndiscovered, palaceFound, palaceTarget, palaceDot),
  museum: placeStates(museumUndiscovered, museumFound, museumTarget, museumDot),
  park: placeStates(parkUndiscovered, parkFound, parkTarget, parkDot),
  viewpoint: placeStates(viewpointUndiscovered, viewpointFound, viewpointTarget, viewpointDot),
  hidden: placeStates(hiddenUndiscovered, hiddenFound, hiddenTarget, hiddenDot),
};

const clusters = [
  { from: 500, image: image(cluster500, 44) },
  { from: 100, image: image(cluster100, 44) },
  { from: 50, image: image(cluster50, 42) },
  { from: 25, image: image(cluster25, 40) },
  { from: 10, image: image(cluster10, 38) },
  { from: 9, image: image(cluster9, 34) },
  { from: 8, image: image(cluster8, 34) },
  { from: 7, image: image(cluster7, 34) },
  { from: 6, image: image(cluster6, 34) },
  { from: 5, image: image(cluster5, 34) },
];

const stops = [
  stop1,
  stop2,
  stop3,
  stop4,
  stop5,
  stop6,
  stop7,
  stop8,
  stop9,
  stop10,
  stop11,
  stop12,
  stop13,
  stop14,
  stop15,
  stop16,
  stop17,
  stop18,
  stop19,
  stop20,
].map((source) => image(source, 24));

/** `state` is undiscovered, found or target. */
export const placeImage = (category, state) => places[category][state];

/** A small dot for a place that has no room for its marker. `state` is undiscovered or found. */
export const getDotImage = (category, state) => places[category].dots[state];

/** For five places or more: the exact count up to 9, then 10+, 25+, 50+, 100+ and 500+. */
export const clusterImage = (count) => clusters.find(({ from }) => count >= from).image;

/** For the stops of an outing, numbered 1 to 20. */
export const stopImage = (number) => stops[number - 1];

export const pins = {
  position: image(position, 36),
  start: image(start, 20),
  shop: image(shop, 28),
  gap: image(gap, 20),
  finish: image(finish, 20),
};
