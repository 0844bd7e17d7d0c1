// Renders the app's icons and the map's markers into assets/.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { colors } from '../src/ui/theme.js';
import { getLaunchOptions } from './chromium.mjs';

const ICON_SIZE = 1024;
const MARKER_SCALES = { '': 1, '@2x': 2, '@3x': 3 };
const FONT = readFileSync(
  'node_modules/@fontsource/inter/files/inter-latin-700-normal.woff2',
  'base64',
);

/** A map pin with two footprints cut out of it. */
function drawLogo(scale, color) {
  const footprint = `
    <path d="M0-15c5.5 0 8 6 7.4 12.5C7 1.5 5.8 4 5.4 6.5H-5.4C-5.8 4-7 1.5-7.4-2.5-8-9-5.5-15 0-15Z"/>
    <path d="M-5.2 10H5.2v2.5a5.2 5.2 0 0 1-10.4 0Z"/>`;
  return `
    <mask id="footprints">
      <rect x="-50" y="-60" width="100" height="120" fill="white"/>
      <g transform="translate(-10.5 -6) rotate(-8)">${footprint}</g>
      <g transform="translate(10.5 -17) rotate(8)">${footprint}</g>
    </mask>
    <path transform="scale(${scale})" mask="url(#footprints)" fill="${color}"
      d="M0-50a39 39 0 0 1 39 39C39 14 15 37 3 49a4.5 4.5 0 0 1-6 0C-15 37-39 14-39-11A39 39 0 0 1 0-50Z"/>`;
}

function drawIconBackground() {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#3B82F6"/><stop offset="1" stop-color="#1D4ED8"/>
    </linearGradient>
    <circle r="${ICON_SIZE * 0.75}" fill="url(#background)"/>`;
}

function drawPin(number, radius, outlineColor) {
  return `
    <circle r="${radius + 4}" fill="${colors.marker}" opacity="0.2"/>
    <circle r="${radius}" fill="${colors.marker}" stroke="${outlineColor}" stroke-width="2"/>
    <text y="${radius * 0.38}" text-anchor="middle" font-family="Inter" font-size="${radius * 1.05}"
      fill="${colors.markerText}">${number}</text>`;
}

function listMarkers() {
  const start = `
    <circle r="16" fill="${colors.accent}" opacity="0.28"/>
    <circle r="7.5" fill="${colors.primary}" stroke="${colors.text}" stroke-width="3"/>`;
  const numbers = Array.from({ length: 10 }, (_, index) => index + 1);
  return [
    { name: 'start', size: 32, shapes: start },
    ...numbers.flatMap((number) => [
      { name: `pin-${number}`, size: 32, shapes: drawPin(number, 12, colors.markerText) },
      { name: `selected-${number}`, size: 40, shapes: drawPin(number, 15, colors.text) },
    ]),
  ];
}

async function renderImage(page, path, { size, shapes, scale = 1 }) {
  await page.setViewportSize({ width: size * scale, height: size * scale });
  await page.setContent(`
    <style>@font-face { font-family: Inter; src: url(data:font/woff2;base64,${FONT}) }</style>
    <svg style="position: fixed; inset: 0" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${shapes}</svg>`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path, omitBackground: true });
}

const ICONS = {
  icon: drawIconBackground() + drawLogo(7, colors.text),
  'adaptive-icon': drawLogo(4.8, colors.text),
  'splash-icon': drawLogo(6.4, colors.accent),
};

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();
for (const [name, shapes] of Object.entries(ICONS)) {
  await renderImage(page, `assets/${name}.png`, { size: ICON_SIZE, shapes });
}
for (const marker of listMarkers()) {
  for (const [suffix, scale] of Object.entries(MARKER_SCALES)) {
    await renderImage(page, `assets/markers/${marker.name}${suffix}.png`, { ...marker, scale });
  }
}
await browser.close();
