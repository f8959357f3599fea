import assert from 'node:assert/strict';

export interface PackageLicense {
  packageName: string;
  /** An SPDX identifier. */
  licenseId: string;
  /** Null if the package was published without its license file. */
  fileText: string | null;
}

interface LicenseGroup {
  licenseId: string;
  /** The terms, without a title or copyright lines. */
  text: string;
  notices: { packageNames: string[]; copyright: string }[];
}

/** A copyright line after the header belongs to an appended license, and stays in the text. */
const HEADER_LINE_COUNT = 8;
/** A comment marker or a horizontal rule. */
const DECORATION_PATTERN = /^\/\/|^[-=]{3,}\s*$/;
const COPYRIGHT_LINE_PATTERN = /^(Copyright (\(c\)|©|\d)|All rights reserved\.$)/i;
const TITLE_LINE_PATTERN = /^[#( ]*(The )?(MIT|ISC) License( \(MIT\))?[):]?$/i;

/** Separates the copyright lines from the terms, and unwraps each paragraph of the terms. */
function parseLicenseFile(fileText: string): { copyright: string; text: string } {
  const lines = fileText.split('\n').map((line) => line.replace(DECORATION_PATTERN, '').trim());
  const copyrightLines = lines
    .slice(0, HEADER_LINE_COUNT)
    .filter((line) => COPYRIGHT_LINE_PATTERN.test(line));
  const paragraphs = lines
    .filter((line) => !copyrightLines.includes(line) && !TITLE_LINE_PATTERN.test(line))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '));
  return { copyright: copyrightLines.join('\n'), text: paragraphs.join('\n\n') };
}

/** Texts that differ only in case, spacing, punctuation or URL scheme are the same license. */
function createTextKey(text: string): string {
  return text.toLowerCase().replace(/https?|[^a-z0-9]/g, '');
}

function addNotice({ notices }: LicenseGroup, packageName: string, copyright: string): void {
  const notice = notices.find((candidate) => candidate.copyright === copyright);
  if (!notice) notices.push({ packageNames: [packageName], copyright });
  else if (!notice.packageNames.includes(packageName)) notice.packageNames.push(packageName);
}

/** Returns each distinct license text once, with the packages it covers, the most used first. */
export function groupLicenses(packageLicenses: readonly PackageLicense[]): LicenseGroup[] {
  const groupsByKey = new Map<string, LicenseGroup>();
  for (const { packageName, licenseId, fileText } of packageLicenses) {
    if (fileText === null) continue;
    const { copyright, text } = parseLicenseFile(fileText);
    const key = createTextKey(text);
    const group = groupsByKey.get(key) ?? { licenseId, text, notices: [] };
    groupsByKey.set(key, group);
    addNotice(group, packageName, copyright);
  }
  const groups = [...groupsByKey.values()].sort((a, b) => b.notices.length - a.notices.length);

  // A package without a license file gets the most used text of the license that it declares.
  for (const { packageName, licenseId, fileText } of packageLicenses) {
    if (fileText !== null) continue;
    const group = groups.find((candidate) => candidate.licenseId === licenseId);
    assert.ok(group, `No package has the text of ${licenseId}, which ${packageName} declares.`);
    addNotice(group, packageName, '');
  }
  return groups;
}
