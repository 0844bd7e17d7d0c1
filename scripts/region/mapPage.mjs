// Runs in Chromium. mapRenderer.mjs serves it and calls its exports.
import { Map as MapLibreMap } from 'maplibre-gl';

let map;

function waitForEvent(eventName) {
  return new Promise((resolve, reject) => {
    map.once(eventName, resolve);
    map.once('error', ({ error }) => reject(error));
  });
}

export async function createMap({ style, iconUrls, pixelRatio }) {
  map = new MapLibreMap({
    container: document.querySelector('div'),
    style,
    pixelRatio,
    zoom: 17,
    fadeDuration: 0,
    interactive: false,
    trackResize: false,
    attributionControl: false,
    maxCanvasSize: [8192, 8192],
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
  await waitForEvent('load');
  for (const [name, url] of Object.entries(iconUrls)) {
    const image = Object.assign(new Image(), { src: url });
    await image.decode();
    map.addImage(name, image, { pixelRatio });
  }
}

/** Returns the view as a base64 PNG. */
export async function renderView({ center, zoom, width, height }) {
  Object.assign(map.getContainer().style, { width: `${width}px`, height: `${height}px` });
  map.resize().jumpTo({ center, zoom: zoom - 1 });
  await waitForEvent('idle');
  return map.getCanvas().toDataURL().split(',')[1];
}
