// Reads the source maps of `npm run export:phones`, and fails if a stand-in is in either bundle.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const STAND_IN_PATTERN =
  /^\/?(dev|test|benchmark|scripts)\/|node_modules\/(sql\.js|idb-keyval|canvaskit-wasm|react-native-web)\//;

for (const platform of ['ios', 'android']) {
  const directory = `build/phones/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert.ok(mapName, `${directory} has no source map.`);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${directory}/${mapName}`, 'utf8'),
  );

  assert.deepEqual(
    sources.filter((source) => STAND_IN_PATTERN.test(source)),
    [],
  );
  assert.ok(
    sources.some((source) => /^\/?src\/native\/create-native-services/.test(source)),
    `The ${platform} bundle lacks the native services.`,
  );
  const megabytes = statSync(`${directory}/${mapName.replace(/\.map$/, '')}`).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB, no stand-ins.`);
}
