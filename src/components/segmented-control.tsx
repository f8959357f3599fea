import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-button bg-sunken"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.title}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[11px] px-2 py-1 ${isSelected ? 'bg-raised' : 'bg-transparent'}`}
            >
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                tone={isSelected ? 'ink' : 'muted'}
              >
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
