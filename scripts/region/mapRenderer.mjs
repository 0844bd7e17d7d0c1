import { readFileSync } from 'node:fs';
import { createMapStyle, ICON_LABELS, LAND_COLOR } from './mapStyle.mjs';

export const PIXEL_RATIO = 2;

// Playwright answers every request to this origin from files, so no port is opened.
const ORIGIN = 'http://localhost';
const FONT_DIRECTORY = 'node_modules/@fontsource/inter';
const PAGE_HTML = `<div></div><input type="file" hidden><script type="importmap">
  {"imports": {"maplibre-gl": "/node_modules/maplibre-gl/dist/maplibre-gl.mjs"}}
</script>`;

function listFontFaces(weight) {
  const rangesBySubset = JSON.parse(readFileSync(`${FONT_DIRECTORY}/unicode.json`, 'utf8'));
  return Object.entries(rangesBySubset).map(([subset, ranges]) => ({
    url: `${ORIGIN}/${FONT_DIRECTORY}/files/inter-${subset}-${weight}-normal.woff2`,
    'unicode-range': ranges.split(','),
  }));
}

const encodeSvgUrl = (svg) => `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;

function createIconUrl({ icon, color }) {
  const symbolUrl = encodeSvgUrl(readFileSync(`node_modules/@mapbox/maki/icons/${icon}.svg`));
  const size = 20 * PIXEL_RATIO;
  return encodeSvgUrl(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 20 20">
      <circle cx="10" cy="10" r="10" fill="${LAND_COLOR}"/>
      <circle cx="10" cy="10" r="9" fill="${color}" opacity="0.8"/>
      <image href="${symbolUrl}" x="4.5" y="4.5" width="11" height="11" opacity="0.85"/>
    </svg>`);
}

/** Returns a function that renders `{center, zoom, width, height}` to a PNG buffer. */
export async function createMapRenderer(browser, { bounds, layersPath }) {
  const page = await browser.newPage();
  await page.context().route(`${ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const responses = {
      '/': { contentType: 'text/html', body: PAGE_HTML },
      '/favicon.ico': { status: 204 },
    };
    return route.fulfill(responses[pathname] ?? { path: `.${pathname}` });
  });
  await page.goto(ORIGIN);
  // A city's layers exceed the size of a routed response, so Chromium reads the file itself.
  const fileInput = page.locator('input');
  await fileInput.setInputFiles(layersPath);
  const layersUrl = await fileInput.evaluate(({ files }) => URL.createObjectURL(files[0]));

  const mapPage = await page.evaluateHandle((url) => import(url), '/scripts/region/mapPage.mjs');
  await mapPage.evaluate(({ createMap }, options) => createMap(options), {
    pixelRatio: PIXEL_RATIO,
    iconUrls: Object.fromEntries(
      Object.entries(ICON_LABELS).map(([className, label]) => [className, createIconUrl(label)]),
    ),
    style: createMapStyle({
      bounds,
      layersUrl,
      fontFaces: { Inter500: listFontFaces(500), Inter600: listFontFaces(600) },
    }),
  });
  return async (view) => {
    const image = await mapPage.evaluate(({ renderView }, options) => renderView(options), view);
    return Buffer.from(image, 'base64');
  };
}
