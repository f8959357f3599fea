import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from './query-client';

test('an observer that has read only `data` is notified of a failure', async () => {
  const observer = new QueryObserver(createQueryClient(), {
    queryKey: ['palettes'],
    queryFn: () => Promise.reject(new Error('The read failed.')),
  });
  observer.trackProp('data');
  const listener = jest.fn();
  observer.subscribe(listener);

  await observer.refetch();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ isError: true }));
});
