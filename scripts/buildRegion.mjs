// Builds the server's dataset and the app's map tiles from one extract. Takes the flags of cmd/import.
import { spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from './chromium.mjs';
import { createMapRenderer } from './region/mapRenderer.mjs';
import { renderZoom, TILE_PIXELS } from './region/renderZoom.mjs';
import { buildTileArchive, checkRegionSize } from './region/tileArchive.mjs';

const OUTPUT_PATHS = [
  'server/data/region.db',
  'assets/region/tiles.zip',
  'assets/region/manifest.json',
];

function runCommand(file, args, options) {
  const result = spawnSync(file, args, { stdio: 'inherit', encoding: 'utf8', ...options });
  if (result.status !== 0) {
    throw result.error ?? new Error(`${path.basename(file)} exited with status ${result.status}`);
  }
  return result.stdout;
}

function importExtract(args, stagingDirectory) {
  const getPath = (name) => path.join(stagingDirectory, name);
  const [datasetPath, layersPath] = [getPath('region.db'), getPath('layers.geojson')];
  // npm changes to the project root, and relative paths in args refer to the caller's directory.
  const cwd = process.env.INIT_CWD;
  const { pbf } = parseArgs({ args, strict: false, options: { pbf: { type: 'string' } } }).values;

  console.log('Building the importer. The first build takes a few minutes.');
  const packages = ['./cmd/import', './cmd/maplayers'];
  runCommand('go', ['-C', 'server', 'build', '-o', stagingDirectory, ...packages]);
  runCommand(getPath('import'), [...args, '--output', datasetPath], { cwd });
  const regionJson = runCommand(
    getPath('maplayers'),
    ['--pbf', pbf, '--dataset', datasetPath, '--output', layersPath],
    { cwd, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  return { ...JSON.parse(regionJson), layersPath };
}

async function renderTiles({ name, bounds, layersPath }, launchOptions, stagingDirectory) {
  checkRegionSize(bounds);
  const browser = await chromium.launch(launchOptions);
  try {
    const renderView = await createMapRenderer(browser, { bounds, layersPath });
    const { archive, minZoom, maxZoom } = await buildTileArchive((zoom) =>
      renderZoom(renderView, bounds, zoom),
    );
    const tileVersion = hash('sha256', archive).slice(0, 12);
    const manifest = { name, bounds, minZoom, maxZoom, tilePixels: TILE_PIXELS, tileVersion };
    writeFileSync(path.join(stagingDirectory, 'tiles.zip'), archive);
    writeFileSync(
      path.join(stagingDirectory, 'manifest.json'),
      `${JSON.stringify(manifest, null, 2)}\n`,
    );
    console.log(`Tiles: zoom ${minZoom}–${maxZoom}, ${(archive.length / 1e6).toFixed(1)} MB.`);
  } finally {
    await browser.close();
  }
}

async function buildRegion(args) {
  const launchOptions = getLaunchOptions();
  mkdirSync('server/data', { recursive: true });
  const stagingDirectory = path.resolve(mkdtempSync('server/data/.build-'));
  process.on('exit', () => rmSync(stagingDirectory, { recursive: true, force: true }));

  await renderTiles(importExtract(args, stagingDirectory), launchOptions, stagingDirectory);
  for (const outputPath of OUTPUT_PATHS) {
    renameSync(path.join(stagingDirectory, path.basename(outputPath)), outputPath);
  }
  console.log(`Replaced ${OUTPUT_PATHS.join(', ')} in ${process.uptime().toFixed(0)} s.`);
}

await buildRegion(process.argv.slice(2)).catch((error) => {
  console.error(`build:region: ${error.message}`);
  process.exit(1);
});
