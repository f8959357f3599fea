import catalog from '../../assets/catalog.json';
import { parsePigmentCodes } from './pigment-codes';

test.each([
  ['pb29, pbr 7', ['PB29', 'PBr7']],
  ['PB15:3/PG7', ['PB15:3', 'PG7']],
  ['P.Y. 150', ['PY150']],
  ['PBK6 and pb 15 : 6', ['PBk6', 'PB15:6']],
  ['pb29pbr7', ['PB29', 'PBr7']],
  ['PB15.3 + NR-9', ['PB15:3', 'NR9']],
  ['PB29 pb29', ['PB29']],
  ['  ', []],
])('%j parses to %j', (text, codes) => {
  expect(parsePigmentCodes(text)).toEqual({ codes, unrecognizedText: '' });
});

test.each([
  ['PB29, ultramarine', 'ultramarine'],
  ['PX12', 'PX12'],
  ['PB2901', 'PB2901'],
])('%j reports %j as unrecognized', (text, unrecognizedText) => {
  expect(parsePigmentCodes(text)).toMatchObject({ unrecognizedText });
});

test("every catalog paint's codes parse back from lower-case text", () => {
  for (const { pigments } of catalog.paints) {
    const { codes } = parsePigmentCodes(pigments.join(' ').toLowerCase());

    expect(codes).toEqual([...new Set(pigments)]);
  }
});
