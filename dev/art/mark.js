import { colors } from '../../ui/theme.js';

// The mark is drawn on a grid from -50 to 50: two courses of cobbles, and a hop across them.

const COBBLES = [
  { x: -31, y: 14, width: 27, tilt: -4, shade: 0.62 },
  { x: 0, y: 12.5, width: 27, tilt: 0, shade: 0.8 },
  { x: 31, y: 14, width: 27, tilt: 4, shade: 1 },
  { x: -15.5, y: 36, width: 27, tilt: -2, shade: 0.3 },
  { x: 15.5, y: 36, width: 27, tilt: 2, shade: 0.42 },
];

const TRAIL =
  'M-34.5 -1.5C-32 -30 -8 -53 17 -36A5.2 5.2 0 0 1 11 -27.6C-8 -42 -26 -25 -32 -1A1.3 1.3 0 0 1 -34.5 -1.5Z';

/** A stone worn round: a rectangle with bulging sides. */
function cobble({ x, y, width, tilt }, opacity) {
  const [w, h] = [width / 2, 9.5];
  const [cw, ch] = [w * 0.88, h * 0.84];
  return `<path transform="translate(${x} ${y}) rotate(${tilt})" fill="${colors.text}"
    opacity="${opacity}" d="M${-w} 0C${-w} ${-ch} ${-cw} ${-h} 0 ${-h}S${w} ${-ch} ${w} 0
    S${cw} ${h} 0 ${h}S${-w} ${ch} ${-w} 0Z"/>`;
}

const hop = (fill) => `<g fill="${fill}"><path d="${TRAIL}"/><circle cx="29" cy="-16" r="12"/></g>`;

const inColor = COBBLES.map((stone) => cobble(stone, stone.shade)).join('') + hop(colors.points);
const inWhite = COBBLES.map((stone) => cobble(stone, 1)).join('') + hop(colors.text);
const scaled = (mark, width) => `<g transform="scale(${width / 100})">${mark}</g>`;
const ground = `<circle r="100%" fill="${colors.screen}"/>`;

export const marks = [
  { name: 'icon', size: 1024, scales: [1], svg: ground + scaled(inColor, 740) },
  // Android may crop everything outside a circle 66/108 of the width.
  { name: 'adaptive-icon', size: 1024, scales: [1], svg: scaled(inColor, 520) },
  { name: 'splash', size: 1024, scales: [1], svg: scaled(inColor, 900) },
  { name: 'notification-icon', size: 96, scales: [1], svg: scaled(inWhite, 94) },
  { name: 'logo', size: 72, scales: [1, 2, 3], svg: scaled(inColor, 76) },
];
