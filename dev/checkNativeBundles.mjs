// Checks the output of `npm run export:native`: Hermes bytecode, within the size limit, with no development code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const EXPORT_DIRECTORY = 'dist/native';
const MAX_BUNDLE_BYTES = 6_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE = /^\/(dev|test|server)\/|\/node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

const { fileMetadata } = JSON.parse(readFileSync(`${EXPORT_DIRECTORY}/metadata.json`, 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `${EXPORT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${bundle.length} bytes, ${sources.length} modules`);

  assert.equal(bundle.subarray(0, 8).toString('hex'), HERMES_MAGIC_NUMBER, `${bundlePath} is not Hermes bytecode`);
  assert.ok(sources.includes('/src/App.tsx'), `The source map of ${bundlePath} does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${bundlePath} contains development code`,
  );
  assert.ok(!bundle.includes('@rampa.test'), `${bundlePath} contains a test login`);
  assert.ok(bundle.length <= MAX_BUNDLE_BYTES, `${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
