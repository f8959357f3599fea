import { groupLicenses } from '../scripts/licenses/group-licenses';

function createLicense(packageName: string, fileText: string | null, licenseId = 'MIT') {
  return { packageName, licenseId, fileText };
}

test('packages with the same terms share one text and keep their own copyright lines', () => {
  const groups = groupLicenses([
    createLicense('a', 'MIT License\n\nCopyright (c) 2020 A\n\nUse it\n"as is".'),
    createLicense('b', "Copyright 2021 B\n\nUse it 'as is'."),
  ]);

  expect(groups).toEqual([
    {
      licenseId: 'MIT',
      text: 'Use it "as is".',
      notices: [
        { packageNames: ['a'], copyright: 'Copyright (c) 2020 A' },
        { packageNames: ['b'], copyright: 'Copyright 2021 B' },
      ],
    },
  ]);
});

test('different terms under one identifier are both kept', () => {
  const groups = groupLicenses([createLicense('a', 'Use it.'), createLicense('b', 'Share it.')]);

  expect(groups.map(({ text }) => text)).toEqual(['Use it.', 'Share it.']);
});

test('a package without a license file gets the text of the license that it declares', () => {
  const [group] = groupLicenses([createLicense('a', null), createLicense('b', 'Use it.')]);

  expect(group.notices.flatMap(({ packageNames }) => packageNames)).toContain('a');
});

test('a license whose text is in no package is an error', () => {
  expect(() => groupLicenses([createLicense('a', null, 'Zlib')])).toThrow('Zlib');
});
