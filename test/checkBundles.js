// Runs after the production export. Fails if a Hermes bundle includes a project file from outside the app.

const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist/native';
const DEVELOPMENT_SOURCE =
  /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.js$|\/(react-native-web|react-dom|idb-keyval)\//;

const readJson = (filePath) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));

for (const platform of ['android', 'ios']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  assert.match(bundle, /\.hbc$/);
  assert.ok(sources.includes('/app/_layout.js'), `The ${platform} bundle does not include /app/_layout.js`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
