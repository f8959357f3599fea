import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { describeColor } from '@/domain/color/describe-color';
import { convertHsvToHex } from '@/domain/color/hsv';
import { Card } from '../card';
import { FieldError, TextEntry } from '../text-field';
import { HueSlider } from './hue-slider';
import { SaturationValueArea } from './saturation-value-area';
import { useHexEntry } from './use-hex-entry';
import { useHsvSelection, type HsvSelection } from './use-hsv-selection';

/** The entry shares a row with the picker, so seven characters fit only up to this scale. */
const MAX_ENTRY_FONT_SCALE = 1.3;

function SelectedColor({ selection: { hsv } }: { selection: HsvSelection }): ReactElement {
  const colorStyle = useAnimatedStyle(() => ({ backgroundColor: convertHsvToHex(hsv.get()) }));
  return <Animated.View style={[StyleSheet.absoluteFill, colorStyle]} />;
}

interface ColorPickerProps {
  /** What the color is for, such as "Target colour". */
  label: string;
  hex: string;
  /** Receives only valid "#RRGGBB" values, up to once a frame during a drag. */
  onChange: (hex: string) => void;
}

export function ColorPicker({ label, hex, onChange }: ColorPickerProps): ReactElement {
  const [selection, position] = useHsvSelection(hex, onChange);
  const { inputProps, error } = useHexEntry(hex, onChange);
  return (
    <Card className="gap-1 p-3">
      <View className="flex-row gap-3">
        <View className="-mb-1.5 flex-1 gap-0.5">
          <SaturationValueArea
            selection={selection}
            saturation={position.saturation}
            value={position.value}
          />
          <HueSlider selection={selection} hue={position.hue} />
        </View>
        <View className="w-[120px] gap-2.5">
          <View
            accessible
            role="img"
            aria-label={`${label}: ${describeColor(hex)}`}
            className="grow overflow-hidden rounded-swatch border border-neutral-400/20"
          >
            <SelectedColor selection={selection} />
          </View>
          <TextEntry
            label="Hex colour"
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
            keyboardType="ascii-capable"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_ENTRY_FONT_SCALE}
            style={{ textAlign: 'center' }}
            className={`min-h-11 rounded-swatch border px-1 py-2 ${error ? 'border-danger' : 'border-border focus:border-ink'}`}
            {...inputProps}
          />
        </View>
      </View>
      {error ? <FieldError message={error} /> : null}
    </Card>
  );
}
