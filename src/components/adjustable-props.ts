import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Adjustable {
  label: string;
  value: number;
  min: number;
  max: number;
  /** The value as a screen reader speaks it. */
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** Returns the props that make a view a slider to a screen reader. */
export function createAdjustableProps(adjustable: Adjustable): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': adjustable.label,
    'aria-valuemin': adjustable.min,
    'aria-valuemax': adjustable.max,
    // The native prop is an integer.
    'aria-valuenow': Math.round(adjustable.value),
    'aria-valuetext': adjustable.valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: (event) =>
      adjustable.onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
