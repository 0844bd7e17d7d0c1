// Fails when a bundle of `expo export --source-maps` holds a stand-in or a test.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const EXCLUDED_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\/|\.test\.js$|\/leaflet\//;

for (const platform of ['android', 'ios']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));

  assert(sources.includes('/src/App.js'), `the ${platform} source map does not list /src/App.js`);
  assert.deepEqual(
    sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
