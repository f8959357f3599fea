// Writes assets/licenses.json from the dependencies in package.json. Run it after changing them.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import packageJson from '../package.json';

const OUTPUT_PATH = 'assets/licenses.json';
const COPYRIGHT_LINE = /^\s*(Copyright (?:\(c\)|©|\d).*?)(?:\s*[(<]?https?:.*|\s*<.*)?$/im;

interface Notice {
  packageNames: string[];
  copyright: string | null;
}

/** A font package has a second file for the typeface's own license, which is the one to show. */
function readCopyright(directory: string): string | null {
  const fileName = readdirSync(directory)
    .filter((name) => /^licen[cs]e/i.test(name))
    .sort()
    .pop();
  if (!fileName) return null;
  return COPYRIGHT_LINE.exec(readFileSync(join(directory, fileName), 'utf8'))?.[1] ?? null;
}

const noticesByLicense = new Map<string, Notice[]>();
for (const packageName of Object.keys(packageJson.dependencies)) {
  const directory = join('node_modules', packageName);
  const { license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const copyright = readCopyright(directory);

  const notices = noticesByLicense.get(license) ?? [];
  noticesByLicense.set(license, notices);
  const sharedNotice = notices.find(
    (notice) => copyright !== null && notice.copyright === copyright,
  );
  if (sharedNotice) sharedNotice.packageNames.push(packageName);
  else notices.push({ packageNames: [packageName], copyright });
}

const groups = [...noticesByLicense].map(([license, notices]) => ({ license, notices }));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(groups, null, 2)}\n`);
