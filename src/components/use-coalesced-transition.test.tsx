import { act, renderHook } from '@testing-library/react-native';
import { useCoalescedTransition } from './use-coalesced-transition';

function renderTransition() {
  const appliedValues = [];
  const { result } = renderHook(() => useCoalescedTransition((value) => appliedValues.push(value)));
  return { appliedValues, submitValue: result.current };
}

test('values that arrive during a render are skipped, except the last', () => {
  const { appliedValues, submitValue } = renderTransition();
  act(() => [1, 2, 3, 4].forEach(submitValue));
  expect(appliedValues).toEqual([1, 4]);
});

test('each value is applied once if the previous one has rendered', () => {
  const { appliedValues, submitValue } = renderTransition();
  for (const value of [1, 2, 3]) act(() => submitValue(value));
  expect(appliedValues).toEqual([1, 2, 3]);
});

test('a last value of null is applied', () => {
  const { appliedValues, submitValue } = renderTransition();
  act(() => [1, null].forEach(submitValue));
  expect(appliedValues).toEqual([1, null]);
});
