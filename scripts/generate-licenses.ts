// Writes assets/licenses.json from the source maps of `npm run export:phones`, so that it lists the
// packages that are in a phone bundle. Run both after changing dependencies.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { groupLicenses, type PackageLicense } from './licenses/group-licenses';
import { PHONE_PLATFORMS, readPhoneBundle } from './read-phone-bundle';

const OUTPUT_PATH = 'assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;

/** React Native Skia links Skia itself but omits its license, which Skia's own package carries. */
const SKIA_LICENSE: PackageLicense = {
  packageName: 'Skia',
  licenseId: 'BSD-3-Clause',
  fileText: readFileSync('node_modules/canvaskit-wasm/LICENSE', 'utf8'),
};

function listBundledDirectories(): string[] {
  const directories = PHONE_PLATFORMS.flatMap((platform) => readPhoneBundle(platform).sources)
    .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source) ?? [])
    // A package with its own source maps can name paths that are not installed.
    .filter((directory) => existsSync(`${directory}/package.json`));
  return [...new Set(directories)].sort();
}

/** A font package declares "MIT AND OFL-1.1", and has a file for each in the same order. */
function readPackageLicenses(directory: string): PackageLicense[] {
  const { name, license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  assert.equal(typeof license, 'string', `${directory}/package.json has no "license" string.`);
  const fileNames = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort();
  return (license as string).split(' AND ').map((licenseId, index) => ({
    packageName: name,
    licenseId,
    fileText: fileNames[index] ? readFileSync(`${directory}/${fileNames[index]}`, 'utf8') : null,
  }));
}

const packageLicenses = [...listBundledDirectories().flatMap(readPackageLicenses), SKIA_LICENSE];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(groupLicenses(packageLicenses), null, 2)}\n`);
