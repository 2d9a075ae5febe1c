import { createRequire } from 'node:module';
import { categories, colors } from '../../ui/theme.js';

// Markers are drawn in points around their centre.

const glyphs = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json',
);

const disc = (width, fill, opacity = 1) =>
  `<circle r="${width / 2}" fill="${fill}" opacity="${opacity}"/>`;

const square = (width, fill) =>
  `<rect x="${-width / 2}" y="${-width / 2}" width="${width}" height="${width}" rx="${width / 4}" fill="${fill}"/>`;

const icon = (name, size, fill) =>
  `<text x="${-size / 2}" y="${size / 2}" font-family="Icons" font-size="${size}"
    fill="${fill}">&#${glyphs[name]};</text>`;

// Inter's figures are 0.727 em tall.
const label = (text, size) =>
  `<text y="${(size * 0.727) / 2}" text-anchor="middle" font-family="Figures" font-size="${size}"
    fill="${colors.text}">${text}</text>`;

const marker = (name, size, ...layers) => ({
  name: `markers/${name}`,
  size,
  scales: [1, 2, 3],
  svg: layers.join(''),
});

/** The dark rim parts a marker from the street or the marker under it. */
const rimmed = (name, size, ...layers) => marker(name, size, disc(size, colors.ink), ...layers);

const places = Object.entries(categories).flatMap(([key, category]) => [
  rimmed(
    `${key}-undiscovered`,
    30,
    disc(27, colors.undiscovered),
    icon(category.icon, 16, colors.text),
  ),
  rimmed(`${key}-found`, 34, disc(31, category.color), icon(category.icon, 20, colors.ink)),
  marker(
    `${key}-target`,
    44,
    disc(44, colors.link, 0.28),
    disc(39, colors.link),
    disc(33, colors.ink),
    disc(30, colors.undiscovered),
    icon(category.icon, 18, colors.text),
  ),
]);

// A dot's image is larger than the dot, so that it can be tapped.
const dot = (name, color) => marker(`dot-${name}`, 24, disc(12, colors.ink), disc(9, color));

const dots = [
  dot('undiscovered', colors.muted),
  ...Object.entries(categories).map(([key, { color }]) => dot(key, color)),
];

const cluster = (count, size) =>
  rimmed(
    `cluster-${count}`,
    size,
    disc(size - 2, colors.muted),
    disc(size - 5, colors.raised),
    count < 10 ? label(count, 15) : label(`${count}+`, count < 100 ? 13 : 12),
  );

const clusters = [
  ...[5, 6, 7, 8, 9].map((count) => cluster(count, 34)),
  cluster(10, 38),
  cluster(25, 40),
  cluster(50, 42),
  cluster(100, 44),
  cluster(500, 44),
];

const stops = Array.from({ length: 20 }, (_, index) =>
  rimmed(
    `stop-${index + 1}`,
    24,
    disc(23, colors.text),
    disc(20.5, colors.action),
    label(index + 1, 12),
  ),
);

const halo = `<radialGradient id="halo">
    <stop offset="0.5" stop-color="${colors.link}" stop-opacity="0.55"/>
    <stop offset="1" stop-color="${colors.link}" stop-opacity="0.1"/>
  </radialGradient>${disc(36, 'url(#halo)')}`;

const pins = [
  marker('position', 36, halo, disc(21, colors.text), disc(15, colors.action)),
  rimmed('start', 20, disc(18, colors.text), disc(13, colors.go)),
  marker(
    'shop',
    28,
    square(28, colors.ink),
    square(25, colors.text),
    icon('storefront', 18, colors.action),
  ),
  rimmed('gap', 20, disc(18, colors.muted), icon('pause', 14, colors.ink)),
  rimmed('finish', 20, disc(18, colors.text), icon('sports-score', 14, colors.ink)),
];

export const markers = [...places, ...dots, ...clusters, ...stops, ...pins];
