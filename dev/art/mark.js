import { colors } from '../../ui/theme.js';

// The mark is drawn on a grid from -50 to 50: four cobbles seen at a slant, and a hop across them.

const COBBLES = [
  { x: 0, y: 3, top: colors.outline },
  { x: -27.5, y: 18, top: colors.muted },
  { x: 27.5, y: 18, top: colors.text },
  { x: 0, y: 33, top: colors.outline },
];
const DEPTH = 5;

const TRAIL =
  'M-29.5 1C-27 -30 -7 -56 16 -36.5A5 5 0 0 1 9 -29.3C-7 -44 -21.5 -25 -26.9 1.400A1.3 1.3 0 0 1 -29.5 1Z';

const face = ({ x, y }, fill, drop = 0) =>
  `<rect x="-17.5" y="-17.5" width="35" height="35" rx="9" fill="${fill}"
    transform="translate(${x} ${y + drop}) scale(1 0.52) rotate(45)"/>`;

/** A stone's side is its face swept downwards. */
const side = (stone) =>
  Array.from({ length: 40 }, (_, step) => face(stone, stone.top, (DEPTH * step) / 40)).join('');

const cobble = (stone) => `<g opacity="0.42">${side(stone)}</g>${face(stone, stone.top)}`;

const hop = (fill) => `<g fill="${fill}"><path d="${TRAIL}"/><circle cx="25" cy="-16" r="12"/></g>`;

const inColor = COBBLES.map(cobble).join('') + hop(colors.points);
const inWhite = COBBLES.map((stone) => face(stone, colors.text)).join('') + hop(colors.text);
const scaled = (mark, width) => `<g transform="scale(${width / 100}) translate(0 -3)">${mark}</g>`;
const ground = `<circle r="100%" fill="${colors.screen}"/>`;

export const marks = [
  { name: 'icon', size: 1024, scales: [1], svg: ground + scaled(inColor, 760) },
  // Android may crop everything outside a circle 66/108 of the width.
  { name: 'adaptive-icon', size: 1024, scales: [1], svg: scaled(inColor, 520) },
  { name: 'splash', size: 1024, scales: [1], svg: scaled(inColor, 900) },
  { name: 'notification-icon', size: 96, scales: [1], svg: scaled(inWhite, 92) },
  { name: 'logo', size: 72, scales: [1, 2, 3], svg: scaled(inColor, 72) },
];
