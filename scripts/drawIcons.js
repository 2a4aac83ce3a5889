// Draws the app's icons into assets/: a reflectance curve over a strip of the spectrum.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../server/root.js';

const CORAL = '#f1544d';
const SPECTRUM = ['#6a3fd0', '#2f7bf0', '#19c3c9', '#4ccb4c', '#ffe13d', '#ffa02e', '#a3121f'];
const CURVE = 'M19.5 54C23 46 27 40 33 40C41 40 42 57 50 57C60 57 59 27 72 24.5Q76 23.8 80.5 24';
const STRIP = { x: 17, y: 68, width: 66, height: 10 };

function strip() {
  const step = STRIP.width / SPECTRUM.length;
  // Each band runs to the right end, under the next, so that no seam shows between them.
  const bands = SPECTRUM.map(
    (fill, index) => `<rect x="${STRIP.x + index * step}" width="100" height="100" fill="${fill}"/>`
  );
  const outline = `x="${STRIP.x}" y="${STRIP.y}" width="${STRIP.width}" height="${STRIP.height}"`;
  return `<clipPath id="strip"><rect ${outline} rx="5"/></clipPath>
    <g clip-path="url(#strip)">${bands.join('')}</g>
    <rect ${outline} rx="5" fill="none" stroke="#fff" stroke-width="2"/>`;
}

function draw({ size, ground = CORAL, radius = 0, scale = 1 }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${radius}" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${CURVE}" fill="none" stroke="#fff" stroke-width="6.5" stroke-linecap="round"/>
      ${strip()}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

const ICONS = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': draw({ size: 1024 }).removeAlpha(),
  // Android may mask all but a centered circle, 61% as wide.
  'adaptive-icon.png': draw({ size: 1024, ground: 'none', scale: 0.62 }),
  'favicon.png': draw({ size: 96, radius: 20, scale: 1.1 })
};

mkdirSync(path.join(ROOT, 'assets'), { recursive: true });
for (const [name, image] of Object.entries(ICONS)) {
  await image.toFile(path.join(ROOT, 'assets', name));
}
