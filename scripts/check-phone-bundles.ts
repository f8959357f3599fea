// Reads the source maps of `npm run export:phones`, and fails if a stand-in is in either bundle.
import assert from 'node:assert/strict';

import { PHONE_PLATFORMS, readPhoneBundle } from './read-phone-bundle';

const STAND_IN_PATTERN =
  /^\/?(dev|test|benchmark|scripts)\/|node_modules\/(sql\.js|idb-keyval|canvaskit-wasm|react-native-web)\//;

for (const platform of PHONE_PLATFORMS) {
  const { sources, byteCount } = readPhoneBundle(platform);
  assert.deepEqual(
    sources.filter((source) => STAND_IN_PATTERN.test(source)),
    [],
  );
  assert.ok(
    sources.some((source) => /^\/?src\/native\/create-native-services/.test(source)),
    `The ${platform} bundle lacks the native services.`,
  );
  const megabytes = byteCount / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB, no stand-ins.`);
}
