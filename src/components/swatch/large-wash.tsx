import { Canvas, Fill, Shader } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMeasuredSize } from '../use-measured-size';
import type { Wash } from './wash';
import { compileWashShader, createWashUniforms } from './wash-shader';

interface LargeWashProps extends Wash {
  /** Fills the left half with this flat color, touching the wash. */
  targetHex?: string;
  /** The color in words, for screen readers. */
  label: string;
  /** Must set the height. */
  className: string;
}

/** Draws with a Skia canvas, so use one a screen and never in a list. Put it on a PaperCard. */
export function LargeWash({ targetHex, label, className, ...wash }: LargeWashProps): ReactElement {
  const [shader] = useState(compileWashShader);
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View accessible role="img" aria-label={label} className={className} onLayout={handleLayout}>
      {size && (
        <Canvas colorSpace="srgb" style={size}>
          <Fill>
            <Shader source={shader} uniforms={createWashUniforms(wash, size, targetHex)} />
          </Fill>
        </Canvas>
      )}
    </View>
  );
}
