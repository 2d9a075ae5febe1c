// Redraws every picture in assets/: node dev/art/draw.js

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { chromium } from 'playwright-core';
import which from 'which';
import { marks } from './mark.js';
import { markers } from './markers.js';

const ASSETS = path.join(import.meta.dirname, '../../assets');
const FONTS = {
  Icons: '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf',
  Figures: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

async function openCanvas(browser, scale) {
  const page = await browser.newPage({
    viewport: { width: 1024, height: 1024 },
    deviceScaleFactor: scale,
  });
  await page.setContent('<body style="margin: 0; text-rendering: geometricPrecision">');
  for (const [family, file] of Object.entries(FONTS)) {
    const data = readFileSync(createRequire(import.meta.url).resolve(file), 'base64');
    await page.evaluate(
      async (font) => document.fonts.add(await new FontFace(...font).load()),
      [family, `url(data:font/ttf;base64,${data})`],
    );
  }
  return page;
}

async function draw(page, { name, size, svg }, scale) {
  await page.evaluate(
    (html) => (document.body.innerHTML = html),
    `<svg display="block" width="${size}" height="${size}"
      viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${svg}</svg>`,
  );
  await page.screenshot({
    path: path.join(ASSETS, `${name}${scale > 1 ? `@${scale}x` : ''}.png`),
    clip: { x: 0, y: 0, width: size, height: size },
    omitBackground: true,
  });
}

const browser = await chromium.launch({
  executablePath: await which('chromium'),
  args: ['--disable-lcd-text'],
});
try {
  for (const scale of [1, 2, 3]) {
    const page = await openCanvas(browser, scale);
    for (const picture of [...marks, ...markers]) {
      if (picture.scales.includes(scale)) await draw(page, picture, scale);
    }
  }
} finally {
  await browser.close();
}
