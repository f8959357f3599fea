import { shareRecordsById } from './share-records-by-id';

test('an unchanged record keeps its identity when an earlier one is deleted', () => {
  const previous = [{ id: 'a' }, { id: 'b' }];

  const [record] = shareRecordsById(previous, [{ id: 'b' }]) as unknown[];

  expect(record).toBe(previous[1]);
});

test('an unchanged list keeps its identity', () => {
  const previous = [{ id: 'a' }, { id: 'b' }];

  expect(shareRecordsById(previous, [{ id: 'a' }, { id: 'b' }])).toBe(previous);
});

test('a changed record has its new value', () => {
  const next = [{ id: 'a', name: 'New' }];

  expect(shareRecordsById([{ id: 'a', name: 'Old' }], next)).toEqual(next);
});

test('a nested record keeps its identity when an earlier one is deleted', () => {
  const previous = [{ id: 'palette', paints: [{ id: 'a' }, { id: 'b' }] }];

  const [palette] = shareRecordsById(previous, [{ id: 'palette', paints: [{ id: 'b' }] }]);

  expect(palette.paints[0]).toBe(previous[0].paints[1]);
});
