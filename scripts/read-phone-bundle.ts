import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';

export const PHONE_PLATFORMS = ['ios', 'android'];

/** Returns the module paths and size of the bundle that `npm run export:phones` wrote. */
export function readPhoneBundle(platform: string): { sources: string[]; byteCount: number } {
  const directory = `build/phones/_expo/static/js/${platform}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert.ok(mapName, `${directory} has no source map.`);
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));
  return { sources, byteCount: statSync(`${directory}/${mapName.replace(/\.map$/, '')}`).size };
}
