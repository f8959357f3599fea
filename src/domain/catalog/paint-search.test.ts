import fc from 'fast-check';
import catalog from '../../../assets/catalog.json';
import { createPaint } from '../../../test/fixtures/create-paint';
import { createPaintSearch } from './paint-search';

const searchCatalog = createPaintSearch(catalog.paints);
const searchNames = (query, search = searchCatalog) => search(query).map(({ name }) => name);

describe('createPaintSearch', () => {
  it.each([
    ['paynes grey', "Payne's Gray"],
    ['Payne’s Gray', "Payne's Gray"],
    ['ultramarine french', 'French Ultramarine'],
    ['  BURNT   sienna ', 'Burnt Sienna'],
    ['"viridian"', 'Viridian'],
    ['rose dore', 'Rose Doré'],
    ['dioxazine violet', 'Carbazole Violet'],
    ['prussian bleu', 'Prussian Blue'],
    ['ultramarine', 'French Ultramarine'],
    ['moonglo', 'Moonglow'],
    ['alizarin crimsom', 'Alizarin Crimson'],
  ])('ranks the expected paint first for %j', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('ranks each paint first for its own name', () => {
    const outrankedPaints = catalog.paints.filter(({ name }) => searchNames(name)[0] !== name);
    expect(outrankedPaints).toEqual([]);
  });

  it.each([
    ['pthalo', 'Phthalo Blue (Green Shade)'],
    ['winsor blue', 'Phthalo Blue (Green Shade)'],
    ['quinacrod', 'Quinacridone Rose'],
    ['daniel smith indigo', 'Indigo'],
    ['sapgreen', 'Sap Green'],
    ['ultra marine', 'French Ultramarine'],
    ['stannate', 'Cerulean Blue'],
    ['pb15', 'Primary Cyan'],
    ['PB15:3', 'Primary Cyan'],
  ])('finds the expected paint for %j', (query, expectedName) => {
    expect(searchNames(query)).toContain(expectedName);
  });

  it.each([
    ['pb 29', 'PB29'],
    ['P.B. 29', 'PB29'],
    ['pbr 7', 'PBr7'],
    ['py3', 'PY3'],
  ])('returns exactly the paints that hold the pigment for %j', (query, code) => {
    const expectedPaints = catalog.paints.filter(({ pigments }) => pigments.includes(code));
    expect(new Set(searchCatalog(query))).toEqual(new Set(expectedPaints));
  });

  it('ranks every catalog paint in the first three for its own name', () => {
    const missedPaints = catalog.paints.filter(
      (paint) => !searchCatalog(paint.name).slice(0, 3).includes(paint),
    );
    expect(missedPaints.map(({ name }) => name)).toEqual([]);
  });

  it('returns no near misses for a correctly spelled word', () => {
    expect(searchNames('green')).not.toContain("Jane's Grey");
  });

  it.each(['%', '_', '"', "'", '🎨', '.*', 'pb99', 'zzzzzz'])('finds nothing for %j', (query) => {
    expect(searchCatalog(query)).toEqual([]);
  });

  it.each([
    ['%', '50% grey'],
    ['_', 'my_mix'],
    ['🎨', 'Studio🎨'],
    ['синий', 'Синий'],
  ])('matches %j as plain text', (query, expectedName) => {
    const names = ['50% grey', 'my_mix', 'Studio🎨', 'Синий'];
    const search = createPaintSearch(names.map((name) => createPaint('#808080', { name })));
    expect(searchNames(query, search)).toEqual([expectedName]);
  });

  it('returns every paint in order for a blank query', () => {
    expect(searchCatalog('  ')).toBe(catalog.paints);
  });

  it('returns no paint twice for any query', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (query) => {
        const results = searchCatalog(query);
        expect(new Set(results).size).toBe(results.length);
      }),
    );
  });
});
